import { screen } from "@testing-library/react-native";
import {
    CONVERSATION_PATH,
    LIST_ROUTE,
    MESSAGE,
    MESSAGE_RESPONSES as responses,
    SEND_ROUTE,
} from "./support/messages";
import { requests } from "./support/mockApi";
import { ARTIST, STAFF } from "./support/records";
import { advanceTime, fillField, pressControl, renderApp } from "./support/renderApp";

const listRequests = (expectedRoute) => requests.filter(({ route }) => route === expectedRoute);

const advanceOnePoll = () => advanceTime(30_000);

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
