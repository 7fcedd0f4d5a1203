import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, radii, spacing } from "../../theme/tokens";
import Caption from "../common/Caption";
import Icon from "../common/Icon";
import PressableCard from "../layout/PressableCard";
import DestinationIcon from "./DestinationIcon";

/** Ends a wrapping row with the assignee's `name`. Renders nothing without one. */
export const AssigneeLabel = ({ name }) =>
    Boolean(name) && (
        <View style={styles.assignee}>
            <Icon name="account-check-outline" size={15} />
            <Caption numberOfLines={1} style={sharedStyles.shrink}>
                {name}
            </Caption>
        </View>
    );

/** A row of the queue or the inbox. Other props are PressableCard's. */
const CampaignRow = ({
    destination,
    title,
    subtitle,
    time,
    isSelected,
    children,
    ...cardProps
}) => (
    <PressableCard
        aria-current={isSelected}
        style={[styles.row, isSelected && styles.selected]}
        {...cardProps}
    >
        <View style={styles.content}>
            <View style={sharedStyles.row}>
                <DestinationIcon destination={destination} size={36} />
                <View style={sharedStyles.fill}>
                    <Text variant="labelLarge" numberOfLines={1}>
                        {title}
                    </Text>
                    <View style={sharedStyles.row}>
                        <Caption numberOfLines={1} style={sharedStyles.fill}>
                            {subtitle}
                        </Caption>
                        {time && <Caption>{time}</Caption>}
                    </View>
                </View>
            </View>
            {children}
        </View>
    </PressableCard>
);

export default CampaignRow;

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
