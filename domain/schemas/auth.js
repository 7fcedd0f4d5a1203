import { z } from "zod";
import { createTextSchema, emailSchema } from "./fields.js";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const CODE_LENGTH = 8;

const passwordSchema = z
    .string("Enter a password.")
    .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);

const currentPasswordSchema = passwordSchema.min(1, "Enter your password.");

const newPasswordSchema = passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits from the email.`;

const codeSchema = z
    .string(CODE_MESSAGE)
    // A pasted code can contain spaces, hyphens and zero-width characters.
    .overwrite((text) => text.replace(/[\s\u200B-\u200F-]/g, ""))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE);

const displayNameSchema = createTextSchema({
    maxLength: MAX_DISPLAY_NAME_LENGTH,
    requiredMessage: "Enter your name.",
});

const flagSchema = z.boolean("Choose on or off.");

export const signUpSchema = z.object({
    email: emailSchema,
    password: newPasswordSchema,
    display_name: createTextSchema({ maxLength: MAX_DISPLAY_NAME_LENGTH }),
});

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = resetRequestSchema.extend({
    code: codeSchema,
    password: newPasswordSchema,
});

export const profileSchema = z.object({ display_name: displayNameSchema });

export const noticesSchema = z.object({ notices_enabled: flagSchema });

export const passwordChangeSchema = z.object({
    current_password: currentPasswordSchema,
    password: newPasswordSchema,
});

export const emailChangeSchema = z.object({
    email: emailSchema,
    current_password: currentPasswordSchema,
});

export const emailConfirmationSchema = z.object({ code: codeSchema });

export const invitationSchema = z.object({
    email: emailSchema,
    is_admin: flagSchema.default(false),
});

export const invitationAcceptanceSchema = passwordResetSchema.extend({
    display_name: displayNameSchema,
});

export const adminFlagSchema = z.object({ is_admin: flagSchema });
