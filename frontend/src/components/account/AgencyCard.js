import { useNavigation } from "@react-navigation/native";
import { useDeletionRequestCount } from "../../hooks/account";
import CountBadge from "../common/CountBadge";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";

const AgencyCard = ({ isAdmin }) => {
    const navigation = useNavigation();
    const deletionRequestCount = useDeletionRequestCount();

    return (
        <SectionCard title="Agency">
            {isAdmin && (
                <>
                    <ListRow
                        icon="account-group-outline"
                        title="Team"
                        description="Invite and deactivate colleagues"
                        onPress={() => navigation.navigate("Team")}
                    />
                    <ListRow
                        icon="tag-multiple-outline"
                        title="Packages"
                        description="The budgets that artists can book"
                        onPress={() => navigation.navigate("Packages")}
                    />
                    <ListRow
                        icon="office-building-outline"
                        title="Business details"
                        description="Shown on receipts, emails and terms"
                        onPress={() => navigation.navigate("BusinessDetails")}
                    />
                </>
            )}
            <ListRow
                icon="message-text-fast-outline"
                title="Saved replies"
                description="Answers that the whole team can use"
                onPress={() => navigation.navigate("SavedReplies")}
            />
            <ListRow
                icon="account-remove-outline"
                title="Deletion requests"
                description="Accounts waiting to be deleted"
                trailing={<CountBadge count={deletionRequestCount} />}
                onPress={() => navigation.navigate("DeletionRequests")}
            />
        </SectionCard>
    );
};

export default AgencyCard;
