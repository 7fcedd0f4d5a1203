import { z } from "zod";
import { routes } from "../backend/routes/index.js";

export const OPENAPI_FILE = new URL("../docs/openapi.json", import.meta.url);

const ACCESS_DESCRIPTIONS = {
    public: "Anyone.",
    user: "Any signed-in user; artists see only their own records.",
    artist: "Artists, on their own records.",
    staff: "Staff.",
    admin: "Admins.",
};

const successSchema = z.object({
    success: z.literal(true),
    data: z.unknown(),
    next_cursor: z.string().nullable().optional(),
});

const refusalSchema = z.object({
    success: z.literal(false),
    message: z.string(),
    errors: z.record(z.string(), z.string()).optional(),
});

const convertSchema = (schema) => {
    const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io: "input" });
    return jsonSchema;
};

const listParameters = (location, schema) => {
    if (!schema) return [];
    const { properties, required = [] } = convertSchema(schema);
    return Object.entries(properties).map(([name, propertySchema]) => ({
        name,
        in: location,
        required: required.includes(name),
        schema: propertySchema,
    }));
};

const listPathParameters = (path) =>
    [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
        name,
        in: "path",
        required: true,
        schema: { type: "string" },
    }));

const describeRequestBody = ({ body, maxFileBytes }) => {
    if (!maxFileBytes)
        return body && { content: { "application/json": { schema: convertSchema(body) } } };
    const { properties, required = [] } = convertSchema(body ?? z.object({}));
    const file = { type: "string", format: "binary", maxLength: maxFileBytes };
    const schema = {
        type: "object",
        properties: { file, ...properties },
        required: ["file", ...required],
    };
    return { content: { "multipart/form-data": { schema } } };
};

const describeOperation = (route) => ({
    summary: route.summary,
    description: `Access: ${ACCESS_DESCRIPTIONS[route.access]}`,
    security: route.access === "public" ? [] : [{ bearerToken: [] }],
    parameters: [
        ...listPathParameters(route.path),
        ...listParameters("query", route.query),
        ...listParameters("header", route.headers),
    ],
    requestBody: describeRequestBody(route),
    responses: {
        "2XX": { $ref: "#/components/responses/Success" },
        default: { $ref: "#/components/responses/Refusal" },
    },
});

const describeResponse = (description, schema) => ({
    description,
    content: { "application/json": { schema: convertSchema(schema) } },
});

/** Returns the OpenAPI document as JSON, built from the definitions that validate requests. */
export const renderOpenApi = () => {
    const paths = {};
    for (const route of routes) {
        const path = route.path.replace(/:(\w+)/g, "{$1}");
        paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
    }
    const document = {
        openapi: "3.1.0",
        info: { title: "Cuebrief API", version: "1.0.0" },
        servers: [{ url: "/api" }],
        paths,
        components: {
            securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } },
            responses: {
                Success: describeResponse(
                    "The envelope, or the file for a download.",
                    successSchema,
                ),
                Refusal: describeResponse("A message for the user.", refusalSchema),
            },
        },
    };
    return `${JSON.stringify(document, null, 2)}\n`;
};
