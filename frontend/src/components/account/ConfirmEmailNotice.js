import { StyleSheet, View } from "react-native";
import { useSession } from "../../context/SessionContext";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsOnline } from "../../hooks/useIsOnline";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import ListRow from "../layout/ListRow";
import ConfirmEmailDialog from "./ConfirmEmailDialog";

const ConfirmEmailNotice = () => {
    const { user } = useSession();
    const isOnline = useIsOnline();
    const codeDialog = useDisclosure();
    if (user.email_confirmed_at) return null;

    return (
        <View style={[sharedStyles.card, styles.notice]}>
            <ListRow
                icon="email-alert-outline"
                tone="warning"
                title="Confirm your email"
                description="So that our updates can reach you"
                disabled={!isOnline}
                onPress={codeDialog.open}
            />
            {codeDialog.isOpen && (
                <ConfirmEmailDialog email={user.email} onClose={codeDialog.close} />
            )}
        </View>
    );
};

export default ConfirmEmailNotice;

const styles = StyleSheet.create({
    notice: { paddingVertical: spacing.sm + spacing.xs },
});
