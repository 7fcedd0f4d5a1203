import { formatCount } from "@cuebrief/domain/numbers";
import { MAX_PUBLISH_COUNT } from "@cuebrief/domain/schemas/reports";
import { useState } from "react";
import { View } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import Caption from "../../components/common/Caption";
import EmptyState from "../../components/feedback/EmptyState";
import OptionRow from "../../components/forms/OptionRow";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import DraftCard from "../../components/reports/DraftCard";
import DraftNotesDialog from "../../components/reports/DraftNotesDialog";
import PublishButton from "../../components/reports/PublishButton";
import { useReportDrafts } from "../../hooks/reports";
import { useReportSelection } from "../../hooks/useReportSelection";
import { sharedStyles } from "../../theme/sharedStyles";

const SelectionBar = ({ selection: { selectedIds, isAllSelected, toggleAll } }) => (
    <View style={sharedStyles.row}>
        <View style={sharedStyles.fill}>
            <OptionRow
                role="checkbox"
                label="Select all"
                isSelected={isAllSelected}
                onPress={toggleAll}
            />
        </View>
        <PublishButton
            label={
                selectedIds.length > 0
                    ? `Publish ${formatCount(selectedIds.length, "draft")}`
                    : "Publish"
            }
            reportIds={selectedIds}
        />
    </View>
);

const ReportDrafts = ({ navigation }) => {
    const drafts = useReportDrafts();
    const selection = useReportSelection(drafts);
    const [notesReport, setNotesReport] = useState(null);
    const hasDrafts = drafts.data?.length > 0;

    const renderDraft = ({ item }) => (
        <DraftCard
            report={item}
            isSelected={selection.selectedIds.includes(item.id)}
            onToggle={selection.toggleReport}
            onEditNotes={setNotesReport}
        />
    );

    return (
        <Screen
            title="Reports"
            query={drafts}
            footer={hasDrafts && <SelectionBar selection={selection} />}
            actions={
                <ActionButton
                    mode="text"
                    compact
                    icon="tray-arrow-up"
                    label="Import"
                    needsConnection
                    onPress={() => navigation.navigate("ReportImport")}
                />
            }
        >
            <PagedList
                query={drafts}
                renderItem={renderDraft}
                header={
                    hasDrafts && (
                        <Caption variant="bodyMedium">
                            Publish up to {MAX_PUBLISH_COUNT} drafts at a time. Until then, only the
                            team can see them.
                        </Caption>
                    )
                }
                emptyState={
                    <EmptyState
                        icon="chart-box-outline"
                        title="No drafts to publish"
                        message="Import an ad platform's export, or open a campaign in the queue to type a report."
                    />
                }
            />
            {notesReport && (
                <DraftNotesDialog report={notesReport} onClose={() => setNotesReport(null)} />
            )}
        </Screen>
    );
};

export default ReportDrafts;
