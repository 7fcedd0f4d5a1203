import {
    packageIdSchema,
    packageQuerySchema,
    packageRevisionSchema,
    packageSchema,
} from "@cuebrief/domain/schemas/agency";
import { optionQuerySchema } from "@cuebrief/domain/schemas/fields";
import * as packages from "../controllers/packages.js";
import { findPackage } from "../models/packages.js";

const packageResource = { name: "package", find: findPackage, keySchema: packageIdSchema };

export default [
    {
        method: "get",
        path: "/packages",
        summary: "List every active package",
        access: "public",
        query: optionQuerySchema,
        handler: packages.getActivePackages,
    },
    {
        method: "get",
        path: "/admin/packages",
        summary: "List packages, including retired ones",
        access: "admin",
        query: packageQuerySchema,
        handler: packages.getPackages,
    },
    {
        method: "post",
        path: "/admin/packages",
        summary: "Create a package",
        access: "admin",
        body: packageSchema,
        handler: packages.createPackage,
    },
    {
        method: "put",
        path: "/admin/packages/:id",
        summary: "Change a package's name, budget and duration",
        access: "admin",
        resource: packageResource,
        body: packageRevisionSchema,
        handler: packages.editPackage,
    },
    {
        method: "post",
        path: "/admin/packages/:id/retire",
        summary: "Stop offering a package",
        access: "admin",
        resource: packageResource,
        handler: packages.retirePackage,
    },
    {
        method: "post",
        path: "/admin/packages/:id/restore",
        summary: "Offer a retired package again",
        access: "admin",
        resource: packageResource,
        handler: packages.restorePackage,
    },
];
