import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { insertUser } from "../../models/users.js";
import { hashPassword } from "../../services/passwords.js";
import { startSession } from "../../services/sessions.js";

export const PASSWORD = randomUUID();
export const SUCCESS_CARD = "pm_card_visa";
export const DECLINE_CARD = "pm_card_chargeDeclined";

const passwordHashPromise = hashPassword(PASSWORD);

const STAFF_TRANSITIONS_BY_STATUS = {
    paid: [],
    in_review: ["in_review"],
    active: ["in_review", "active"],
    completed: ["in_review", "active", "completed"],
    rejected: ["in_review", "rejected"],
};

/** Returns an API client. Each method takes a path under /api and returns a supertest request. */
export const createClient = (server, token) => {
    const bindMethod = (method) => (path, body) => {
        const request = supertest(server.url)[method](`/api${path}`);
        if (token) request.auth(token, { type: "bearer" });
        return body === undefined ? request : request.send(body);
    };
    return {
        token,
        get: bindMethod("get"),
        post: bindMethod("post"),
        put: bindMethod("put"),
        delete: bindMethod("delete"),
    };
};

/** Awaits `request` and returns its envelope's `data`. Throws if the request was refused. */
export const readData = async (request) => {
    const { ok, status, body } = await request;
    if (ok) return body.data;
    throw new Error(`${request.method} ${request.url} returned ${status}: ${body.message}`);
};

/** Inserts a user with a confirmed address. Returns a signed-in client, with `user`. */
export const createArtist = async (server, fields = {}) => {
    const user = await insertUser(server.db, {
        email: `${fields.role ?? "artist"}-${randomUUID().slice(0, 8)}@example.com`,
        display_name: "Nova Quill",
        password_hash: await passwordHashPromise,
        email_confirmed_at: new Date(),
        ...fields,
    });
    return { ...createClient(server, await startSession(server.db, user.id)), user };
};

export const createStaff = (server, fields = {}) =>
    createArtist(server, { role: "staff", display_name: "Sam Okafor", ...fields });

export const buildBrief = (fields = {}) => ({
    title: "Glass Tide video",
    destination: "youtube",
    content_url: "https://youtu.be/4Yqj4JRfdQA",
    goal: "views",
    package_id: "youtube-200",
    duration_days: 10,
    countries: ["US", "GB"],
    audience_notes: "Dream pop listeners, 18 to 34.",
    ...fields,
});

export const createCampaign = (artist, fields) =>
    readData(artist.post("/campaigns", buildBrief(fields)));

export const fetchCampaign = (client, campaign) =>
    readData(client.get(`/campaigns/${campaign.id}`));

/** Presses Pay and returns the pending payment. */
export const startPayment = async (artist, campaign) => {
    const { payment } = await readData(artist.post(`/campaigns/${campaign.id}/pay`));
    return payment;
};

/** Presses Pay, confirms with `card`, and returns the payment as the server then has it. */
export const payForCampaign = async (server, artist, campaign, card = SUCCESS_CARD) => {
    const payment = await startPayment(artist, campaign);
    await server.stripe.confirmIntent(payment.provider_intent_id, card);
    return readData(artist.get(`/payments/${payment.id}`));
};

export const requestTransition = (staff, campaign, toStatus, note = "A note from the team.") =>
    staff.post(`/staff/campaigns/${campaign.id}/transition`, { to_status: toStatus, note });

/** Creates a campaign and takes it, through the API, to `status`: "paid" or any later one. */
export const createCampaignInStatus = async ({ server, artist, staff }, status, fields) => {
    const campaign = await createCampaign(artist, fields);
    await payForCampaign(server, artist, campaign);
    for (const toStatus of STAFF_TRANSITIONS_BY_STATUS[status]) {
        await readData(requestTransition(staff, campaign, toStatus));
    }
    return fetchCampaign(artist, campaign);
};

/** Runs every queued job, then returns the mail sent to `address`, oldest first. */
export const collectMail = async (server, address) => {
    await server.runAllJobs();
    return server.inbox.messages.filter(({ to }) => to === address);
};
