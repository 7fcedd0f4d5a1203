import { StyleSheet, View } from "react-native";
import { colors } from "../../theme/tokens";
import EmptyState from "../feedback/EmptyState";
import ScreenHeader from "../layout/ScreenHeader";
import ConversationView from "./ConversationView";

const PaneFrame = ({ title, subtitle, actions, children }) => (
    <>
        <View style={styles.header}>
            <ScreenHeader title={title} subtitle={subtitle} actions={actions} />
        </View>
        {children}
    </>
);

/** The conversation of `campaignId`, beside the inbox on a wide screen. */
const ConversationPane = ({ campaignId }) => (
    <View style={styles.pane}>
        {campaignId ? (
            <ConversationView campaignId={campaignId} Frame={PaneFrame} />
        ) : (
            <EmptyState
                icon="forum-outline"
                tone="neutral"
                title="Choose a conversation"
                message="Its messages open here."
            />
        )}
    </View>
);

export default ConversationPane;

const styles = StyleSheet.create({
    pane: { flex: 1, borderLeftColor: colors.border, borderLeftWidth: 1 },
    header: { backgroundColor: colors.surface },
});
