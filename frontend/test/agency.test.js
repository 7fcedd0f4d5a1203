import { screen } from "@testing-library/react-native";
import { STAFF } from "./support/records";
import { fillField, pressControl, renderApp } from "./support/renderApp";

test("the package form shows the total of the typed budget", async () => {
    await renderApp({
        user: { ...STAFF, is_admin: true },
        path: "admin/packages",
        responses: { "GET /admin/packages": [] },
    });

    await pressControl("New package");
    await fillField("Advertising budget", "300");

    expect(await screen.findByText("$345.00")).toBeVisible();
});
