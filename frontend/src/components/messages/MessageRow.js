import { countDaysBetween, formatDate, formatTime } from "@cuebrief/domain/dates";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Divider, Text } from "react-native-paper";
import { useSession } from "../../context/SessionContext";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import Caption from "../common/Caption";
import Bubble from "./Bubble";
import { threadStyles } from "./threadStyles";

const ROLE_LABELS = { artist: "Artist", staff: "Team" };

const DaySeparator = ({ timestamp, today }) => (
    <View style={[sharedStyles.spacedRow, styles.separator]}>
        <Divider style={sharedStyles.fill} />
        <Caption variant="labelMedium">
            {["Today", "Yesterday"][countDaysBetween(timestamp, today)] ?? formatDate(timestamp)}
        </Caption>
        <Divider style={sharedStyles.fill} />
    </View>
);

/** One message. It shares the byline of the `previous` one if sender and minute are the same. */
const MessageRow = ({ message, previous, isNewest, today }) => {
    const { sender_id, sender_name, sender_role, created_at } = message;
    const isOutgoing = sender_role === useSession().user.role;
    const time = formatTime(created_at);
    const startsDay = !previous || countDaysBetween(previous.created_at, created_at) !== 0;
    const hasByline =
        startsDay || previous.sender_id !== sender_id || formatTime(previous.created_at) !== time;

    return (
        <View style={threadStyles.row}>
            {startsDay && <DaySeparator timestamp={created_at} today={today} />}
            {hasByline && (
                <Caption style={[styles.byline, isOutgoing && threadStyles.outgoingCaption]}>
                    <Text variant="labelMedium">{sender_name}</Text>
                    {` · ${ROLE_LABELS[sender_role]} · ${time}`}
                </Caption>
            )}
            <Bubble body={message.body} kind={isOutgoing ? "outgoing" : "incoming"} />
            {isNewest && isOutgoing && (
                <Caption style={threadStyles.outgoingCaption}>
                    {message.read_by_owner && message.read_by_staff ? "Read" : "Sent"}
                </Caption>
            )}
        </View>
    );
};

export default memo(MessageRow);

const styles = StyleSheet.create({
    separator: { marginTop: spacing.md },
    byline: { marginTop: spacing.sm },
});
