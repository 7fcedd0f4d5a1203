import { collectMail, createClient, PASSWORD, readData } from "./factories.js";

export const NEW_PASSWORD = `new-${PASSWORD}`;

/** Runs the queued jobs, then returns the code in the newest mail to `address`. */
export const readMailedCode = async (server, address) => {
    const messages = await collectMail(server, address);
    return /\d{8}/.exec(messages.at(-1).text)[0];
};

export const buildWrongCode = (code) => (code === "00000000" ? "00000001" : "00000000");

export const requestSignIn = (server, email, password = PASSWORD) =>
    createClient(server).post("/auth/signin", { email, password });

/** Signs up through the API. Returns a client, with `user`, whose address is unconfirmed. */
export const signUpArtist = async (server, email = "nova@example.com") => {
    const { token, user } = await readData(
        createClient(server).post("/auth/signup", { email, password: PASSWORD }),
    );
    return { ...createClient(server, token), user };
};

export const fetchResetCode = async (server, email) => {
    await readData(createClient(server).post("/auth/reset", { email }));
    return readMailedCode(server, email);
};

export const submitResetCode = (server, email, code) =>
    createClient(server).post("/auth/reset/confirm", { email, code, password: NEW_PASSWORD });

export const submitInvitationCode = (server, email, code) =>
    createClient(server).post("/auth/invitation/accept", {
        email,
        code,
        display_name: "Ines Duarte",
        password: NEW_PASSWORD,
    });

export const isSignedIn = async (client) => (await client.get("/account")).ok;

/** Calls `sendRequest(index)` `count` times at once. Returns the statuses, sorted. */
export const sendConcurrently = async (count, sendRequest) => {
    const responses = await Promise.all(
        Array.from({ length: count }, (_, index) => sendRequest(index)),
    );
    return responses.map(({ status }) => status).sort();
};

export const requestDeletion = (client) => readData(client.post("/account/deletion-request"));

export const completeDeletion = (staff, { user }) =>
    staff.post(`/staff/deletion-requests/${user.id}/complete`);
