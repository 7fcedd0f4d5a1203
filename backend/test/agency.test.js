import { describe, expect } from "vitest";
import {
    buildBrief,
    collectMail,
    createCampaign,
    createCampaignInStatus,
    fetchCampaign,
    payForCampaign,
    readData,
} from "./support/factories.js";
import { test } from "./support/fixtures.js";
import { sendMessage } from "./support/messages.js";

const PACKAGE_PATH = "/admin/packages/youtube-200";

const PACKAGE = {
    destination: "youtube",
    name: "Premiere",
    ad_budget_cents: 30_000,
    min_days: 5,
    max_days: 20,
};

const BUSINESS = {
    name: "Northlight Promotion",
    address: "12 Harbour Street\nBristol",
    tax_id: "GB123456789",
    support_email: "help@example.com",
    unspent_budget_policy: "We refund unspent budget within ten days.",
};

const listPackageIds = async (client, path = "/packages") =>
    (await readData(client.get(path))).map(({ id }) => id);

describe("packages", () => {
    test("an artist can book a new package", async ({ admin, artist }) => {
        const { id } = await readData(admin.post("/admin/packages", PACKAGE));

        expect(await createCampaign(artist, { package_id: id })).toMatchObject({
            package_name: "Premiere",
            total_cents: 34_500,
        });
    });

    test("staff who are not admins cannot create one", async ({ staff }) => {
        expect((await staff.post("/admin/packages", PACKAGE)).status).toBe(403);
    });

    test("a retired package is listed for admins only", async ({ admin, guest }) => {
        await readData(admin.post(`${PACKAGE_PATH}/retire`));

        expect(await listPackageIds(guest)).not.toContain("youtube-200");
        expect(await listPackageIds(admin, "/admin/packages?destination=youtube")).toEqual([
            "youtube-50",
            "youtube-200",
            "youtube-500",
            "youtube-1000",
        ]);
    });

    test("a restored package is offered again", async ({ admin, guest }) => {
        await readData(admin.post(`${PACKAGE_PATH}/retire`));

        await readData(admin.post(`${PACKAGE_PATH}/restore`));

        expect(await listPackageIds(guest)).toContain("youtube-200");
    });

    test("the destination of a package cannot change", async ({ admin }) => {
        const response = await admin.put(PACKAGE_PATH, { ...PACKAGE, destination: "tiktok" });

        expect(response.status).toBe(422);
        expect(response.body.errors).toHaveProperty("destination");
    });

    test("saving a brief again applies the package's new price", async ({ admin, artist }) => {
        const campaign = await createCampaign(artist);
        await readData(admin.put(PACKAGE_PATH, PACKAGE));

        const revised = await readData(artist.put(`/campaigns/${campaign.id}`, buildBrief()));

        expect(revised.total_cents).toBe(34_500);
    });
});

describe.for([
    ["changing a package", (admin) => readData(admin.put(PACKAGE_PATH, PACKAGE))],
    ["retiring a package", (admin) => readData(admin.post(`${PACKAGE_PATH}/retire`))],
])("%s", ([, alterPackage]) => {
    test("leaves paid and unpaid campaigns unchanged", async ({ server, artist, admin }) => {
        const paidCampaign = await createCampaignInStatus({ server, artist }, "paid");
        const unpaidCampaign = await createCampaign(artist);

        await alterPackage(admin);

        expect(await fetchCampaign(artist, paidCampaign)).toEqual(paidCampaign);
        expect(await fetchCampaign(artist, unpaidCampaign)).toEqual(unpaidCampaign);
    });

    test("leaves Pay charging the saved total", async ({ server, artist, admin }) => {
        const campaign = await createCampaign(artist);

        await alterPackage(admin);

        expect(await payForCampaign(server, artist, campaign)).toMatchObject({
            status: "succeeded",
            amount_cents: 23_000,
        });
    });
});

describe("business details", () => {
    test("an admin's edit is public", async ({ admin, guest }) => {
        await readData(admin.put("/admin/business", BUSINESS));

        expect(await readData(guest.get("/business"))).toEqual(BUSINESS);
    });

    test("staff who are not admins cannot edit them", async ({ staff }) => {
        expect((await staff.put("/admin/business", BUSINESS)).status).toBe(403);
    });

    test("mail carries the edited details", async ({ server, admin, artist }) => {
        await readData(admin.put("/admin/business", BUSINESS));
        await sendMessage(admin, await createCampaign(artist));

        const [mail] = await collectMail(server, artist.user.email);

        expect(mail.from.value[0].name).toBe(BUSINESS.name);
        expect(mail.replyTo.text).toBe(BUSINESS.support_email);
        expect(mail.text).toContain(BUSINESS.address);
    });
});
