import { randomUUID } from "node:crypto";
import { uploadArtwork } from "./artwork.js";
import {
    createArtist,
    createCampaign,
    createCampaignInStatus,
    createStaff,
    readData,
} from "./factories.js";
import { createSucceededPayment } from "./payments.js";
import { requestStop } from "./queue.js";
import { createDraftReport, createPublishedReport } from "./reports.js";

const createActiveCampaign = (actors) => createCampaignInStatus(actors, "active");

/** Each takes `{ server, artist, staff }`, where `staff` is an admin, and returns a new record. */
export const RECORD_FACTORIES = {
    unpaid: ({ artist }) => createCampaign(artist),
    active: createActiveCampaign,
    completed: (actors) => createCampaignInStatus(actors, "completed"),
    payment: ({ server, artist }) => createSucceededPayment(server, artist),
    image: ({ artist }) => uploadArtwork(artist, null),
    draft: async (actors) => createDraftReport(actors.staff, await createActiveCampaign(actors)),
    report: async (actors) =>
        createPublishedReport(actors.staff, await createActiveCampaign(actors)),
    request: async (actors) =>
        readData(requestStop(actors.artist, await createActiveCampaign(actors))),
    reply: ({ staff }) =>
        readData(staff.post("/staff/saved-replies", { title: randomUUID(), body: "Hi." })),
    deletionRequest: async ({ server }) =>
        (await createArtist(server, { deletion_requested_at: new Date() })).user,
    package: () => ({ id: "youtube-1000" }),
    member: async ({ server }) => (await createStaff(server)).user,
    invitation: ({ staff }) =>
        readData(staff.post("/admin/invitations", { email: `${randomUUID()}@example.com` })),
};
