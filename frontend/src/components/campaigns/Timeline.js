import { formatDateTime } from "@cuebrief/domain/dates";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useTimeline } from "../../hooks/campaigns";
import { getStatusAppearance } from "../../theme/appearances";
import { colors, spacing } from "../../theme/tokens";
import Caption from "../common/Caption";
import IconTile from "../common/IconTile";
import QueryState from "../feedback/QueryState";
import ShowMoreButton from "../feedback/ShowMoreButton";
import SectionCard from "../layout/SectionCard";

const CREATED_APPEARANCE = {
    icon: "file-document-edit-outline",
    tone: "neutral",
    label: "Created",
};
const NOTE_APPEARANCE = { icon: "note-text-outline", tone: "neutral", label: "Note" };

const getEventAppearance = (event, { stopped_by_request }) =>
    event.kind === "note"
        ? NOTE_APPEARANCE
        : getStatusAppearance({ status: event.to_status, stopped_by_request });

const TimelineEntry = ({ appearance: { icon, tone, label }, event, isLast }) => (
    <View role="listitem" style={styles.entry}>
        <View style={styles.iconColumn}>
            <IconTile icon={icon} tone={tone} size={32} />
            {!isLast && <View style={styles.line} />}
        </View>
        <View style={[styles.body, !isLast && styles.spacedBody]}>
            <Text variant="labelLarge">{label}</Text>
            {Boolean(event.text) && (
                <Text selectable variant="bodyMedium">
                    {event.text}
                </Text>
            )}
            <Caption>
                {[formatDateTime(event.created_at), event.author_name].filter(Boolean).join(" · ")}
            </Caption>
        </View>
    </View>
);

const Timeline = ({ campaign, action }) => {
    const timeline = useTimeline(campaign.id);

    return (
        <SectionCard title="Timeline" action={action}>
            <QueryState query={timeline} isInline>
                {(events) => (
                    <View role="list">
                        <TimelineEntry
                            appearance={CREATED_APPEARANCE}
                            event={{ created_at: campaign.created_at }}
                            isLast={events.length === 0}
                        />
                        {events.map((event, index) => (
                            <TimelineEntry
                                key={event.id}
                                appearance={getEventAppearance(event, campaign)}
                                event={event}
                                isLast={index === events.length - 1}
                            />
                        ))}
                    </View>
                )}
            </QueryState>
            <ShowMoreButton query={timeline} />
        </SectionCard>
    );
};

export default Timeline;

const styles = StyleSheet.create({
    entry: { flexDirection: "row", gap: spacing.md },
    iconColumn: { alignItems: "center" },
    line: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
    body: { flex: 1, gap: 2 },
    spacedBody: { paddingBottom: spacing.md },
});
