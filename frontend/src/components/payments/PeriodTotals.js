import { AMOUNT_LABELS } from "@cuebrief/domain/accounting";
import { formatPeriod } from "@cuebrief/domain/dates";
import { formatCents } from "@cuebrief/domain/money";
import { formatCount } from "@cuebrief/domain/numbers";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useAccountingTotals } from "../../hooks/accounting";
import { sharedStyles } from "../../theme/sharedStyles";
import QueryState from "../feedback/QueryState";
import GradientCard from "../layout/GradientCard";
import StatGrid from "../layout/StatGrid";

const { net_cents: NET_LABEL, ...TILE_LABELS } = AMOUNT_LABELS;

const listStats = (totals) =>
    Object.entries(TILE_LABELS).map(([field, label]) => ({
        label,
        value: formatCents(totals[field]),
    }));

const PeriodTotals = ({ period }) => (
    <QueryState query={useAccountingTotals(period)} isInline>
        {(totals) => (
            <>
                <GradientCard>
                    <View role="group" aria-label={NET_LABEL}>
                        <Text variant="labelMedium" style={sharedStyles.onGradientText}>
                            {NET_LABEL}, {formatPeriod(totals.period_start, totals.period_end)}
                        </Text>
                        <Text variant="headlineLarge" style={sharedStyles.onGradientText}>
                            {formatCents(totals.net_cents)}
                        </Text>
                    </View>
                    <Text variant="bodySmall" style={sharedStyles.onGradientText}>
                        {formatCount(totals.payment_count, "payment")}, less this period's refunds
                        and chargebacks, before Stripe's own fees. Time zone:{" "}
                        {totals.time_zone.replaceAll("_", " ")}.
                    </Text>
                </GradientCard>
                <StatGrid stats={listStats(totals)} />
            </>
        )}
    </QueryState>
);

export default PeriodTotals;
