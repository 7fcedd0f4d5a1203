import { listQueueFlags } from "@cuebrief/domain/queue";
import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import TintedChip from "../common/TintedChip";

const APPEARANCES_BY_VIEW = {
    requests: { icon: "hand-back-right-outline", tone: "danger" },
    needs_reply: { icon: "reply-outline", tone: "warning" },
    past_end: { icon: "calendar-alert-outline", tone: "danger" },
    starting_soon: { icon: "calendar-clock-outline", tone: "warning" },
    report_due: { icon: "chart-box-outline", tone: "warning" },
};

/** What staff must do for a queue `entry`, and how long it has waited. */
const QueueFlags = ({ entry }) => {
    const flags = listQueueFlags(entry);
    if (flags.length === 0) return null;

    return (
        <View style={[sharedStyles.wrappingRow, styles.flags]}>
            {flags.map(({ view, label }) => (
                <TintedChip key={view} label={label} {...APPEARANCES_BY_VIEW[view]} />
            ))}
        </View>
    );
};

export default QueueFlags;

const styles = StyleSheet.create({
    flags: { gap: spacing.xs },
});
