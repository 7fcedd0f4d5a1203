import { fireEvent, screen } from "@testing-library/react-native";
import ThemedBarChart from "../src/components/charts/ThemedBarChart";
import { requests } from "./support/mockApi";
import { ARTIST, CAMPAIGN, STAFF } from "./support/records";
import { fillField, pressControl, renderApp } from "./support/renderApp";

const ACTIVE_CAMPAIGN = {
    ...CAMPAIGN,
    status: "active",
    work_started: true,
    started_at: "2026-03-01T12:00:00.000Z",
};

const REPORT = {
    id: "report-1",
    campaign: ACTIVE_CAMPAIGN,
    title: "Week 1",
    status: "published",
    source: "imported",
    platform: "google",
    period_start: "2026-03-01",
    period_end: "2026-03-02",
    spend_cents: 20_450,
    original_spend: null,
    metrics: [{ label: "Views", value: 12_400 }],
    notes: "",
    by_day: [
        { date: "2026-03-01", views: 4_000 },
        { date: "2026-03-02", views: 8_400 },
    ],
    by_region: [],
    published_at: "2026-03-03T12:00:00.000Z",
};

const DRAFT = { ...REPORT, id: "draft-1", status: "draft", published_at: null };

const TOTALS = { campaign_count: 1, paid_cents: 23_000, spent_cents: 6_000, figures: {} };

const responses = {
    "GET /campaigns/campaign-1": ACTIVE_CAMPAIGN,
    "GET /campaigns/campaign-1/reports": [REPORT],
    "GET /campaigns/campaign-1/budget": {
        budget_cents: 20_000,
        spent_cents: 20_450,
        remaining_cents: 0,
        refunded_cents: 0,
        as_of: "2026-03-02",
    },
    "GET /reports/report-1": REPORT,
    "GET /reports/draft-1": DRAFT,
    "GET /staff/report-drafts": [DRAFT],
    "PUT /staff/reports/draft-1": DRAFT,
    "POST /staff/report-drafts/publish": { published_count: 1 },
    "GET /overview": {
        ...TOTALS,
        result_costs: [
            { goal: "views", destination: "youtube", spent_cents: 5_000, result_count: 9_000 },
            { goal: "link_traffic", destination: "spotify", spent_cents: 1_000, result_count: 40 },
        ],
    },
    "GET /overview/releases": [{ ...TOTALS, id: "release-1", destinations: ["youtube"] }],
};

const findRequestBody = (route) => requests.find((request) => request.route === route)?.body;

test("a report opens from Detail and draws its chart", async () => {
    await renderApp({ user: ARTIST, path: "campaigns/campaign-1", responses });

    await pressControl(/Week 1/);
    await screen.findByText("Views by day");
    const [chartFrame] = screen.UNSAFE_getByType(ThemedBarChart).children;
    fireEvent(chartFrame, "layout", { nativeEvent: { layout: { width: 340 } } });

    expect(await screen.findByLabelText("Bar chart: Views over 2 days")).toBeVisible();
});

test("the budget explains an overspend", async () => {
    await renderApp({ user: ARTIST, path: "campaigns/campaign-1", responses });

    expect(await screen.findByText(/\$4\.50 more than the budget/)).toBeVisible();
});

test("Overview switches the cost per result to another goal", async () => {
    await renderApp({ user: ARTIST, path: "overview", responses });

    await pressControl("Link traffic", "radio");

    expect(await screen.findByText("40 link clicks for $10.00")).toBeVisible();
});

test("editing a draft sends typed text as numbers", async () => {
    await renderApp({ user: STAFF, path: "staff/reports/draft-1/edit", responses });

    await fillField("Views", "13,100");
    await pressControl("Save draft");

    expect(findRequestBody("PUT /staff/reports/draft-1")).toMatchObject({
        spend_cents: 20_450,
        metrics: [{ label: "Views", value: 13_100 }],
        expected_status: "draft",
    });
});

test("restored input can be discarded", async () => {
    await renderApp({ user: STAFF, path: "reports/draft-1", responses });
    await pressControl("Edit");
    await fillField("Views", "1");
    await pressControl("Go back");
    await pressControl("Edit");

    await pressControl("Start over");
    await pressControl("Discard");

    expect(screen.getByLabelText("Views")).toHaveDisplayValue("12400");
});

test("staff publish the selected drafts", async () => {
    await renderApp({ user: STAFF, path: "staff/reports", responses });

    await pressControl("Select all", "checkbox");
    await pressControl("Publish 1 draft");
    await pressControl("Publish");

    expect(findRequestBody("POST /staff/report-drafts/publish")).toEqual({ ids: ["draft-1"] });
});
