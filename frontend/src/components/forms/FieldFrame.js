import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import Caption from "../common/Caption";

/** Puts a `label` above an input, and its `error` or `hint` and a `counter` below. */
const FieldFrame = ({ label, error, hint, counter, children }) => {
    useAnnouncement(error);

    return (
        <View style={styles.frame}>
            {label && <Text variant="labelLarge">{label}</Text>}
            {children}
            {Boolean(error || hint || counter) && (
                <View style={styles.footer}>
                    <Caption
                        role={error ? "alert" : undefined}
                        style={[sharedStyles.fill, error && sharedStyles.errorText]}
                    >
                        {error ?? hint}
                    </Caption>
                    {counter && <Caption>{counter}</Caption>}
                </View>
            )}
        </View>
    );
};

export default FieldFrame;

const styles = StyleSheet.create({
    frame: { gap: 6 },
    footer: { flexDirection: "row", gap: spacing.md },
});
