import { z } from "zod";
import { createTextSchema, emailSchema } from "./fields.js";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const MAX_DISPLAY_NAME_LENGTH = 80;

const passwordSchema = z
    .string("Enter a password.")
    .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);

export const currentPasswordSchema = passwordSchema.min(1, "Enter your password.");

export const newPasswordSchema = passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const signUpSchema = z.object({
    email: emailSchema,
    password: newPasswordSchema,
    display_name: createTextSchema({ maxLength: MAX_DISPLAY_NAME_LENGTH }),
});

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
