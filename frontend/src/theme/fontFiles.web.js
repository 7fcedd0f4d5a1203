import { fonts } from "./tokens";

// Subsets of the phones' fonts, because a browser downloads them on its first visit.
export const FONT_FILES = {
    [fonts.regular]: require("../../assets/fonts/Inter-Regular.ttf"),
    [fonts.semibold]: require("../../assets/fonts/Inter-SemiBold.ttf"),
    MaterialDesignIcons: require("../../assets/fonts/MaterialDesignIcons.ttf"),
};
