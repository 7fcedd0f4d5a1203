import { useNavigation } from "@react-navigation/native";
import Caption from "../common/Caption";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";
import { INDEPENDENCE_DISCLAIMER } from "../legal/disclaimer";

const LegalCard = () => {
    const navigation = useNavigation();

    return (
        <SectionCard title="Legal">
            <ListRow
                icon="shield-lock-outline"
                title="Privacy"
                onPress={() => navigation.navigate("Privacy")}
            />
            <ListRow
                icon="file-document-outline"
                title="Terms"
                onPress={() => navigation.navigate("Terms")}
            />
            <Caption>{INDEPENDENCE_DISCLAIMER}</Caption>
        </SectionCard>
    );
};

export default LegalCard;
