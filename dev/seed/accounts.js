import { updateUser } from "../../backend/models/users.js";
import { createHttpClient } from "../httpClient.js";
import { LOGINS } from "../logins.js";

// Keyed by the local part of each login's address.
const PROFILES = {
    nova: { name: "Nova Quill", billing: { billing_name: "Nova Quill", country: "US" } },
    imani: {
        name: "Imani Brooks",
        billing: {
            billing_name: "Lantern Management Ltd",
            country: "GB",
            tax_id: "GB 000 0000 00",
        },
    },
    teo: { name: "Teo Márquez" },
    maya: { name: "Maya Lindqvist", isAdmin: true },
    sam: { name: "Sam Okafor" },
};

const SAVED_REPLIES = [
    {
        title: "When reports arrive",
        body: "Hi {artist}, we publish a report each week while {campaign} runs, and a final one when it ends.",
    },
    {
        title: "Link is private",
        body: "Hi {artist}, we can't open the link on {reference}. Could you make it public, or ask for a change with a new one?",
    },
];

/** Signs up every test login. Returns their API clients, keyed as PROFILES is. */
export const createAccounts = async (db, serverUrl) => {
    const clients = {};
    for (const { email, password, role } of LOGINS) {
        const [profileKey] = email.split("@");
        const { name, billing, isAdmin = false } = PROFILES[profileKey];
        const account = { email, password, display_name: name };
        const { token, user } = await createHttpClient(serverUrl).post("/auth/signup", account);
        await updateUser(db, user.id, { role, is_admin: isAdmin, email_confirmed_at: db.fn.now() });

        clients[profileKey] = { ...createHttpClient(serverUrl, token), userId: user.id };
        if (billing) await clients[profileKey].put("/billing", billing);
    }
    return clients;
};

export const setUpAgency = async (admin) => {
    await admin.put("/admin/business", {
        ...(await admin.get("/business")),
        name: "Cuebrief Media LLC",
        address: "214 Example Street\nPortland, OR 97205\nUnited States",
        support_email: "support@cuebrief.example",
    });
    for (const reply of SAVED_REPLIES) await admin.post("/staff/saved-replies", reply);
};
