import { formatPeriod } from "@cuebrief/domain/dates";
import { AD_PLATFORM_LABELS } from "@cuebrief/domain/figures";
import { summarizeMeasures } from "@cuebrief/domain/reportText";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useIsWide } from "../../hooks/useIsWide";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, radii, spacing } from "../../theme/tokens";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import Icon from "../common/Icon";
import Selectable from "../common/Selectable";
import Notice from "../feedback/Notice";
import DeleteDraftsButton from "./DeleteDraftsButton";

// An imported report's title repeats its platform and period.
const describeDraft = ({ source, title, platform, period_start, period_end }) =>
    [
        source !== "imported" && title,
        AD_PLATFORM_LABELS[platform],
        formatPeriod(period_start, period_end),
    ]
        .filter(Boolean)
        .join(" · ");

const DraftSummary = ({ report }) => (
    <View style={styles.summary}>
        <View style={sharedStyles.row}>
            <Text variant="labelLarge" numberOfLines={1} style={sharedStyles.shrink}>
                {report.campaign.title}
            </Text>
            <Caption style={styles.reference}>{report.campaign.reference}</Caption>
        </View>
        <Text variant="bodyMedium">{summarizeMeasures(report)}</Text>
        <Caption>{describeDraft(report)}</Caption>
        {Boolean(report.notes) && <Caption numberOfLines={2}>Notes: {report.notes}</Caption>}
    </View>
);

const DraftCard = ({ report, isSelected, onToggle, onEditNotes }) => {
    const navigation = useNavigation();
    const isWide = useIsWide();
    const { id, campaign, notes, publish_error } = report;

    return (
        <View
            role="group"
            aria-label={`${report.title} for ${campaign.reference}`}
            style={[sharedStyles.card, styles.card, isSelected && styles.selected]}
        >
            <View style={isWide && sharedStyles.row}>
                <Selectable
                    role="checkbox"
                    isSelected={isSelected}
                    onPress={() => onToggle(id)}
                    style={[styles.checkbox, isWide && sharedStyles.fill]}
                >
                    <View style={styles.checkboxContent}>
                        <Icon
                            name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
                            size={24}
                            color={isSelected ? colors.primary : colors.outline}
                        />
                        <DraftSummary report={report} />
                    </View>
                </Selectable>
                <View style={[sharedStyles.wrappingRow, styles.actions]}>
                    <ActionButton
                        mode="text"
                        compact
                        label={notes ? "Edit notes" : "Add notes"}
                        needsConnection
                        onPress={() => onEditNotes(report)}
                    />
                    <ActionButton
                        mode="text"
                        compact
                        label="Preview"
                        onPress={() => navigation.navigate("ReportView", { id })}
                    />
                    <DeleteDraftsButton reportIds={[report.id]} />
                </View>
            </View>
            {publish_error && (
                <Notice
                    tone="warning"
                    title="This draft can't be published"
                    message={publish_error}
                />
            )}
        </View>
    );
};

export default memo(DraftCard);

const styles = StyleSheet.create({
    card: { padding: spacing.xs, borderRadius: radii.md },
    selected: { borderColor: colors.primary },
    checkbox: { padding: spacing.sm, borderRadius: radii.md },
    checkboxContent: { flexDirection: "row", gap: spacing.sm },
    summary: { flex: 1, gap: 2 },
    reference: { flexShrink: 0 },
    actions: { justifyContent: "flex-end" },
});
