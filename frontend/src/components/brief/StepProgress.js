import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { BRIEF_STEPS } from "../../hooks/brief/useBriefSteps";
import { colors, radii, spacing } from "../../theme/tokens";

const StepProgress = ({ stepIndex }) => (
    <View
        accessible
        role="progressbar"
        aria-live="polite"
        aria-label={`Step ${stepIndex + 1}: ${BRIEF_STEPS[stepIndex].label}`}
        aria-valuemin={0}
        aria-valuemax={BRIEF_STEPS.length}
        aria-valuenow={stepIndex + 1}
        style={styles.steps}
    >
        {BRIEF_STEPS.map(({ label }, index) => (
            <View key={label} style={styles.step}>
                <View style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
                <Text
                    variant="labelMedium"
                    style={{ color: index === stepIndex ? colors.primary : colors.textMuted }}
                >
                    {label}
                </Text>
            </View>
        ))}
    </View>
);

export default StepProgress;

const styles = StyleSheet.create({
    steps: { flexDirection: "row", gap: spacing.sm },
    step: { flex: 1, gap: 6 },
    bar: { height: spacing.xs, borderRadius: radii.round, backgroundColor: colors.border },
    reachedBar: { backgroundColor: colors.primary },
});
