import { readData } from "./factories.js";

export const fetchTimeline = (client, campaign) =>
    readData(client.get(`/campaigns/${campaign.id}/timeline?limit=100`));

/** Returns the text of each event, or with `kind` only of the events of that kind. */
export const fetchTimelineTexts = async (client, campaign, kind) => {
    const events = await fetchTimeline(client, campaign);
    return events.filter((event) => !kind || event.kind === kind).map(({ text }) => text);
};
