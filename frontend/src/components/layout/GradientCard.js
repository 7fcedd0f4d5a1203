import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { gradient, radii, spacing } from "../../theme/tokens";

/** Text inside it uses `sharedStyles.onGradientText`. */
const GradientCard = ({ children }) => (
    <LinearGradient {...gradient} style={styles.card}>
        {children}
    </LinearGradient>
);

export default GradientCard;

const styles = StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.lg },
});
