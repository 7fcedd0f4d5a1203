import helmet from "helmet";

const STRIPE_SCRIPT_ORIGINS = ["https://js.stripe.com", "https://*.js.stripe.com"];

export const setWebHeaders = helmet({
    contentSecurityPolicy: {
        directives: {
            scriptSrc: ["'self'", ...STRIPE_SCRIPT_ORIGINS],
            frameSrc: [...STRIPE_SCRIPT_ORIGINS, "https://hooks.stripe.com"],
            connectSrc: ["'self'", "https://api.stripe.com"],
            imgSrc: ["'self'", "blob:", "data:", "https://*.stripe.com"],
            // The app's own URLs are relative, so upgrading only breaks a trial over plain http.
            upgradeInsecureRequests: null,
        },
    },
    referrerPolicy: { policy: "strict-origin" },
});

/** API responses are never rendered as documents, so they need fewer headers than the web app. */
export const setApiHeaders = (_req, res, next) => {
    res.setHeader("X-Content-Type-Options", "nosniff");
    res.setHeader("Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'");
    // Clients revalidate with the ETag, so an unchanged poll is a 304 with no body.
    res.setHeader("Cache-Control", "private, no-cache");
    next();
};
