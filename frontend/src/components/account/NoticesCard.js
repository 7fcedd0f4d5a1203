import { Platform, StyleSheet } from "react-native";
import { Switch } from "react-native-paper";
import { useSetNotices } from "../../hooks/account";
import { useIsOnline } from "../../hooks/useIsOnline";
import { sizes, spacing } from "../../theme/tokens";
import Caption from "../common/Caption";
import ErrorNotice from "../feedback/ErrorNotice";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";

const SWITCH_LABEL = "Email updates";

const DESCRIPTIONS_BY_ROLE = {
    artist: "Status changes, new reports and unread replies",
    staff: "New paid campaigns and unanswered messages",
};

const NoticesCard = ({ user }) => {
    const isOnline = useIsOnline();
    const update = useSetNotices();
    const isEnabled = update.isPending ? update.variables : user.notices_enabled;

    const toggleNotices = () => {
        if (!update.isPending) update.mutate(!isEnabled);
    };

    return (
        <SectionCard title="Notifications">
            <ListRow
                icon="bell-outline"
                title={SWITCH_LABEL}
                description={DESCRIPTIONS_BY_ROLE[user.role]}
                disabled={!isOnline}
                trailing={
                    <Switch
                        accessibilityLabel={SWITCH_LABEL}
                        value={isEnabled}
                        disabled={!isOnline}
                        onValueChange={toggleNotices}
                        hitSlop={spacing.sm}
                        style={styles.switch}
                    />
                }
            />
            <ErrorNotice error={update.error} />
            {user.role === "artist" && (
                <Caption>Receipts and refund notices are sent either way.</Caption>
            )}
        </SectionCard>
    );
};

export default NoticesCard;

const styles = StyleSheet.create({
    // Phones draw the platform's own switch. The web's default is only 20 px high.
    switch: Platform.select({
        web: { height: 28, minHeight: sizes.touchTarget, justifyContent: "center" },
        default: {},
    }),
});
