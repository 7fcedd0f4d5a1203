import { extname } from "node:path";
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

/** Serves the exported web app. Any path without a file extension is a deep link. */
export const serveWebApp = (webDirectory) => [
    (req, _res, next) => {
        if (!extname(req.path)) req.url = "/index.html";
        next();
    },
    express.static(webDirectory, { setHeaders: setCacheHeader }),
];
