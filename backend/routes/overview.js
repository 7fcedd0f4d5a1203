import { pageQuerySchema } from "@cuebrief/domain/schemas/fields";
import * as overview from "../controllers/overview.js";

export default [
    {
        method: "get",
        path: "/overview",
        summary: "Get the account's totals, and each destination's spend and results by goal",
        access: "artist",
        handler: overview.getOverview,
    },
    {
        method: "get",
        path: "/overview/releases",
        summary: "List each release's totals, latest campaign first",
        access: "artist",
        query: pageQuerySchema,
        handler: overview.getReleases,
    },
];
