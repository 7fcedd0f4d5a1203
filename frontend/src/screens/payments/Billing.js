import { Text } from "react-native-paper";
import EmptyState from "../../components/feedback/EmptyState";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import BillingDetailsCard from "../../components/payments/BillingDetailsCard";
import PaymentHistoryCard from "../../components/payments/PaymentHistoryCard";
import { usePayments } from "../../hooks/payments";

const renderPayment = ({ item }) => <PaymentHistoryCard payment={item} />;

const Billing = () => {
    const payments = usePayments();

    return (
        <Screen title="Billing" query={payments}>
            <PagedList
                query={payments}
                renderItem={renderPayment}
                header={
                    <>
                        <BillingDetailsCard />
                        <Text role="heading" aria-level={2} variant="titleMedium">
                            Payment history
                        </Text>
                    </>
                }
                emptyState={
                    <EmptyState
                        icon="receipt-text-outline"
                        title="No payments yet"
                        message="When you pay for a campaign, the payment and its receipt appear here."
                    />
                }
            />
        </Screen>
    );
};

export default Billing;
