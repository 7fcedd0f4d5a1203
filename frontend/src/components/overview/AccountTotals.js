import { FIGURES } from "@cuebrief/domain/figures";
import { formatReportedSpend } from "@cuebrief/domain/measures";
import { formatCents } from "@cuebrief/domain/money";
import { formatCount, formatNumber } from "@cuebrief/domain/numbers";
import { View } from "react-native";
import { sharedStyles } from "../../theme/sharedStyles";
import StatGrid from "../layout/StatGrid";

const describePaid = ({ campaign_count, returned_cents }) => {
    const refunds = returned_cents > 0 ? `, after ${formatCents(returned_cents)} returned` : "";
    return `For ${formatCount(campaign_count, "campaign")}${refunds}`;
};

const AccountTotals = ({ totals }) => (
    <View style={sharedStyles.tightStack}>
        <StatGrid
            stats={[
                {
                    label: "Paid, with fees",
                    value: formatCents(totals.paid_cents),
                    hint: describePaid(totals),
                },
                {
                    label: "Spent on ads",
                    value: formatReportedSpend(totals.spent_cents),
                    hint: "From published reports",
                },
            ]}
        />
        <StatGrid
            stats={Object.entries(totals.figures).map(([figureId, count]) => ({
                label: FIGURES[figureId].label,
                value: formatNumber(count),
            }))}
        />
    </View>
);

export default AccountTotals;
