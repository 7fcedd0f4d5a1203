import { formatPeriod } from "@cuebrief/domain/dates";
import { AD_PLATFORM_LABELS } from "@cuebrief/domain/figures";
import { summarizeMeasures } from "@cuebrief/domain/reportText";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useIsWide } from "../../hooks/useIsWide";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, spacing } from "../../theme/tokens";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import Notice from "../feedback/Notice";
import OptionRow from "../forms/OptionRow";
import DeleteDraftButton from "./DeleteDraftButton";

// The width of OptionRow's checkbox and the gap after it.
const CHECKBOX_INDENT = 40;

const DraftCard = ({ report, isSelected, onToggle, onEditNotes }) => {
    const navigation = useNavigation();
    const isWide = useIsWide();
    const { id, campaign, notes, publish_error } = report;

    return (
        <View
            role="group"
            aria-label={`${report.title} for ${campaign.reference}`}
            style={[
                sharedStyles.card,
                styles.card,
                isWide && styles.wideCard,
                isSelected && styles.selected,
            ]}
        >
            <View style={isWide && sharedStyles.fill}>
                <OptionRow
                    role="checkbox"
                    label={campaign.title}
                    isSelected={isSelected}
                    disabled={Boolean(publish_error)}
                    onPress={() => onToggle(id)}
                />
                <View style={styles.details}>
                    <Text variant="labelLarge">{summarizeMeasures(report)}</Text>
                    <Caption>
                        {report.title} · {formatPeriod(report.period_start, report.period_end)}
                    </Caption>
                    <Caption>
                        {campaign.reference} · {AD_PLATFORM_LABELS[report.platform]}
                    </Caption>
                    {Boolean(notes) && (
                        <Text variant="bodyMedium" numberOfLines={2}>
                            {notes}
                        </Text>
                    )}
                    {publish_error && (
                        <Notice tone="warning" title="Can't be published" message={publish_error} />
                    )}
                </View>
            </View>
            <View style={styles.actions}>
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
                <DeleteDraftButton report={report} />
            </View>
        </View>
    );
};

export default memo(DraftCard);

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.xs },
    wideCard: {
        flexDirection: "row",
        alignItems: "flex-start",
        gap: spacing.md,
        paddingBottom: spacing.md,
    },
    selected: { borderColor: colors.primary },
    details: { gap: spacing.xs, marginLeft: CHECKBOX_INDENT },
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "flex-end",
        marginRight: -spacing.sm,
    },
});
