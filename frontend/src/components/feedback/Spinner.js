import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, spacing } from "../../theme/tokens";

const Spinner = ({ size = "large" }) => (
    <ActivityIndicator
        aria-label="Loading"
        size={size}
        color={colors.primary}
        style={styles.spinner}
    />
);

export default Spinner;

const styles = StyleSheet.create({
    spinner: { flexGrow: 1, padding: spacing.md },
});
