import { BRAND_COLORS } from "@cuebrief/domain/brand";

export const colors = {
    ...BRAND_COLORS,
    onPrimary: "#FFFFFF",
    onGradientTrack: "rgba(255, 255, 255, 0.28)",
    surfaceMuted: "#F1F2F6",
    outline: "#858B98",
    error: "#B3261E",
    disabledSurface: "#E6E8EC",
    backdrop: "rgba(20, 22, 40, 0.5)",
};

/** Tinted backgrounds, each with a text colour that passes WCAG AA on it. */
export const tones = {
    neutral: { background: "#EDEFF3", text: "#414753" },
    primary: { background: "#E8EAF6", text: "#283593" },
    accent: { background: "#FCE4EC", text: "#8E1245" },
    info: { background: "#DFF2F8", text: "#0B5269" },
    success: { background: "#E2F4E6", text: "#1B5E20" },
    warning: { background: "#FFF2D6", text: "#714500" },
    danger: { background: "#FDE8E6", text: "#96201A" },
};

export const gradient = {
    colors: [colors.primary, colors.accent],
    start: { x: 0, y: 0 },
    end: { x: 1, y: 1 },
};

export const shadows = { floating: "0 4px 12px rgba(20, 22, 40, 0.24)" };

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radii = { sm: 8, md: 12, lg: 16, round: 999 };

export const fonts = { regular: "Inter-Regular", semibold: "Inter-SemiBold" };

export const sizes = {
    touchTarget: 44,
    dialogWidth: 480,
    contentWidth: 800,
    wideContentWidth: 1_100,
    wideBreakpoint: 1_000,
};
