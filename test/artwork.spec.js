import { createPng, listArtworkIds, uploadArtwork } from "../backend/test/support/artwork.js";
import { createCampaign, fetchCampaign, readData } from "../backend/test/support/factories.js";
import { expectAccessible } from "./support/accessibility.js";
import { fillBrief, pickArtwork, skipToDetailsStep } from "./support/brief.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getCard, getTextbox } from "./support/locators.js";

const getThumbnails = (scope) => scope.getByRole("button", { name: /^View image/ });

test("a failed upload can be retried, and loses nothing else", async ({ openApp, artist }) => {
    const page = await openApp(artist, "/campaigns/new", { serviceWorkers: "block" });
    await fillBrief(page);
    await pickArtwork(page, await createPng(1));
    await expect(getThumbnails(page)).toHaveCount(1);
    await page.route("**/api/artwork", (route) => route.abort(), { times: 1 });

    await pickArtwork(page, await createPng(2));
    await expect(page.getByRole("alert")).toContainText("We couldn't reach the server.");
    await expectAccessible(page);
    await getButton(page, "Retry").click();
    await getButton(page, "Save").click();

    await expect(getThumbnails(getCard(page, "Creative material"))).toHaveCount(2);
});

test("another platform needs only its link, and keeps the budget and artwork", async ({
    openApp,
    artist,
}) => {
    const original = await createCampaign(artist, { release_name: "Glass Tide" });
    const image = await uploadArtwork(artist, original);
    const page = await openApp(artist, `/campaigns/${original.id}`);

    await page.getByRole("button", { name: /^Promote on another platform/ }).click();
    await getTextbox(page, "Content link").fill("spotify:track:1Ab2");
    await skipToDetailsStep(page);
    await getButton(page, "Save").click();

    await expect(getCard(page, "Brief")).toContainText("open.spotify.com");
    const [copy] = await readData(artist.get("/campaigns"));
    expect(await fetchCampaign(artist, copy)).toMatchObject({
        package_id: "spotify-200",
        goal: "link_traffic",
        countries: original.countries,
        release_name: "Glass Tide",
    });
    expect(await listArtworkIds(artist, copy)).toEqual([image.id]);
});

test("staff read the creative material and download an image", async ({
    openApp,
    artist,
    staff,
}) => {
    const campaign = await createCampaign(artist, {
        clip_urls: ["https://example.com/clip"],
        ad_text: "Out on Friday.",
    });
    await uploadArtwork(artist, campaign);
    const page = await openApp(staff, `/staff/campaigns/${campaign.id}`);
    const card = getCard(page, "Creative material");
    await expect(card).toContainText(/example\.com\/clip.*Out on Friday\./);

    await getThumbnails(card).click();
    await expectAccessible(page);
    const downloadPromise = page.waitForEvent("download");
    await getButton(page, "Download").click();

    expect((await downloadPromise).suggestedFilename()).toBe(`${campaign.reference}-artwork-1.png`);
});
