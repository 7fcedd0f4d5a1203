import * as health from "../controllers/health.js";

export default [
    {
        method: "get",
        path: "/health",
        summary: "Answer 200 once the database does",
        access: "public",
        handler: health.checkHealth,
    },
];
