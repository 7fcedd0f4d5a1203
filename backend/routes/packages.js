import * as packages from "../controllers/packages.js";

export default [
    {
        method: "get",
        path: "/packages",
        summary: "List every active package",
        access: "public",
        handler: packages.getActivePackages,
    },
];
