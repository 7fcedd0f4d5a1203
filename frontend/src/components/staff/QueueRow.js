import { describeStatusAge } from "@cuebrief/domain/queue";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, radii, spacing } from "../../theme/tokens";
import DestinationIcon from "../campaigns/DestinationIcon";
import StatusChips from "../campaigns/StatusChips";
import Caption from "../common/Caption";
import Icon from "../common/Icon";
import PressableCard from "../layout/PressableCard";
import QueueFlags from "./QueueFlags";

const QueueRow = ({ entry, isSelected, isTabStop, onOpen }) => (
    <PressableCard
        id={entry.id}
        aria-current={isSelected}
        tabIndex={isTabStop ? 0 : -1}
        onPress={() => onOpen(entry.id)}
        style={[styles.row, isSelected && styles.selected]}
    >
        <View style={styles.content}>
            <View style={sharedStyles.row}>
                <DestinationIcon destination={entry.destination} size={36} />
                <View style={sharedStyles.fill}>
                    <Text variant="labelLarge" numberOfLines={1}>
                        {entry.title}
                    </Text>
                    <Caption numberOfLines={1}>
                        {entry.reference} · {entry.artist_name || entry.owner_name}
                    </Caption>
                </View>
            </View>
            <View style={sharedStyles.wrappingRow}>
                <StatusChips campaign={entry} />
                <Caption>{describeStatusAge(entry)}</Caption>
                {entry.assignee_name && (
                    <View style={styles.assignee}>
                        <Icon name="account-check-outline" size={15} />
                        <Caption numberOfLines={1} style={sharedStyles.shrink}>
                            {entry.assignee_name}
                        </Caption>
                    </View>
                )}
            </View>
            <QueueFlags entry={entry} />
        </View>
    </PressableCard>
);

export default memo(QueueRow);

const styles = StyleSheet.create({
    row: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: radii.md },
    selected: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
    content: { gap: 6 },
    assignee: {
        flexGrow: 1,
        flexBasis: 64,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "flex-end",
        gap: spacing.xs,
    },
});
