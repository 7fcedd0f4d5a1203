import { businessDetailsSchema } from "@cuebrief/domain/schemas/agency";
import * as business from "../controllers/business.js";

export default [
    {
        method: "get",
        path: "/business",
        summary: "Get the agency's public details",
        access: "public",
        handler: business.getBusinessDetails,
    },
    {
        method: "put",
        path: "/admin/business",
        summary: "Replace the agency's public details",
        access: "admin",
        body: businessDetailsSchema,
        handler: business.editBusinessDetails,
    },
];
