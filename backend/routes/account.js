import * as account from "../controllers/account.js";

export default [
    {
        method: "get",
        path: "/account",
        summary: "Get the signed-in user",
        access: "user",
        handler: account.getAccount,
    },
];
