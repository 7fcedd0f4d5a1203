import { useNavigation } from "@react-navigation/native";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";

/** What an admin sets up before the first campaign arrives. */
const SetupCard = () => {
    const navigation = useNavigation();

    return (
        <SectionCard title="Before you open">
            <ListRow
                icon="tag-multiple-outline"
                title="Check your packages"
                description="Artists can already book the starter budgets."
                onPress={() => navigation.navigate("Packages")}
            />
            <ListRow
                icon="account-group-outline"
                title="Invite your team"
                description="Colleagues share this queue and the inbox."
                onPress={() => navigation.navigate("Team")}
            />
        </SectionCard>
    );
};

export default SetupCard;
