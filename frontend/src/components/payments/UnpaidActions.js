import { useNavigation } from "@react-navigation/native";
import { useCampaignPayments } from "../../hooks/payments";
import ActionButton from "../common/ActionButton";
import OfflineHint from "../feedback/OfflineHint";
import ButtonRow from "../layout/ButtonRow";
import PendingAttemptActions from "./PendingAttemptActions";

const UnpaidActions = ({ campaign: { id } }) => {
    const navigation = useNavigation();
    const payments = useCampaignPayments(id);
    const pendingPayment = payments.data?.find(({ status }) => status === "pending");
    const openCheckout = () => navigation.navigate("Checkout", { id });

    if (pendingPayment)
        return <PendingAttemptActions payment={pendingPayment} onResume={openCheckout} />;

    return (
        <>
            <ButtonRow>
                <ActionButton
                    mode="outlined"
                    icon="pencil-outline"
                    label="Edit"
                    needsConnection
                    onPress={() => navigation.navigate("EditCampaign", { id })}
                />
                <ActionButton
                    icon="credit-card-outline"
                    label="Pay"
                    needsConnection
                    onPress={openCheckout}
                />
            </ButtonRow>
            <OfflineHint action="edit or pay" />
        </>
    );
};

export default UnpaidActions;
