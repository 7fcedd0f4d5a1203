import { deflateRawSync } from "node:zlib";
import { MAX_IMPORT_BYTES } from "@cuebrief/domain/imports";
import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect } from "vitest";
import { FileError } from "../errors.js";
import {
    MAX_AD_CAMPAIGNS,
    MAX_DATA_ROWS,
    MAX_UNPACKED_BYTES,
} from "../services/imports/parser/limits.js";
import { parseExport } from "../services/imports/parser/parseExport.js";
import { test } from "./support/fixtures.js";
import { parseLines, requestPreview, writeXlsx } from "./support/imports.js";

const HEADER = "Campaign,Impr.,Cost";
const SHEET_PATH = "xl/worksheets/sheet1.xml";
const COMPRESSION_METHOD_OFFSET = 8;
const DEFLATE_METHOD = 8;

describe("a file that is not an ad report", () => {
    test.each([
        ["a PDF", "%PDF-1.7\n\0\x01"],
        ["an expense sheet", "Date,Item,Cost\n2026-03-01,Strings,12"],
        ["a search report", "Date,Clicks,Impressions\n2026-03-01,1,9"],
    ])("is refused: %s", async (_name, text) => {
        await expect(parseLines([text])).rejects.toThrow("isn't a CSV or XLSX report");
    });

    test("gets a 422 for the file field", async ({ staff }) => {
        const { status, body } = await requestPreview(staff, Buffer.alloc(0));

        expect([status, body.errors]).toEqual([422, { file: expect.stringContaining("is empty") }]);
    });
});

describe("a damaged CSV", () => {
    test.each([
        ["Ember,12", "Row 5 has fewer cells"],
        ["Ember,1,200,5", "Row 5 has more cells"],
        ['"Ember,1,5\n"Salt",2,6', "Row 5 has a quotation mark out of place"],
        [HEADER, "Row 5 starts a second table"],
    ])("with the row %j is refused by row number", async (row, message) => {
        const lines = ["Campaign report", "", HEADER, "Tide,10,1", row];

        await expect(parseLines(lines)).rejects.toThrow(message);
    });

    test("is read or refused, and never throws another error", async () => {
        const text = `Report\n1 May 2026 - 9 May 2026\nDay,${HEADER}\n2026-05-02,A,"1,000",2.50\n,Total,9,1`;
        const insertionArbitrary = fc.string({ unit: fc.constantFrom(...'",;\n\0.-9eé') });
        const property = fc.asyncProperty(
            fc.nat(text.length),
            fc.nat(9),
            insertionArbitrary,
            async (index, length, insertion) => {
                const damagedText = text.slice(0, index) + insertion + text.slice(index + length);

                const result = await parseLines([damagedText]).catch((error) => error);

                expect(result instanceof FileError || result.dataRowCount > 0).toBe(true);
            },
        );
        await fc.assert(property, { seed: 1, numRuns: 500 });
    });
});

describe("a workbook", () => {
    const appendRowXml = async (rowXml) => {
        const files = unzipSync(await writeXlsx([HEADER.split(","), ["Tide", 10, 1]]));
        const xml = strFromU8(files[SHEET_PATH]).replace("</sheetData>", `${rowXml}</sheetData>`);
        return Buffer.from(zipSync({ ...files, [SHEET_PATH]: strToU8(xml) }));
    };

    test("with an error cell is refused, not read as zero", async () => {
        const file = await appendRowXml(
            '<row r="3"><c r="B3"><v>5</v></c><c r="C3" t="e"><v>#REF!</v></c></row>',
        );

        await expect(parseExport(file)).rejects.toThrow('Row 3 has "#REF!" under Cost');
    });

    test.each(["XFD1048576", "ZZZZZZZ3"])("with a cell at %s is refused", async (address) => {
        const file = await appendRowXml(`<row><c r="${address}"><v>5</v></c></row>`);

        await expect(parseExport(file)).rejects.toThrow("more than 20,000,000 cells");
    });

    test("that is cut short is refused", async () => {
        const file = await appendRowXml("");

        await expect(parseExport(file.subarray(0, 900))).rejects.toThrow("is damaged");
    });

    test("that understates its unpacked size is refused", async () => {
        // Stores deflated bytes as they are, then marks the entry as deflated.
        const sheet = deflateRawSync(Buffer.alloc(MAX_UNPACKED_BYTES + 1), { level: 1 });
        const file = Buffer.from(zipSync({ [SHEET_PATH]: sheet }, { level: 0 }));
        file.writeUInt16LE(DEFLATE_METHOD, COMPRESSION_METHOD_OFFSET);

        await expect(parseExport(file)).rejects.toThrow("more than 150 MB of data once unpacked");
    });
});

describe("limits", () => {
    test("refuses a file over 20 MB", async ({ staff }) => {
        const { status, body } = await requestPreview(staff, Buffer.alloc(MAX_IMPORT_BYTES + 1));

        expect([status, body.message]).toEqual([413, expect.stringContaining("20 MB")]);
    });

    test("reads 200,000 rows", async () => {
        const { dataRowCount } = await parseLines([HEADER, "A,1,1\n".repeat(MAX_DATA_ROWS)]);

        expect(dataRowCount).toBe(200_000);
    });

    test("refuses 200,001 rows", async () => {
        const lines = [HEADER, "A,1,1\n".repeat(MAX_DATA_ROWS + 1)];

        await expect(parseLines(lines)).rejects.toThrow("more than 200,000 rows");
    });

    test("refuses too many ad campaigns", async () => {
        const rows = Array.from({ length: MAX_AD_CAMPAIGNS + 1 }, (_, index) => `Ad ${index},1,1`);

        await expect(parseLines([HEADER, ...rows])).rejects.toThrow("more than 2,000 ad campaigns");
    });
});
