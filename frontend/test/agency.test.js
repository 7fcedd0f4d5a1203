import { screen } from "@testing-library/react-native";
import { STAFF } from "./support/records";
import { fillField, pressControl, renderApp } from "./support/renderApp";

const ADMIN = { ...STAFF, is_admin: true };
const RECEIPT_WARNING = /Your receipts have no/;

const renderEmptyQueue = (user) => {
    const business = {
        name: "Cuebrief",
        address: "",
        tax_id: "",
        support_email: "",
        unspent_budget_policy: "We refund it.",
    };
    return renderApp({
        user,
        responses: {
            "GET /staff/queue": [],
            "GET /business": () => ({ ...business }),
            "PUT /admin/business": ({ body }) => Object.assign(business, body),
        },
    });
};

test("an admin's empty queue warns that receipts have no address", async () => {
    await renderEmptyQueue(ADMIN);

    expect(await screen.findByText("Your receipts have no address")).toBeVisible();
});

test("an admin's empty queue links to the packages", async () => {
    await renderEmptyQueue(ADMIN);

    await pressControl(/Check your packages/);

    expect(await screen.findByRole("button", { name: "New package" })).toBeVisible();
});

test("a team member's empty queue has no setup steps", async () => {
    await renderEmptyQueue(STAFF);
    await screen.findByText("No campaigns yet");

    expect(screen.queryByText(RECEIPT_WARNING)).toBeNull();
    expect(screen.queryByText("Before you open")).toBeNull();
});

test("saving the business details removes the warning", async () => {
    await renderEmptyQueue(ADMIN);
    await pressControl("Add business details");
    await fillField("Address", "214 Example Street");
    await fillField("Support email", "help@example.com");

    await pressControl("Save");
    await screen.findByText("Business details saved.");
    await pressControl("Go back");

    expect(await screen.findByText("No campaigns yet")).toBeVisible();
    expect(screen.queryByText(RECEIPT_WARNING)).toBeNull();
});

test("leaving unsaved business details asks first", async () => {
    await renderEmptyQueue(ADMIN);
    await pressControl("Add business details");
    await fillField("Address", "214 Example Street");

    await pressControl("Go back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("the package form shows the total of the typed budget", async () => {
    await renderApp({
        user: ADMIN,
        path: "admin/packages",
        responses: { "GET /admin/packages": [] },
    });

    await pressControl("New package");
    await fillField("Advertising budget", "300");

    expect(await screen.findByText("$345.00")).toBeVisible();
});
