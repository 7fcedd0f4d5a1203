import { fireEvent, screen } from "@testing-library/react-native";
import { Refusal } from "./support/mockApi";
import { ARTIST, STAFF } from "./support/records";
import { fillField, pressControl, renderApp } from "./support/renderApp";

/** Opens Account on an API that stores the changes to `initialUser`. */
const renderAccount = (initialUser, responses) => {
    let user = initialUser;
    const applyChanges = (changes) => {
        user = { ...user, ...changes };
        return user;
    };
    return renderApp({
        user,
        path: "account",
        responses: {
            "GET /account": () => user,
            "PUT /account": ({ body }) => applyChanges(body),
            "DELETE /account/deletion-request": () => applyChanges({ deletion_requested_at: null }),
            ...responses,
        },
    });
};

test("Account shows the independence disclaimer", async () => {
    await renderAccount(ARTIST);

    expect(await screen.findByText(/independent of YouTube/)).toBeVisible();
});

test("a changed name updates the avatar's initials", async () => {
    await renderAccount(ARTIST);

    await pressControl(/^Name/);
    await fillField("Your name", "Élodie van Zandt");
    await pressControl("Save");

    expect(await screen.findByText("ÉZ", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("the notices switch shows a failed save", async () => {
    await renderAccount(ARTIST, { "PUT /account/notices": new Refusal(500, "Please try again.") });

    fireEvent(await screen.findByLabelText("Email updates"), "valueChange", false);

    expect(await screen.findByText("Please try again.")).toBeVisible();
});

test("a deletion request can be withdrawn", async () => {
    await renderAccount({ ...ARTIST, deletion_requested_at: ARTIST.created_at });

    await pressControl("Withdraw request");

    expect(await screen.findByText("Request account deletion")).toBeVisible();
});

test("the Agency card omits admin screens for other staff", async () => {
    await renderAccount(STAFF);

    expect(await screen.findByText("Deletion requests")).toBeVisible();
    expect(screen.queryByText("Packages")).toBeNull();
});

test("an admin opens Team from the Agency card", async () => {
    const colleague = { ...STAFF, id: "staff-2", display_name: "Ines Duarte" };
    await renderAccount(
        { ...STAFF, is_admin: true },
        { "GET /admin/team": [colleague], "GET /admin/invitations": [] },
    );

    await pressControl(/^Team/);

    expect(await screen.findByText("Ines Duarte")).toBeVisible();
});

test("a wrong reset code shows its error and keeps the typed password", async () => {
    const message = "That code is wrong.";
    await renderApp({
        path: "reset-password?email=nova@example.com",
        responses: { "POST /auth/reset/confirm": new Refusal(422, message, { code: message }) },
    });

    await pressControl("I already have a code");
    await fillField("Code", "1234 5678");
    await fillField("New password", "a new password");
    await pressControl("Set new password");

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText("New password")).toHaveDisplayValue("a new password");
});

test("Terms shows the policy on unspent budget", async () => {
    const business = { name: "Northlight", unspent_budget_policy: "We refund it within a week." };

    await renderApp({ path: "terms", responses: { "GET /business": business } });

    expect(await screen.findByText(business.unspent_budget_policy)).toBeVisible();
});
