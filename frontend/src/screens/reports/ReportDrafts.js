import { formatCount } from "@cuebrief/domain/numbers";
import { MAX_BATCH_SIZE } from "@cuebrief/domain/schemas/reports";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import Caption from "../../components/common/Caption";
import EmptyState from "../../components/feedback/EmptyState";
import OptionRow from "../../components/forms/OptionRow";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import DeleteDraftsButton from "../../components/reports/DeleteDraftsButton";
import DraftCard from "../../components/reports/DraftCard";
import DraftNotesDialog from "../../components/reports/DraftNotesDialog";
import PublishButton from "../../components/reports/PublishButton";
import { useReportDrafts } from "../../hooks/reports";
import { useReportSelection } from "../../hooks/staff/useReportSelection";
import { useIsWide } from "../../hooks/useIsWide";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, spacing } from "../../theme/tokens";

const describeDrafts = ({ data: reports, hasNextPage }) => {
    const blockedCount = reports.filter((report) => report.publish_error).length;
    return [
        "Only the team sees these drafts.",
        (hasNextPage || reports.length > MAX_BATCH_SIZE) &&
            `Publish up to ${MAX_BATCH_SIZE} at a time.`,
        blockedCount > 0 && `Publishing skips ${blockedCount} that can't be published.`,
    ]
        .filter(Boolean)
        .join(" ");
};

const SelectionBar = ({
    isWide,
    selection: { selectedIds, publishableIds, isAllSelected, toggleAll },
}) => (
    <View style={sharedStyles.row}>
        <View style={styles.selectAll}>
            <OptionRow
                role="checkbox"
                label="Select all"
                isSelected={isAllSelected}
                onPress={toggleAll}
            />
        </View>
        <DeleteDraftsButton label="Delete selected drafts" reportIds={selectedIds} />
        <PublishButton
            compact={!isWide}
            label={publishableIds.length > 0 ? `Publish ${publishableIds.length}` : "Publish"}
            accessibilityLabel={`Publish ${formatCount(publishableIds.length, "draft")}`}
            reportIds={publishableIds}
        />
    </View>
);

const ReportDrafts = ({ navigation }) => {
    const drafts = useReportDrafts();
    const selection = useReportSelection(drafts);
    const [notesReport, setNotesReport] = useState(null);
    const isWide = useIsWide();
    const hasDrafts = drafts.data?.length > 0;
    const selectionBar = hasDrafts && <SelectionBar isWide={isWide} selection={selection} />;

    const openImport = () => navigation.navigate("ReportImport");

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
            footer={!isWide && selectionBar}
            actions={
                <ActionButton
                    mode="text"
                    compact
                    icon="tray-arrow-up"
                    label="Import"
                    needsConnection
                    onPress={openImport}
                />
            }
        >
            {/* Before the list, so that the Tab key reaches it without passing every draft. */}
            {isWide && selectionBar && (
                <View style={styles.toolbar}>
                    <View style={[sharedStyles.contentColumn, styles.toolbarContent]}>
                        {selectionBar}
                    </View>
                </View>
            )}
            <PagedList
                query={drafts}
                renderItem={renderDraft}
                header={
                    hasDrafts && <Caption variant="bodyMedium">{describeDrafts(drafts)}</Caption>
                }
                emptyState={
                    <EmptyState
                        icon="chart-box-outline"
                        title="No drafts to publish"
                        message="Import an ad platform's export, or open a campaign in the queue to type a report."
                    >
                        <ActionButton label="Import a file" needsConnection onPress={openImport} />
                    </EmptyState>
                }
            />
            {notesReport && (
                <DraftNotesDialog report={notesReport} onClose={() => setNotesReport(null)} />
            )}
        </Screen>
    );
};

export default ReportDrafts;

const styles = StyleSheet.create({
    // Aligns with the cards' checkboxes.
    selectAll: { flex: 1, marginLeft: spacing.sm + spacing.xs },
    toolbar: { borderBottomColor: colors.border, borderBottomWidth: 1 },
    toolbarContent: { paddingVertical: spacing.sm },
});
