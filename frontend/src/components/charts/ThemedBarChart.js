// Import this only from lazy screens, so that the chart library stays out of the web's first load.
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { colors, fonts, spacing } from "../../theme/tokens";

const CHART_THEME = {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.textMuted,
    series: [colors.primary],
    typography: { fontFamily: fonts.regular, axisLabelSize: 12 },
};

/** chart-kit's BarChart at the width of its card. `description` is its text alternative. */
const ThemedBarChart = ({ description, height, ...chartProps }) => {
    const [width, setWidth] = useState(0);

    return (
        <View
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={[styles.frame, { height }]}
        >
            {width > 0 && (
                <BarChart
                    accessibilityLabel={description}
                    theme={CHART_THEME}
                    width={width}
                    height={height}
                    barRadius={3}
                    {...chartProps}
                />
            )}
        </View>
    );
};

export default ThemedBarChart;

const styles = StyleSheet.create({
    // Offsets the padding that the library draws inside the chart.
    frame: { marginHorizontal: -spacing.sm, marginTop: -spacing.sm, marginBottom: -spacing.md },
});
