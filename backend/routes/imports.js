import { MAX_IMPORT_BYTES } from "@cuebrief/domain/imports";
import { importRequestSchema } from "@cuebrief/domain/schemas/imports";
import * as imports from "../controllers/imports.js";

export default [
    {
        method: "post",
        path: "/staff/imports/preview",
        summary: "Show what importing an ad platform's export would do, and save nothing",
        access: "staff",
        maxFileBytes: MAX_IMPORT_BYTES,
        body: importRequestSchema,
        handler: imports.createImportPreview,
    },
    {
        method: "post",
        path: "/staff/imports",
        summary: "Turn an ad platform's export into draft reports, all or none",
        access: "staff",
        maxFileBytes: MAX_IMPORT_BYTES,
        body: importRequestSchema,
        handler: imports.createImport,
    },
];
