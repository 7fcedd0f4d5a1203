import { formatDateTime } from "@cuebrief/domain/dates";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useInternalNotes } from "../../hooks/queue";
import { sharedStyles } from "../../theme/sharedStyles";
import { radii, spacing, tones } from "../../theme/tokens";
import Caption from "../common/Caption";
import TintedChip from "../common/TintedChip";
import QueryState from "../feedback/QueryState";
import ShowMoreButton from "../feedback/ShowMoreButton";
import SectionCard from "../layout/SectionCard";
import AddNoteButton from "./AddNoteButton";

const InternalNote = ({ note }) => (
    <View style={styles.note}>
        <Text selectable variant="bodyMedium">
            {note.text}
        </Text>
        <Caption>
            {formatDateTime(note.created_at)} · {note.author_name}
        </Caption>
    </View>
);

const InternalNotesCard = ({ campaign }) => {
    const notes = useInternalNotes(campaign.id);

    return (
        <SectionCard
            title="Internal notes"
            action={
                <AddNoteButton
                    title="Add an internal note"
                    hint="The artist never sees this."
                    path={`/staff/campaigns/${campaign.id}/internal-notes`}
                />
            }
        >
            <View style={sharedStyles.row}>
                <TintedChip tone="warning" icon="lock-outline" label="Only the team sees these" />
            </View>
            <QueryState query={notes} isInline>
                {(rows) => rows.map((note) => <InternalNote key={note.id} note={note} />)}
            </QueryState>
            <ShowMoreButton query={notes} />
        </SectionCard>
    );
};

export default InternalNotesCard;

const styles = StyleSheet.create({
    note: {
        gap: spacing.xs,
        padding: spacing.md,
        borderRadius: radii.md,
        backgroundColor: tones.warning.background,
    },
});
