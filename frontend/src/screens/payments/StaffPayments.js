import { getExportFileName, listPeriodPresets } from "@cuebrief/domain/accounting";
import { getLocalTimeZone } from "@cuebrief/domain/timeZones";
import { useState } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import DownloadButton from "../../components/common/DownloadButton";
import EmptyState from "../../components/feedback/EmptyState";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import AccountingEntryCard from "../../components/payments/AccountingEntryCard";
import PaymentAlertsCard from "../../components/payments/PaymentAlertsCard";
import PeriodPicker from "../../components/payments/PeriodPicker";
import PeriodTotals from "../../components/payments/PeriodTotals";
import { useAccountingEntries } from "../../hooks/accounting";
import { sharedStyles } from "../../theme/sharedStyles";

const renderEntry = ({ item }) => <AccountingEntryCard entry={item} />;

const StaffPayments = () => {
    const [selection, setSelection] = useState(() => listPeriodPresets()[0]);
    const { period_start, period_end } = selection;
    const period = { period_start, period_end, time_zone: getLocalTimeZone() };
    const entries = useAccountingEntries(period);

    const periodSummary = (
        <>
            <PeriodTotals period={period} />
            <View style={sharedStyles.row}>
                <Text role="heading" aria-level={2} variant="titleMedium" style={sharedStyles.fill}>
                    Money in and out
                </Text>
                <DownloadButton
                    label="Export CSV"
                    path="/staff/accounting/export"
                    params={period}
                    fileName={getExportFileName(period)}
                />
            </View>
        </>
    );

    return (
        <Screen title="Payments" query={entries}>
            <PagedList
                query={entries}
                renderItem={renderEntry}
                header={
                    <>
                        {!entries.isLoadingError && <PaymentAlertsCard />}
                        <PeriodPicker selection={selection} onChange={setSelection} />
                        {entries.data && periodSummary}
                    </>
                }
                emptyState={
                    <EmptyState
                        icon="receipt-text-outline"
                        tone="neutral"
                        title="No money moved"
                        message="Nothing was paid or refunded in this period. Try a longer one."
                    />
                }
            />
        </Screen>
    );
};

export default StaffPayments;
