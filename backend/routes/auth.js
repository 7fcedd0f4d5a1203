import { signInSchema, signUpSchema } from "@cuebrief/domain/schemas/auth";
import * as auth from "../controllers/auth.js";

export default [
    {
        method: "post",
        path: "/auth/signup",
        summary: "Create an artist account and a session",
        access: "public",
        body: signUpSchema,
        handler: auth.signUp,
    },
    {
        method: "post",
        path: "/auth/signin",
        summary: "Create a session",
        access: "public",
        body: signInSchema,
        handler: auth.signIn,
    },
    {
        method: "post",
        path: "/auth/signout",
        summary: "End the current session",
        access: "user",
        handler: auth.signOut,
    },
];
