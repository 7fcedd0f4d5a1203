import { createArtist, createCampaign, readData } from "../backend/test/support/factories.js";
import { expectAccessible } from "./support/accessibility.js";
import { fillBrief, skipToDetailsStep, YOUTUBE_LINK } from "./support/brief.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getCard, getTextbox, getVisibleText } from "./support/locators.js";
import { signIn } from "./support/session.js";

const saveWithExpiredSession = async (page, server) => {
    await fillBrief(page, { title: "Unsent single" });
    await server.db("sessions").delete();
    await getButton(page, "Save").click();
};

test("after a 401 and sign-in, the draft returns at the same step", async ({
    openApp,
    server,
    artist,
}) => {
    const page = await openApp(artist, "/campaigns/new");
    await saveWithExpiredSession(page, server);

    await signIn(page, artist.user.email);

    await expect(getTextbox(page, "Title")).toHaveValue("Unsent single");
    await expect(getVisibleText(page, "We restored your unsaved changes.")).toBeVisible();
});

test("another account on the device sees no draft", async ({ openApp, server, artist }) => {
    const otherArtist = await createArtist(server);
    const page = await openApp(artist, "/campaigns/new");
    await saveWithExpiredSession(page, server);

    await signIn(page, otherArtist.user.email);
    await getButton(page, "Create").click();

    await expect(getTextbox(page, "Content link")).toHaveValue("");
});

test("a draft outlives a saved copy and edit, until Start over", async ({ openApp, artist }) => {
    const { id } = await createCampaign(artist);
    const page = await openApp(artist, "/campaigns/new");
    await getTextbox(page, "Content link").fill(YOUTUBE_LINK);

    for (const path of [`/campaigns/new?from=${id}&mode=again`, `/campaigns/${id}/edit`]) {
        await page.goto(path);
        await skipToDetailsStep(page);
        await getButton(page, "Save").click();
        await expect(getCard(page, "Brief")).toBeVisible();
    }
    await page.goto("/campaigns/new");
    await expect(getTextbox(page, "Content link")).toHaveValue(YOUTUBE_LINK);

    await getButton(page, "Start over").click();
    await expectAccessible(page);
    await getButton(page, "Discard").click();
    await expect(getTextbox(page, "Content link")).toHaveValue("");
});

test("a lost save, retried after a restart and a change, leaves one up-to-date campaign", async ({
    openApp,
    artist,
}) => {
    const page = await openApp(artist, "/campaigns/new", { serviceWorkers: "block" });
    await fillBrief(page, { title: "First title" });
    const dropResponse = async (route) => {
        await route.fetch();
        await route.abort();
    };
    await page.route("**/api/campaigns", dropResponse, { times: 1 });
    await getButton(page, "Save").click();
    await expect(page.getByRole("alert")).toContainText("We couldn't reach the server.");
    const [{ id }] = await readData(artist.get("/campaigns"));

    await page.reload();
    await getTextbox(page, "Title").fill("Second title");
    await getButton(page, "Save").click();

    await expect(getCard(page, "Brief")).toBeVisible();
    expect(await readData(artist.get("/campaigns"))).toMatchObject([{ id, title: "Second title" }]);
});
