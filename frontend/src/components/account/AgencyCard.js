import { useNavigation } from "@react-navigation/native";
import { useDeletionRequestCount } from "../../hooks/account";
import CountBadge from "../common/CountBadge";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";

const STAFF_LINKS = [
    {
        screenName: "SavedReplies",
        icon: "message-text-fast-outline",
        title: "Saved replies",
        description: "Answers that the whole team can use",
    },
    {
        screenName: "DeletionRequests",
        icon: "account-remove-outline",
        title: "Deletion requests",
        description: "Accounts waiting to be deleted",
    },
];

const ADMIN_LINKS = [
    {
        screenName: "Team",
        icon: "account-group-outline",
        title: "Team",
        description: "Invite and deactivate colleagues",
    },
    {
        screenName: "Packages",
        icon: "tag-multiple-outline",
        title: "Packages",
        description: "The budgets that artists can book",
    },
    {
        screenName: "BusinessDetails",
        icon: "office-building-outline",
        title: "Business details",
        description: "Shown on receipts, emails and terms",
    },
    ...STAFF_LINKS,
];

const AgencyCard = ({ isAdmin }) => {
    const navigation = useNavigation();
    const badgeCounts = { DeletionRequests: useDeletionRequestCount() };

    return (
        <SectionCard title="Agency">
            {(isAdmin ? ADMIN_LINKS : STAFF_LINKS).map(({ screenName, ...rowProps }) => (
                <ListRow
                    key={screenName}
                    {...rowProps}
                    trailing={<CountBadge count={badgeCounts[screenName]} />}
                    onPress={() => navigation.navigate(screenName)}
                />
            ))}
        </SectionCard>
    );
};

export default AgencyCard;
