import { countDownloadedBytes } from "./support/downloadSize.js";
import { expect, test } from "./support/fixtures.js";

const fetchBundle = async (server) => {
    const html = await (await fetch(server.url)).text();
    const [, bundlePath] = /src="([^"]+\/index-[^"]+\.js)"/.exec(html);
    const response = await fetch(server.url + bundlePath);
    await response.arrayBuffer();
    return response;
};

test("the content policy allows scripts only from the app and Stripe", async ({ server }) => {
    const { headers } = await fetch(`${server.url}/campaigns/new`, { method: "HEAD" });

    expect(headers.get("Content-Security-Policy")).toContain(
        "script-src 'self' https://js.stripe.com https://*.js.stripe.com;",
    );
});

test("the bundle is compressed and cached for good", async ({ server }) => {
    const { headers } = await fetchBundle(server);

    expect(headers.get("Content-Encoding")).toMatch(/^(br|gzip)$/);
    expect(headers.get("Cache-Control")).toContain("immutable");
});

test("a missing file answers 404, not the page", async ({ server }) => {
    const { status } = await fetch(`${server.url}/_expo/missing.js`, { method: "HEAD" });

    expect(status).toBe(404);
});

test("the first load is under 1 MB compressed, fonts included", async ({ page, server }) => {
    await page.goto(server.url);
    await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();

    expect(await countDownloadedBytes(page)).toBeLessThan(1_000_000);
});
