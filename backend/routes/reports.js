import * as reports from "../controllers/reports.js";
import { campaignResource } from "./resources.js";

export default [
    {
        method: "get",
        path: "/campaigns/:id/budget",
        summary: "Get a campaign's budget, spend and remainder, from published reports",
        access: "user",
        resource: campaignResource,
        handler: reports.getBudget,
    },
];
