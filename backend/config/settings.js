import { fileURLToPath } from "node:url";
import dotenv from "dotenv";
import { z } from "zod";
import { StartupError } from "../errors.js";

const ENV_FILE = fileURLToPath(new URL("../../.env", import.meta.url));

const createIntegerSchema = (min, max) => {
    const message = `must be an integer from ${min} to ${max}`;
    return z.coerce.number(message).int(message).min(min, message).max(max, message);
};

const createPatternSchema = (pattern, message) => z.string(message).regex(pattern, message);

export const isLiveKey = (stripeKey) => stripeKey.includes("_live_");

const settingsSchema = z
    .object({
        DATABASE_URL: z.url({
            protocol: /^postgres(ql)?$/,
            error: "must be a URL like postgres://user:password@host:5432/database",
        }),
        DATABASE_POOL_SIZE: createIntegerSchema(2, 200).default(10),
        PORT: createIntegerSchema(0, 65_535).default(4_000),
        HOST: z.string().optional(),
        PUBLIC_URL: createPatternSchema(
            /^https?:\/\/[^/\s?#]+\/?$/,
            "must be the web app's origin, like https://app.example.com",
        ).transform((url) => url.replace(/\/$/, "")),
        TRUST_PROXY: createIntegerSchema(0, 10).default(0),
        SMTP_URL: z.url({
            protocol: /^smtps?$/,
            error: "must be a URL like smtps://user:password@host:465",
        }),
        MAIL_FROM: z.email("must be an email address, like hello@example.com"),
        STRIPE_SECRET_KEY: createPatternSchema(
            /^[sr]k_(test|live)_\w+$/,
            "must start with sk_test_, sk_live_, rk_test_ or rk_live_",
        ),
        STRIPE_PUBLISHABLE_KEY: createPatternSchema(
            /^pk_(test|live)_\w+$/,
            "must start with pk_test_ or pk_live_",
        ),
        STRIPE_WEBHOOK_SECRET: createPatternSchema(/^whsec_\S+$/, "must start with whsec_"),
        LOG_LEVEL: z
            .enum(["info", "warn", "error", "silent"], "must be info, warn, error or silent")
            .default("info"),
    })
    .refine((env) => isLiveKey(env.STRIPE_SECRET_KEY) === isLiveKey(env.STRIPE_PUBLISHABLE_KEY), {
        path: ["STRIPE_PUBLISHABLE_KEY"],
        message: "must be in the same mode (test or live) as STRIPE_SECRET_KEY",
        when: ({ value }) => Boolean(value.STRIPE_SECRET_KEY && value.STRIPE_PUBLISHABLE_KEY),
    });

/** Returns the non-empty variables of the process environment, then of `.env`. */
export const readEnvironment = () => {
    const environment = { ...process.env };
    dotenv.config({ path: ENV_FILE, processEnv: environment, quiet: true });
    return Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ""));
};

/** Validates `environment`. Throws one StartupError that lists every invalid setting. */
export const parseSettings = (environment) => {
    const { data, error } = settingsSchema.safeParse(environment);
    if (!error) return data;
    const problems = error.issues.map(({ path: [name], message }) =>
        name in environment ? `  ${name} ${message}` : `  ${name} is not set; it ${message}`,
    );
    throw new StartupError(["Fix these settings (see .env.example):", ...problems].join("\n"));
};
