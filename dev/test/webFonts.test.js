import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { buildWebFonts } from "../assets/webFonts.js";

test("the web fonts cover every icon in use; `npm run generate:assets` updates them", async () => {
    for (const { file, content } of await buildWebFonts()) {
        expect(content.equals(await readFile(file)), `${file} is current`).toBe(true);
    }
});
