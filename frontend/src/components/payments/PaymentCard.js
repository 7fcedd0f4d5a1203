import { formatDateTime } from "@cuebrief/domain/dates";
import { formatCents } from "@cuebrief/domain/money";
import { Fragment } from "react";
import { View } from "react-native";
import { Divider, Text } from "react-native-paper";
import { useSession } from "../../context/SessionContext";
import { useCampaignPayments } from "../../hooks/payments";
import Caption from "../common/Caption";
import Notice from "../feedback/Notice";
import QueryState from "../feedback/QueryState";
import ShowMoreButton from "../feedback/ShowMoreButton";
import SectionCard from "../layout/SectionCard";
import PaymentSummary from "./PaymentSummary";

const PaymentCard = ({ campaign }) => {
    const { isStaff } = useSession();
    const payments = useCampaignPayments(campaign.id);
    if (!payments.data?.length && !payments.isLoadingError) return null;

    const renderPayment = (payment, index) => (
        <Fragment key={payment.id}>
            {index > 0 && <Divider />}
            <View>
                <Text variant="labelLarge">{formatDateTime(payment.created_at)}</Text>
                {isStaff && payment.provider_intent_id && (
                    <Caption selectable>{payment.provider_intent_id}</Caption>
                )}
            </View>
            <PaymentSummary payment={payment} />
        </Fragment>
    );

    return (
        <SectionCard title="Payments">
            {isStaff && campaign.refund_owed_cents > 0 && (
                <Notice
                    tone="accent"
                    icon="cash-refund"
                    title={`${formatCents(campaign.refund_owed_cents)} still to be refunded`}
                    message="Refund it in Stripe. This clears when Stripe reports the refund."
                />
            )}
            <QueryState query={payments} isInline>
                {(rows) => rows.map(renderPayment)}
            </QueryState>
            <ShowMoreButton query={payments} />
        </SectionCard>
    );
};

export default PaymentCard;
