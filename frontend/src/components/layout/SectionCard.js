import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";

/** A white card with an optional `title`, and an `action` button beside the title. */
const SectionCard = ({ title, action, children }) => (
    <View
        role={title && "region"}
        aria-label={title}
        style={[sharedStyles.card, sharedStyles.stack]}
    >
        {title && (
            <View style={sharedStyles.row}>
                <Text role="heading" aria-level={2} variant="titleMedium" style={sharedStyles.fill}>
                    {title}
                </Text>
                {action && <View style={styles.action}>{action}</View>}
            </View>
        )}
        {children}
    </View>
);

export default SectionCard;

const styles = StyleSheet.create({
    // A 44 px button overhangs the title row, so that cards with and without one align.
    action: { marginVertical: -10, marginRight: -spacing.sm },
});
