import { formatDate } from "@cuebrief/domain/dates";
import { formatCents } from "@cuebrief/domain/money";
import {
    ADJUSTMENT_STATUSES,
    formatReceiptNumber,
    getReceiptFileName,
    listAdjustments,
    PAYMENT_STATUS_LABELS,
} from "@cuebrief/domain/payments";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import Caption from "../common/Caption";
import DownloadButton from "../common/DownloadButton";
import TintedChip from "../common/TintedChip";
import ButtonRow from "../layout/ButtonRow";
import ListRow from "../layout/ListRow";

const STATUS_APPEARANCES = {
    pending: { icon: "clock-outline", tone: "warning" },
    succeeded: { icon: "check-circle-outline", tone: "success" },
    failed: { icon: "close-circle-outline", tone: "danger" },
    refunded: { icon: "cash-refund", tone: "info" },
};

const AdjustmentRow = ({ adjustment: { status, amount_cents, created_at } }) => {
    const { label, isReturned } = ADJUSTMENT_STATUSES[status];

    return (
        <ListRow
            title={label}
            description={formatDate(created_at)}
            trailing={
                <Text variant="bodyMedium" style={!isReturned && sharedStyles.mutedText}>
                    {formatCents(isReturned ? -amount_cents : amount_cents)}
                </Text>
            }
        />
    );
};

/** A payment's status, amount, refunds, disputes and receipt. Place it in a SectionCard. */
const PaymentSummary = ({ payment }) => {
    const { id, status, amount_cents, failure_reason, receipt_number } = payment;

    return (
        <>
            <View style={sharedStyles.tightStack}>
                <View style={[sharedStyles.wrappingRow, styles.statusRow]}>
                    <TintedChip
                        {...STATUS_APPEARANCES[status]}
                        label={PAYMENT_STATUS_LABELS[status]}
                    />
                    <Text
                        variant="titleMedium"
                        style={status === "failed" && [sharedStyles.mutedText, styles.failedAmount]}
                    >
                        {formatCents(amount_cents)}
                    </Text>
                </View>
                {failure_reason && <Caption>{failure_reason}</Caption>}
            </View>
            {listAdjustments(payment).map((adjustment) => (
                <AdjustmentRow key={adjustment.id} adjustment={adjustment} />
            ))}
            {receipt_number && (
                <ButtonRow>
                    <DownloadButton
                        label={`Receipt ${formatReceiptNumber(receipt_number)}`}
                        path={`/payments/${id}/receipt`}
                        fileName={getReceiptFileName(receipt_number)}
                    />
                </ButtonRow>
            )}
        </>
    );
};

export default PaymentSummary;

const styles = StyleSheet.create({
    statusRow: { justifyContent: "space-between" },
    failedAmount: { textDecorationLine: "line-through" },
});
