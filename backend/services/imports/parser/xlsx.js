import { MEGABYTE } from "@cuebrief/domain/uploads";
import { Unzip, UnzipInflate, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { FileError } from "./fileErrors.js";
import { LimitError, MAX_UNPACKED_BYTES } from "./limits.js";

// Deflate expands at most about 1,000 times, so one chunk overshoots the cap by 32 MB at most.
const CHUNK_BYTES = 32 * 1_024;
const XML_PATH_PATTERN = /^xl\/.*\.(xml|rels)$/;
const ERROR_CELL_TYPE = ' t="e"';

const assertUnpackedSize = (byteCount) => {
    if (byteCount > MAX_UNPACKED_BYTES) {
        throw new LimitError(MAX_UNPACKED_BYTES / MEGABYTE, "MB of data once unpacked");
    }
};

// read-excel-file returns a cell such as #REF! as empty, which would count as zero.
const exposeErrorCells = (xml) =>
    xml.includes(ERROR_CELL_TYPE)
        ? Buffer.from(xml.toString().replaceAll(ERROR_CELL_TYPE, ' t="str"'))
        : xml;

/** Returns the workbook's XML files by path. Counts the bytes inflated, since headers can lie. */
const unpackWorkbook = (buffer) => {
    const files = {};
    let unpackedBytes = 0;
    const unzip = new Unzip((entry) => {
        if (!XML_PATH_PATTERN.test(entry.name)) return;
        assertUnpackedSize(entry.originalSize);
        const chunks = [];
        entry.ondata = (error, chunk, isFinal) => {
            if (error) throw error;
            unpackedBytes += chunk.length;
            assertUnpackedSize(unpackedBytes);
            chunks.push(chunk);
            if (isFinal) files[entry.name] = exposeErrorCells(Buffer.concat(chunks.splice(0)));
        };
        entry.start();
    });
    unzip.register(UnzipInflate);
    for (let offset = 0; offset < buffer.length; offset += CHUNK_BYTES) {
        const end = offset + CHUNK_BYTES;
        unzip.push(buffer.subarray(offset, end), end >= buffer.length);
    }
    return files;
};

const convertCell = (value) => {
    if (typeof value === "number") return value;
    return String((value instanceof Date ? value.toJSON() : value) ?? "");
};

export const readXlsxSheets = async (buffer) => {
    try {
        // The reader gets a new archive, so it sees only the bytes that were counted.
        const sheets = await readXlsxFile(zipSync(unpackWorkbook(buffer), { level: 0 }));
        return sheets.map(({ data }) => data.map((values) => values.map(convertCell)));
    } catch (error) {
        if (error instanceof FileError) throw error;
        throw new FileError(
            "That file is damaged, or isn't an XLSX workbook. Download the report as CSV or XLSX.",
        );
    }
};
