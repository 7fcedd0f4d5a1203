import { formatPeriod } from "@cuebrief/domain/dates";
import { UNPAID_STATUSES } from "@cuebrief/domain/statuses";
import { useNavigation } from "@react-navigation/native";
import { useSession } from "../../context/SessionContext";
import { useCampaignReports } from "../../hooks/reports";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import TintedChip from "../common/TintedChip";
import QueryState from "../feedback/QueryState";
import ShowMoreButton from "../feedback/ShowMoreButton";
import ButtonRow from "../layout/ButtonRow";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";

const describeReport = (report) =>
    [
        formatPeriod(report.period_start, report.period_end),
        report.corrected_at && "Corrected",
        report.replaced_by && `Totals use “${report.replaced_by.title}”`,
    ]
        .filter(Boolean)
        .join("\n");

const getEmptyMessage = ({ status }, isStaff) => {
    if (status === "cancelled" || status === "rejected")
        return "No ads ran, so there are no reports.";
    return isStaff
        ? "No reports yet. The artist sees a report only once you publish it."
        : "No reports yet. The team publishes figures and notes here as your ads run.";
};

const ReportsCard = ({ campaign }) => {
    const navigation = useNavigation();
    const { isStaff } = useSession();
    const reportsQuery = useCampaignReports(campaign.id);

    const renderReport = (report) => (
        <ListRow
            key={report.id}
            icon="chart-box-outline"
            title={report.title}
            description={describeReport(report)}
            trailing={report.status === "draft" && <TintedChip label="Draft" tone="warning" />}
            onPress={() => navigation.navigate("ReportView", { id: report.id })}
        />
    );

    return (
        <SectionCard title="Reports">
            <QueryState query={reportsQuery} isInline>
                {(reports) =>
                    reports.length > 0 ? (
                        reports.map(renderReport)
                    ) : (
                        <Caption variant="bodyMedium">{getEmptyMessage(campaign, isStaff)}</Caption>
                    )
                }
            </QueryState>
            <ShowMoreButton query={reportsQuery} />
            {isStaff && ![...UNPAID_STATUSES, "rejected"].includes(campaign.status) && (
                <ButtonRow>
                    <ActionButton
                        mode="outlined"
                        icon="tray-arrow-up"
                        label="Import"
                        needsConnection
                        onPress={() =>
                            navigation.navigate("ReportImport", { campaignId: campaign.id })
                        }
                    />
                    <ActionButton
                        mode="outlined"
                        icon="plus"
                        label="New report"
                        needsConnection
                        onPress={() => navigation.navigate("NewReport", { id: campaign.id })}
                    />
                </ButtonRow>
            )}
        </SectionCard>
    );
};

export default ReportsCard;
