import { QUEUE_VIEW_LABELS } from "@cuebrief/domain/queue";
import { LIVE_STATUSES, STATUS_IDS, STATUS_LABELS } from "@cuebrief/domain/statuses";
import { ScrollView, StyleSheet, View } from "react-native";
import { useQueueCounts } from "../../hooks/queue";
import { useIsWide } from "../../hooks/useIsWide";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import ChipGroup from "../common/ChipGroup";
import ViewTile from "./ViewTile";

const STATUSES_LIVE_FIRST = [...new Set([...LIVE_STATUSES, ...STATUS_IDS])];

/** Chooses one view or one status, so that each count equals the rows that it opens. */
const QueueFilters = ({ view, status, onChange }) => {
    const isWide = useIsWide();
    const { data: counts } = useQueueCounts();
    const statusOptions = STATUSES_LIVE_FIRST.map((value) => ({
        value,
        label: STATUS_LABELS[value],
        count: counts?.[value],
    }));

    return (
        <View style={sharedStyles.tightStack}>
            <View role="radiogroup" aria-label="View" style={styles.tiles}>
                {Object.entries(QUEUE_VIEW_LABELS).map(([id, label]) => (
                    <ViewTile
                        key={id}
                        label={label}
                        count={counts?.[id]}
                        isSelected={id === view}
                        onPress={() => onChange(id === view ? {} : { view: id })}
                    />
                ))}
            </View>
            {/* One row at every width, which leaves the height to the list. A mouse needs the scrollbar. */}
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={isWide}
                keyboardShouldPersistTaps="handled"
                style={styles.statusScroller}
                contentContainerStyle={styles.statusContent}
            >
                <ChipGroup
                    label="Status"
                    options={[{ value: undefined, label: "All" }, ...statusOptions]}
                    value={view ? null : status}
                    onChange={(value) => onChange({ status: value })}
                />
            </ScrollView>
        </View>
    );
};

export default QueueFilters;

const styles = StyleSheet.create({
    tiles: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
    statusScroller: { marginHorizontal: -spacing.md },
    statusContent: { paddingHorizontal: spacing.md },
});
