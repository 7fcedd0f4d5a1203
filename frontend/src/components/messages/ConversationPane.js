import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, spacing } from "../../theme/tokens";
import Caption from "../common/Caption";
import ConversationView from "./ConversationView";

const PaneFrame = ({ title, subtitle, actions, children }) => (
    <>
        <View style={[sharedStyles.row, styles.header]}>
            <View style={sharedStyles.fill}>
                <Text role="heading" aria-level={2} variant="titleMedium" numberOfLines={1}>
                    {title}
                </Text>
                <Caption numberOfLines={1}>{subtitle}</Caption>
            </View>
            {actions}
        </View>
        {children}
    </>
);

/** The conversation of `campaignId`, beside the inbox on a wide screen. */
const ConversationPane = ({ campaignId }) => (
    <ConversationView campaignId={campaignId} Frame={PaneFrame} />
);

export default ConversationPane;

const styles = StyleSheet.create({
    header: {
        minHeight: 60,
        paddingLeft: spacing.md,
        paddingRight: spacing.sm,
        backgroundColor: colors.surface,
        borderBottomColor: colors.border,
        borderBottomWidth: 1,
    },
});
