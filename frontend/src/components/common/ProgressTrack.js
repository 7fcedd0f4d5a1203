import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, tones } from "../../theme/tokens";

/** A bar filled to `fraction`, from 0 to 1. */
const ProgressTrack = ({ label, fraction, isOnGradient = false }) => {
    const percent = Math.round(Math.min(1, fraction) * 100);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, isOnGradient && styles.trackOnGradient]}
        >
            <View
                style={[
                    styles.fill,
                    isOnGradient && styles.fillOnGradient,
                    { width: `${percent}%` },
                ]}
            />
        </View>
    );
};

export default ProgressTrack;

const styles = StyleSheet.create({
    track: { borderRadius: radii.round, backgroundColor: tones.primary.background },
    trackOnGradient: { backgroundColor: colors.onGradientTrack },
    fill: { height: spacing.sm, borderRadius: radii.round, backgroundColor: colors.primary },
    fillOnGradient: { backgroundColor: colors.onPrimary },
});
