import { screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { SUCCEEDED_PAYMENT } from "./support/payments";
import { ARTIST, CAMPAIGN, STAFF } from "./support/records";
import { fillField, pressControl, renderApp } from "./support/renderApp";

const { created_at } = SUCCEEDED_PAYMENT;

const renderBilling = (payments) =>
    renderApp({
        user: ARTIST,
        path: "billing",
        responses: { "GET /billing": null, "GET /payments": payments },
    });

test("Billing without payments shows its empty state", async () => {
    await renderBilling([]);

    expect(await screen.findByText("No payments yet")).toBeVisible();
});

test("Billing lists a payment with its refund and dispute", async () => {
    const refunds = [{ id: "re_1", status: "succeeded", amount_cents: 5_000, created_at }];
    const disputes = [{ id: "dp_1", status: "open", amount_cents: 18_000, created_at }];

    await renderBilling([{ ...SUCCEEDED_PAYMENT, refunds, disputes }]);

    for (const text of ["Glass Tide video", "$230.00", "Succeeded", "-$50.00", "Open dispute"]) {
        expect(await screen.findByText(text)).toBeVisible();
    }
});

test("the billing form shows each error beside its field", async () => {
    await renderBilling([]);
    await pressControl("Edit billing details");

    await fillField("Billing name", " ");
    await pressControl("Save");

    expect(await screen.findByText("Enter a billing name.")).toBeOnTheScreen();
    expect(screen.getByText("Choose a country.")).toBeOnTheScreen();
});

test("the billing country is chosen inside the billing dialog", async () => {
    await renderBilling([]);
    await pressControl("Edit billing details");

    await pressControl("Country: Choose a country");
    await fillField("Search countries", "germ");
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
    await pressControl("Germany", "radio");

    expect(screen.getByRole("button", { name: "Country: Germany" })).toBeOnTheScreen();
});

describe("staff Payments", () => {
    const totals = {
        payment_count: 1,
        budget_cents: 20_000,
        fee_cents: 3_000,
        refund_cents: 0,
        chargeback_cents: 0,
        net_cents: 23_000,
    };
    const alert = {
        id: "dp_1",
        kind: "open_dispute",
        amount_cents: 23_000,
        currency: "USD",
        campaign_reference: CAMPAIGN.reference,
        created_at,
    };
    const responses = {
        "GET /staff/accounting/totals": ({ params }) => ({ ...params, ...totals }),
        "GET /staff/accounting/entries": [],
        "GET /staff/accounting/alerts": [alert],
    };

    beforeEach(() => renderApp({ user: STAFF, path: "staff/payments", responses }));

    test("flags an open dispute", async () => {
        expect(await screen.findByText("Open dispute of $230.00")).toBeVisible();
    });

    test("loads the totals of the chosen preset", async () => {
        const lastYear = new Date().getFullYear() - 1;

        await pressControl("Last year", "radio");

        expect(
            await screen.findByText(`Net, Jan 1, ${lastYear} – Dec 31, ${lastYear}`),
        ).toBeVisible();
    });
});
