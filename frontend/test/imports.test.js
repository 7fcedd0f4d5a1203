import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Refusal } from "./support/mockApi";
import { CAMPAIGN, STAFF } from "./support/records";
import { pressControl, renderApp } from "./support/renderApp";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const PREVIEW = {
    platform: "meta",
    period_start: "2026-03-01",
    period_end: "2026-03-07",
    currency: "USD",
    data_rows: 7,
    columns: [{ figure: "spend", name: "Amount spent (USD)", total: 60 }],
    left_out: [],
    warnings: [],
    ad_campaigns: [],
    drafts: [{ campaign: CAMPAIGN, action: "create", spend: 60, spend_cents: 6_000, warnings: [] }],
    blockers: {},
};

const mockPickedFile = (size = 900) => {
    const asset = { uri: "file:///cache/export.csv", name: "export.csv", size };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
};

const chooseFile = async (responses, size) => {
    mockPickedFile(size);
    await renderApp({ user: STAFF, path: "staff/import", responses });
    await pressControl("Choose file");
};

test("a picked file is previewed, then confirmed", async () => {
    await chooseFile({
        "POST /staff/imports/preview": PREVIEW,
        "POST /staff/imports": { created_count: 1, updated_count: 0 },
    });

    await pressControl("Create 1 draft");

    expect(await screen.findByText("Created 1 draft.")).toBeOnTheScreen();
});

test("a failed confirmation keeps the preview", async () => {
    await chooseFile({
        "POST /staff/imports/preview": PREVIEW,
        "POST /staff/imports": new Refusal(429, "Other files are being read."),
    });

    await pressControl("Create 1 draft");

    expect(await screen.findByText("Other files are being read.")).toBeVisible();
    expect(screen.getByText(CAMPAIGN.title)).toBeVisible();
});

test("an oversized file is refused without an upload", async () => {
    await chooseFile({}, 30_000_000);

    expect(await screen.findByText(/larger than the limit of 20 MB/)).toBeVisible();
});

test("an import for one campaign returns to that campaign", async () => {
    const campaign = { ...CAMPAIGN, status: "in_review" };
    mockPickedFile();
    await renderApp({
        user: STAFF,
        path: "staff/campaigns/campaign-1",
        responses: {
            "GET /staff/campaigns/campaign-1": campaign,
            "POST /staff/imports/preview": PREVIEW,
            "POST /staff/imports": { created_count: 1, updated_count: 0 },
        },
    });
    await pressControl("Import");
    await pressControl("Choose file");

    await pressControl("Create 1 draft");

    expect(await screen.findByRole("button", { name: "Go live" })).toBeVisible();
});
