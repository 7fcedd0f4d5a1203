import { launchChromium } from "../../dev/chromium.js";
import { exportDevWebApp } from "../../dev/expo.js";

export default async function buildWebApp() {
    // Fails before the slow build if there is no browser.
    const browser = await launchChromium();
    await browser.close();
    await exportDevWebApp();
}
