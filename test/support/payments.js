/** Context options for a page that pays: the content security policy blocks the fake Stripe's port. */
export const FAKE_SHEET_OPTIONS = { bypassCSP: true };

export const openPaymentSheet = (page) => page.getByRole("button", { name: /^Pay \$/ }).click();

/** Presses Pay on Checkout, then the fake sheet's "success" or "decline" card. */
export const payWithTestCard = async (page, cardName) => {
    await openPaymentSheet(page);
    await page.getByRole("button", { name: `Test ${cardName} card` }).click();
};
