import { COUNTRY_CODES } from "@cuebrief/domain/countries";
import { buildScreenPath, SCREEN_PATHS } from "@cuebrief/domain/screenPaths";
import {
    createArtist,
    createCampaign,
    createCampaignInStatus,
} from "../backend/test/support/factories.js";
import { sendMessage } from "../backend/test/support/messages.js";
import { requestChange } from "../backend/test/support/queue.js";
import {
    createDraftReport,
    insertImportedReport,
    requestPublish,
} from "../backend/test/support/reports.js";
import { expectAccessible } from "./support/accessibility.js";
import { expect, test } from "./support/fixtures.js";

const LONG_TEXT =
    "Wolfgang Amadeus Phoenix Anniversary Remaster (Deluxe) Donaudampfschifffahrtsmix";
const LONG_BRIEF = {
    title: LONG_TEXT,
    artist_name: LONG_TEXT,
    release_name: LONG_TEXT,
    countries: COUNTRY_CODES.slice(0, 30),
};

const SCREENS_BY_ROLE = {
    guest: ["SignIn", "SignUp", "PasswordReset", "AcceptInvitation", "Privacy", "Terms"],
    artist: [
        ...["Campaigns", "NewCampaign", "CampaignDetail", "EditCampaign", "Checkout"],
        ...["Conversation", "ReportView", "Overview", "Inbox", "Billing", "Account"],
    ],
    admin: [
        ...["Queue", "StaffCampaign", "NewReport", "ReportDrafts", "EditReport", "ReportImport"],
        ...["StaffPayments", "SavedReplies", "DeletionRequests", "Team", "Packages"],
        "BusinessDetails",
    ],
};

/** Returns the `:id` for each screen that has one. */
const createLongRecords = async ({ server, artist, staff }) => {
    const unpaid = await createCampaign(artist, LONG_BRIEF);
    const active = await createCampaignInStatus({ server, artist, staff }, "active", LONG_BRIEF);
    const report = await insertImportedReport(server, active, { title: LONG_TEXT });
    await requestPublish(staff, report);
    await createDraftReport(staff, active, { title: LONG_TEXT });
    await sendMessage(artist, active, LONG_TEXT.replaceAll(" ", ""));
    await requestChange(artist, active);
    return {
        default: active.id,
        EditCampaign: unpaid.id,
        Checkout: unpaid.id,
        ReportView: report.id,
        EditReport: report.id,
    };
};

/** Runs in the page. Lists the text that extends past the window, other than in scrolling chips. */
const listOverflowingText = () =>
    [...document.querySelectorAll("[dir=auto]:not([role=radiogroup] *)")]
        .filter((element) => element.getBoundingClientRect().right > window.innerWidth + 1)
        .map((element) => element.textContent);

test("every screen with a deep link is listed here", () => {
    expect(Object.values(SCREENS_BY_ROLE).flat().sort()).toEqual(Object.keys(SCREEN_PATHS).sort());
});

for (const width of [320, 1_280]) {
    for (const [role, screenNames] of Object.entries(SCREENS_BY_ROLE)) {
        test(`each ${role} screen opens by its link, fits ${width} px and passes axe`, async ({
            openApp,
            server,
            guest,
            admin,
        }) => {
            const artist = await createArtist(server, {
                display_name: LONG_TEXT,
                deletion_requested_at: new Date(),
            });
            const ids = await createLongRecords({ server, artist, staff: admin });
            const page = await openApp({ guest, artist, admin }[role], "/terms", {
                viewport: { width, height: 800 },
            });

            for (const screenName of screenNames) {
                await test.step(screenName, async () => {
                    const path = buildScreenPath(screenName, ids[screenName] ?? ids.default);
                    await page.goto(path, { waitUntil: "networkidle" });
                    await expect(page.getByRole("heading", { level: 1 })).not.toHaveText(
                        "Cuebrief",
                    );
                    await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
                    await expect(page).toHaveURL(path);
                    expect(await page.evaluate(listOverflowingText)).toEqual([]);
                    await expectAccessible(page);
                });
            }
        });
    }
}
