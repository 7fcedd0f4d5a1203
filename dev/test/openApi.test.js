import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { OPENAPI_FILE, renderOpenApi } from "../openApi.js";

test("docs/openapi.json is current; `npm run generate:openapi` updates it", async () => {
    expect(JSON.parse(await readFile(OPENAPI_FILE))).toEqual(JSON.parse(renderOpenApi()));
});
