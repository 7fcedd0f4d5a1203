import { createRequire } from "node:module";
import { openSync } from "fontkit";

const { resolve } = createRequire(import.meta.url);

// Inter covers Latin, Greek and Cyrillic. A PDF's built-in fonts cover Western European text only.
// Documents share the parsed fonts, because parsing them takes far longer than drawing a page.
export const FONTS = {
    regular: openSync(resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf")),
    semibold: openSync(resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf")),
};
