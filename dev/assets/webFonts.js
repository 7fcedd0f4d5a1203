import { readdir, readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import subsetFont from "subset-font";

const require = createRequire(import.meta.url);

const ICON_PACKAGE = "@react-native-vector-icons/material-design-icons";
const SOURCE_DIRECTORY = new URL("../../frontend/src/", import.meta.url);
const FAKE_SHEET_FILE = new URL("../app/FakePaymentSheet.js", import.meta.url);
const OUTPUT_DIRECTORY = new URL("../../frontend/assets/fonts/", import.meta.url);

// Latin, Greek, Cyrillic, punctuation, the euro and the minus sign. Browsers supply other scripts.
const TEXT_RANGES = [
    [0x20, 0x17f],
    [0x218, 0x21b],
    [0x384, 0x3ce],
    [0x400, 0x45f],
    [0x490, 0x491],
    [0x2009, 0x202f],
    [0x20ac, 0x20ac],
    [0x2212, 0x2212],
];

const listTextCodePoints = () =>
    TEXT_RANGES.flatMap(([first, last]) =>
        Array.from({ length: last - first + 1 }, (_, index) => first + index),
    );

/** Treats every string literal in the app that is an icon's name as a use of that icon. */
const listIconCodePoints = async () => {
    const codePointsByName = new Map(
        Object.entries(require(`${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`)),
    );
    const paths = await readdir(SOURCE_DIRECTORY, { recursive: true });
    const files = paths
        .filter((path) => path.endsWith(".js"))
        .map((path) => new URL(path, SOURCE_DIRECTORY));
    const sources = await Promise.all(
        [...files, FAKE_SHEET_FILE].map((file) => readFile(file, "utf8")),
    );
    const names = sources.join().match(/(?<=")[a-z0-9-]+(?=")/g);
    return [...new Set(names)].flatMap((name) => codePointsByName.get(name) ?? []);
};

const buildWebFont = async (fileName, sourcePath, codePoints) => ({
    file: new URL(fileName, OUTPUT_DIRECTORY),
    content: await subsetFont(
        await readFile(require.resolve(sourcePath)),
        String.fromCodePoint(...codePoints),
        {
            targetFormat: "truetype",
            // The copyright and licence records.
            preserveNameIds: [0, 13, 14],
        },
    ),
});

/** Returns the web app's font subsets as `{ file, content }`. */
export const buildWebFonts = async () => [
    await buildWebFont(
        "Inter-Regular.ttf",
        "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
        listTextCodePoints(),
    ),
    await buildWebFont(
        "Inter-SemiBold.ttf",
        "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
        listTextCodePoints(),
    ),
    await buildWebFont(
        "MaterialDesignIcons.ttf",
        `${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`,
        await listIconCodePoints(),
    ),
];
