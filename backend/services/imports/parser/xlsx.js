import { inflateRawSync } from "node:zlib";
import { MEGABYTE } from "@cuebrief/domain/uploads";
import { Unzip, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { FileError } from "../../../errors.js";
import { LimitError } from "./fileErrors.js";
import { MAX_UNPACKED_BYTES, MAX_WORKBOOK_CELLS } from "./limits.js";

const DEFLATE_METHOD = 8;
const XML_PATH_PATTERN = /^xl\/.*\.(xml|rels)$/;
const ADDRESS_PATTERN = /(?<!xmlns:)\br\s*=\s*["']([A-Z]*)([^"']*)/g;
const ERROR_CELL_TYPE = ' t="e"';

// read-excel-file returns a cell such as #REF! as empty, which would count as zero.
const exposeErrorCells = (xml) =>
    xml.includes(ERROR_CELL_TYPE)
        ? Buffer.from(xml.toString().replaceAll(ERROR_CELL_TYPE, ' t="str"'))
        : xml;

/** Returns the workbook's XML files by path. Caps the bytes inflated, since a header can lie. */
const unpackWorkbook = (buffer) => {
    const files = {};
    let remainingBytes = MAX_UNPACKED_BYTES;

    // A decoder for fflate's Unzip. Its own decoder is slower and cannot limit its output.
    class CappedInflate {
        static compression = DEFLATE_METHOD;
        chunks = [];

        push(chunk, isFinal) {
            this.chunks.push(chunk);
            if (!isFinal) return;
            const options = { maxOutputLength: Math.max(1, remainingBytes) };
            const bytes = inflateRawSync(Buffer.concat(this.chunks), options);
            remainingBytes -= bytes.length;
            this.ondata(null, bytes, true);
        }
    }

    const unzip = new Unzip((entry) => {
        if (!XML_PATH_PATTERN.test(entry.name)) return;
        const chunks = [];
        entry.ondata = (error, chunk, isFinal) => {
            if (error) throw error;
            chunks.push(chunk);
            if (isFinal) files[entry.name] = exposeErrorCells(Buffer.concat(chunks.splice(0)));
        };
        entry.start();
    });
    unzip.register(CappedInflate);
    unzip.push(buffer, true);
    return files;
};

/** "A" is 1 and "AA" is 27. */
const convertColumnLetters = (letters) =>
    [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** Counts the cells from A1 to the furthest address in `xml`, which read-excel-file allocates. */
const countGridCells = (xml) => {
    if (!xml.includes("sheetData")) return 0;
    let rowCount = 1;
    let columnCount = 1;
    for (const [, letters, digits] of xml.toString("latin1").matchAll(ADDRESS_PATTERN)) {
        if (!/^\d+$/.test(digits)) throw new SyntaxError("invalid cell address");
        rowCount = Math.max(rowCount, Number(digits));
        columnCount = Math.max(columnCount, convertColumnLetters(letters));
    }
    return rowCount * columnCount;
};

const convertCell = (value) => {
    if (typeof value === "number") return value;
    return String((value instanceof Date ? value.toJSON() : value) ?? "");
};

export const readXlsxSheets = async (buffer) => {
    try {
        const files = unpackWorkbook(buffer);
        // An oversized array ends the whole process, not only this thread.
        const cellCount = Object.values(files).reduce((sum, xml) => sum + countGridCells(xml), 0);
        if (cellCount > MAX_WORKBOOK_CELLS) throw new LimitError(MAX_WORKBOOK_CELLS, "cells");

        // The reader gets a new archive, so it sees only the bytes that were counted.
        const sheets = await readXlsxFile(zipSync(files, { level: 0 }));
        return sheets.map(({ data }) => data.map((values) => values.map(convertCell)));
    } catch (error) {
        if (error instanceof FileError) throw error;
        if (error.code === "ERR_BUFFER_TOO_LARGE") {
            throw new LimitError(MAX_UNPACKED_BYTES / MEGABYTE, "MB of data once unpacked");
        }
        throw new FileError(
            "That file is damaged, or isn't an XLSX workbook. Download the report as CSV or XLSX.",
        );
    }
};
