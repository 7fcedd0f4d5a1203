import * as business from "../controllers/business.js";

export default [
    {
        method: "get",
        path: "/business",
        summary: "Get the agency's public details",
        access: "public",
        handler: business.getBusinessDetails,
    },
];
