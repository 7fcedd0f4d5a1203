import { existsSync } from "node:fs";
import { extname, join } from "node:path";
import express from "express";

// Expo puts a content hash in the name of every bundle and asset.
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@]/;

const setCacheHeader = (res, filePath) => {
    const isImmutable = HASHED_FILE_NAME.test(filePath);
    res.setHeader(
        "Cache-Control",
        isImmutable ? "public, max-age=31536000, immutable" : "no-cache",
    );
};

// Any path without a file extension is a deep link.
const rewriteDeepLink = (req, _res, next) => {
    if (!extname(req.path)) req.url = "/index.html";
    next();
};

/** Serves the exported web app. */
export const serveWebApp = (webDirectory, logger) => {
    if (!existsSync(join(webDirectory, "index.html"))) {
        logger.warn(`no web app in ${webDirectory}, so only the API is served: run npm run build`);
    }
    return [rewriteDeepLink, express.static(webDirectory, { setHeaders: setCacheHeader })];
};
