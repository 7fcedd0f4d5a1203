import { lazy, Suspense, useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, fonts, spacing } from "../../theme/tokens";
import Spinner from "../feedback/Spinner";

// Expo puts a module that two lazy screens import statically into the web app's first load.
const BarChart = lazy(async () => {
    const chartKit = await import("react-native-chart-kit/v2");
    return { default: chartKit.BarChart };
});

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
                <Suspense fallback={<Spinner size="small" />}>
                    <BarChart
                        accessibilityLabel={description}
                        theme={CHART_THEME}
                        width={width}
                        height={height}
                        barRadius={3}
                        {...chartProps}
                    />
                </Suspense>
            )}
        </View>
    );
};

export default ThemedBarChart;

const styles = StyleSheet.create({
    // Offsets the padding that the library draws inside the chart.
    frame: { marginHorizontal: -spacing.sm, marginTop: -spacing.sm, marginBottom: -spacing.md },
});
