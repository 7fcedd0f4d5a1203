import { writeFile } from "node:fs/promises";
import { OPENAPI_FILE, renderOpenApi } from "./openApi.js";

await writeFile(OPENAPI_FILE, renderOpenApi());
