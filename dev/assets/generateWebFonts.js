import { writeFile } from "node:fs/promises";
import { buildWebFonts } from "./webFonts.js";

for (const { file, content } of await buildWebFonts()) await writeFile(file, content);
