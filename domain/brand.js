/** The colours that mail and PDFs share with the app's theme. */
export const BRAND_COLORS = {
    primary: "#3F51B5",
    accent: "#C2185B",
    background: "#F9FAFB",
    surface: "#FFFFFF",
    text: "#212121",
    textMuted: "#5B616E",
    border: "#E3E5EA",
};
