import { MD3LightTheme } from "react-native-paper";
import { colors, fonts, tones } from "./tokens";

// Each weight is its own font file, so fontWeight stays normal to prevent synthetic bolding.
const regularFont = { fontFamily: fonts.regular, fontWeight: "normal" };
const semiboldFont = { fontFamily: fonts.semibold, fontWeight: "normal" };

const paperFonts = Object.fromEntries(
    Object.entries(MD3LightTheme.fonts).map(([variant, font]) => {
        const isRegular = variant === "default" || variant.startsWith("body");
        return [
            variant,
            { ...font, ...(isRegular ? regularFont : semiboldFont), letterSpacing: 0 },
        ];
    }),
);

export const paperTheme = {
    ...MD3LightTheme,
    fonts: paperFonts,
    colors: {
        primary: colors.primary,
        onPrimary: colors.onPrimary,
        primaryContainer: tones.primary.background,
        onPrimaryContainer: tones.primary.text,
        secondary: colors.accent,
        onSecondary: colors.onPrimary,
        secondaryContainer: tones.primary.background,
        onSecondaryContainer: tones.primary.text,
        tertiary: colors.accent,
        onTertiary: colors.onPrimary,
        tertiaryContainer: tones.accent.background,
        onTertiaryContainer: tones.accent.text,
        error: colors.error,
        onError: colors.onPrimary,
        errorContainer: tones.danger.background,
        onErrorContainer: tones.danger.text,
        background: colors.background,
        onBackground: colors.text,
        surface: colors.surface,
        onSurface: colors.text,
        surfaceVariant: colors.surfaceMuted,
        onSurfaceVariant: colors.textMuted,
        surfaceDisabled: colors.disabledSurface,
        onSurfaceDisabled: colors.textMuted,
        outline: colors.outline,
        outlineVariant: colors.border,
        inverseSurface: colors.text,
        inverseOnSurface: colors.surface,
        inversePrimary: tones.primary.background,
        shadow: colors.text,
        scrim: colors.text,
        backdrop: colors.backdrop,
        elevation: {
            level0: "transparent",
            level1: colors.surface,
            level2: colors.surface,
            level3: colors.surface,
            level4: colors.surface,
            level5: colors.surface,
        },
    },
};

export const navigationTheme = {
    dark: false,
    colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
    },
    fonts: { regular: regularFont, medium: semiboldFont, bold: semiboldFont, heavy: semiboldFont },
};
