import { onlineManager } from "@tanstack/react-query";
import { act, screen, userEvent } from "@testing-library/react-native";
import { requests } from "./support/mockApi";
import { ARTIST, CAMPAIGN, STAFF } from "./support/records";
import { fillField, pressControl, renderApp } from "./support/renderApp";

const TRANSITION_ROUTE = "POST /staff/campaigns/campaign-1/transition";
const STAFF_CAMPAIGN_PATH = "staff/campaigns/campaign-1";

const campaign = {
    ...CAMPAIGN,
    status: "paid",
    owner_name: ARTIST.display_name,
    owner_email: ARTIST.email,
};

const responses = {
    "GET /staff/queue": ({ params }) => (params.view ? [] : [campaign]),
    "GET /staff/queue/counts": { needs_reply: 0, paid: 1 },
    "GET /staff/campaigns/campaign-1": campaign,
    "GET /campaigns/campaign-1": campaign,
    "GET /campaigns/campaign-1/requests": [],
    [TRANSITION_ROUTE]: campaign,
};

// The dialog's button has the same name as the one that opened it.
const submitReview = () =>
    userEvent.press(screen.getAllByRole("button", { name: "Start review" }).at(-1));

test("a queue row opens Staff Campaign", async () => {
    await renderApp({ user: STAFF, responses });

    await pressControl(/Glass Tide video/);

    expect(await screen.findByText(ARTIST.email)).toBeVisible();
});

test("an empty view says that nothing is waiting", async () => {
    await renderApp({ user: STAFF, responses });

    await pressControl("Needs reply, 0", "radio");

    expect(await screen.findByText("Every message has an answer.")).toBeVisible();
});

test("a transition without a note shows an error", async () => {
    await renderApp({ user: STAFF, path: STAFF_CAMPAIGN_PATH, responses });
    await pressControl("Start review");

    await submitReview();

    expect(await screen.findByText("Write a note.")).toBeOnTheScreen();
});

test("the standard note is sent with the transition", async () => {
    await renderApp({ user: STAFF, path: STAFF_CAMPAIGN_PATH, responses });
    await pressControl("Start review");

    await pressControl(/Use the standard note/);
    await submitReview();

    expect(requests.find(({ route }) => route === TRANSITION_ROUTE).body).toEqual({
        to_status: "in_review",
        note: expect.stringContaining("Thanks for your brief."),
    });
});

test("the Reports card comes first while a report is due", async () => {
    const dueCampaign = { ...campaign, report_due_since: campaign.created_at };
    await renderApp({
        user: STAFF,
        path: STAFF_CAMPAIGN_PATH,
        responses: { ...responses, "GET /staff/campaigns/campaign-1": dueCampaign },
    });
    await screen.findByText(ARTIST.email);

    const [firstHeading] = screen.getAllByRole("heading", { name: /^(Brief|Reports)$/ });

    expect(firstHeading).toHaveTextContent("Reports");
});

test("transitions are disabled offline", async () => {
    await renderApp({ user: STAFF, path: STAFF_CAMPAIGN_PATH, responses });
    await screen.findByText(ARTIST.email);

    act(() => onlineManager.setOnline(false));

    expect(screen.getByRole("button", { name: "Start review" })).toBeDisabled();
    act(() => onlineManager.setOnline(true));
});

test("a new link for another destination shows an inline error", async () => {
    await renderApp({ user: ARTIST, path: "campaigns/campaign-1", responses });
    await pressControl("Ask for a change");
    await fillField("What should change?", "Use this one.");
    await fillField("New link (optional)", "https://tiktok.com/@nova");

    await pressControl("Send request");

    expect(await screen.findByText(/That link is for TikTok/)).toBeOnTheScreen();
});
