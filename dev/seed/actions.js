// An action takes one campaign's state: `{ artist, staff, stripe, brief, id, intentId }`.
import sharp from "sharp";
import { buildUpload } from "../httpClient.js";
import { buildAdExport } from "./adExport.js";

const drawCover = (skyColor, seaColor) => `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200" viewBox="0 0 100 100">
        <rect width="100" height="100" fill="${skyColor}"/>
        <circle cx="64" cy="44" r="20" fill="seashell"/>
        <path d="M0 60Q25 48 50 60T100 60V100H0Z" fill="${seaColor}" opacity="0.7"/>
        <path d="M0 74Q25 86 50 74T100 74V100H0Z" fill="${seaColor}"/>
    </svg>`;

export const saveBrief = async (state) => {
    state.id = (await state.artist.post("/campaigns", state.brief)).id;
};

export const addCover =
    (skyColor, seaColor) =>
    async ({ artist, id }) => {
        const image = await sharp(Buffer.from(drawCover(skyColor, seaColor)))
            .jpeg()
            .toBuffer();
        await artist.post(`/campaigns/${id}/artwork`, buildUpload(image));
    };

export const payByCard =
    (card = "pm_card_visa") =>
    async (state) => {
        const { payment } = await state.artist.post(`/campaigns/${state.id}/pay`);
        state.intentId = payment.provider_intent_id;
        await state.stripe.confirmIntent(state.intentId, card);
    };

export const changeStatus =
    (toStatus, note) =>
    async ({ staff, id }) => {
        await staff.put(`/staff/campaigns/${id}/assignee`, { assignee_id: staff.userId });
        await staff.post(`/staff/campaigns/${id}/transition`, { to_status: toStatus, note });
    };

export const completeAndRefund =
    (note) =>
    async ({ staff, stripe, id, intentId }) => {
        const { remaining_cents } = await staff.get(`/campaigns/${id}/budget`);
        const transition = { to_status: "completed", note, refund_due_cents: remaining_cents };
        await staff.post(`/staff/campaigns/${id}/transition`, transition);
        await stripe.createRefund(intentId, remaining_cents);
    };

/** `role` is "artist" or "staff". The sender has read the thread. */
export const sendMessage = (role, body) => async (state) => {
    const path = `/campaigns/${state.id}/messages`;
    const message = await state[role].post(path, { body });
    await state[role].post(`${path}/read`, { message_id: message.id });
};

export const addInternalNote =
    (text) =>
    ({ staff, id }) =>
        staff.post(`/staff/campaigns/${id}/internal-notes`, { text });

export const requestChange =
    (text, url) =>
    ({ artist, id }) =>
        artist.post(`/campaigns/${id}/requests`, { kind: "change", text, content_url: url });

export const importReport =
    (firstDay, lastDay) =>
    async ({ staff, id }) => {
        const csv = buildAdExport(await staff.get(`/campaigns/${id}`), firstDay, lastDay);
        await staff.post("/staff/imports", buildUpload(csv));
    };

export const publishDraft =
    (notes) =>
    async ({ staff, id }) => {
        const reports = await staff.get(`/campaigns/${id}/reports`);
        const draft = reports.find(({ status }) => status === "draft");
        await staff.put(`/staff/reports/${draft.id}/notes`, { notes });
        await staff.post(`/staff/reports/${draft.id}/publish`);
    };

export const cancelCampaign = ({ artist, id }) => artist.post(`/campaigns/${id}/cancel`);
