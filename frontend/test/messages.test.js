import { act, screen } from "@testing-library/react-native";
import { Refusal, requests } from "./support/mockApi";
import { ARTIST, STAFF } from "./support/records";
import { fillField, pressControl, renderApp } from "./support/renderApp";

const CONVERSATION_PATH = "campaigns/campaign-1/conversation";
const LIST_ROUTE = "GET /campaigns/campaign-1/messages";
const SEND_ROUTE = "POST /campaigns/campaign-1/messages";

const MESSAGE = {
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

const responses = {
    "GET /conversations": [CONVERSATION],
    "GET /campaigns/campaign-1/conversation": CONVERSATION,
    "GET /staff/saved-replies": [{ id: "reply-1", title: "Greeting", body: "Hi {artist}!" }],
    [LIST_ROUTE]: [MESSAGE],
    [SEND_ROUTE]: new Refusal(503, "Try again soon."),
};

const listRequests = (expectedRoute) => requests.filter(({ route }) => route === expectedRoute);

const advanceOnePoll = () => act(() => jest.advanceTimersByTimeAsync(30_000));

const openFromInbox = async () => {
    await renderApp({ user: ARTIST, path: "messages", responses });
    await pressControl(/Glass Tide video/);
};

const sendFailingMessage = async () => {
    await renderApp({ user: ARTIST, path: CONVERSATION_PATH, responses });
    await fillField("Message", "Any news?");
    await pressControl("Send");
    await screen.findByText("Not sent. Try again soon.");
};

test("an inbox row opens its conversation", async () => {
    await openFromInbox();

    expect(await screen.findByText(MESSAGE.body)).toBeVisible();
});

test("the inbox takes its view from the link", async () => {
    await renderApp({ user: STAFF, path: "messages?view=needs_reply", responses });

    expect(await screen.findByRole("radio", { name: "Needs reply" })).toBeChecked();
});

test("a conversation polls only while it is visible", async () => {
    await renderApp({ user: ARTIST, path: CONVERSATION_PATH, responses });
    await screen.findByText(MESSAGE.body);
    await advanceOnePoll();
    expect(listRequests(LIST_ROUTE)).toHaveLength(2);

    await pressControl("Open campaign");
    await advanceOnePoll();

    expect(listRequests(LIST_ROUTE)).toHaveLength(2);
});

test("unsent text returns after leaving the screen", async () => {
    await openFromInbox();
    await fillField("Message", "Any news?");

    await pressControl("Go back");
    await pressControl(/Glass Tide video/);

    expect(await screen.findByDisplayValue("Any news?")).toBeVisible();
});

test("Send is disabled above 2,000 characters", async () => {
    await renderApp({ user: ARTIST, path: CONVERSATION_PATH, responses });

    await fillField("Message", "a".repeat(2_001));

    expect(screen.getByText("2,001 / 2,000")).toBeVisible();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("Retry repeats the idempotency key", async () => {
    await sendFailingMessage();

    await pressControl("Retry");

    const keys = listRequests(SEND_ROUTE).map(({ headers }) => headers["Idempotency-Key"]);
    expect(keys).toEqual([expect.any(String), keys[0]]);
});

test("Discard asks, then removes a failed message", async () => {
    await sendFailingMessage();

    await pressControl("Discard");
    await pressControl("Discard message");

    expect(screen.queryByText("Any news?")).toBeNull();
});

test("staff insert a saved reply into the composer", async () => {
    await renderApp({ user: STAFF, path: CONVERSATION_PATH, responses });

    await pressControl("Insert a saved reply");
    await pressControl(/Greeting/);

    expect(await screen.findByDisplayValue("Hi Nova Quill!")).toBeVisible();
});
