import { useNavigation } from "@react-navigation/native";
import { useSession } from "../../context/SessionContext";
import ActionButton from "../common/ActionButton";

/** Opens a conversation's campaign, or returns to it if it is already in the stack. */
const CampaignLink = ({ campaignId }) => {
    const navigation = useNavigation();
    const screenName = useSession().isStaff ? "StaffCampaign" : "CampaignDetail";

    return (
        <ActionButton
            mode="text"
            compact
            label="Campaign"
            accessibilityLabel="Open campaign"
            onPress={() => navigation.navigate(screenName, { id: campaignId }, { pop: true })}
        />
    );
};

export default CampaignLink;
