import compression from "compression";
import cors from "cors";
import express from "express";
import { handleError, rejectUnknownRoute } from "./middleware/errors.js";
import { logRequest } from "./middleware/requestLog.js";
import { setApiHeaders, setWebHeaders } from "./middleware/securityHeaders.js";
import { serveWebApp } from "./middleware/webApp.js";
import { routes } from "./routes/index.js";
import { createRouter } from "./routes/router.js";

export const createApp = (context, { webDirectory } = {}) => {
    const app = express();
    Object.assign(app.locals, context);
    app.disable("x-powered-by");
    app.set("trust proxy", context.settings.TRUST_PROXY);

    app.use(logRequest, compression());
    // Any origin may call the API: it authenticates by bearer token and reads no cookies.
    app.use(
        "/api",
        setApiHeaders,
        cors({ maxAge: 7_200 }),
        createRouter(routes),
        rejectUnknownRoute,
    );
    if (webDirectory) app.use(setWebHeaders, serveWebApp(webDirectory, context.logger));
    app.use(rejectUnknownRoute, handleError);
    return app;
};
