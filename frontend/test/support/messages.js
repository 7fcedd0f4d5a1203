import { Refusal } from "./mockApi";
import { ARTIST } from "./records";

export const CONVERSATION_PATH = "campaigns/campaign-1/conversation";
export const LIST_ROUTE = "GET /campaigns/campaign-1/messages";
export const SEND_ROUTE = "POST /campaigns/campaign-1/messages";

export const MESSAGE = {
    id: "message-1",
    sequence_number: 1,
    sender_id: ARTIST.id,
    sender_name: ARTIST.display_name,
    sender_role: "artist",
    body: "When do the ads start?",
    read_by_owner: true,
    read_by_staff: true,
    created_at: "2027-01-03T12:00:00.000Z",
};

const CONVERSATION = {
    campaign_id: "campaign-1",
    campaign_title: "Glass Tide video",
    reference: "CB-7K3M9",
    destination: "youtube",
    owner_name: ARTIST.display_name,
    unread_count: 0,
    last_message_at: MESSAGE.created_at,
    last_message: { ...MESSAGE, excerpt: MESSAGE.body },
};

/** The API with one conversation, in which sending fails. */
export const MESSAGE_RESPONSES = {
    "GET /conversations": [CONVERSATION],
    "GET /campaigns/campaign-1/conversation": CONVERSATION,
    "GET /staff/saved-replies": [{ id: "reply-1", title: "Greeting", body: "Hi {artist}!" }],
    [LIST_ROUTE]: [MESSAGE],
    [SEND_ROUTE]: new Refusal(503, "Try again soon."),
};
