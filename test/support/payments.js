/** Context options for a page that pays: the content security policy blocks the fake Stripe's port. */
export const FAKE_SHEET_OPTIONS = { bypassCSP: true };

export const openPaymentSheet = (page) => page.getByRole("button", { name: /^Pay \$/ }).click();

/** Presses Pay on Checkout, then the fake sheet's "success" or "decline" card. */
export const payWithTestCard = async (page, cardName) => {
    await openPaymentSheet(page);
    await page.getByRole("button", { name: `Test ${cardName} card` }).click();
};

/** Saves the brief form's last step, pays, and waits for Detail to show the campaign as paid. */
export const saveAndPay = async (page) => {
    await page.getByRole("button", { name: /^Save/ }).click();
    await page.getByRole("button", { name: /^Pay\b/ }).click();
    await page.getByRole("heading", { name: "Checkout" }).waitFor();
    await payWithTestCard(page, "success");
    await page.getByRole("group", { name: "Status" }).getByText("Paid").waitFor();
};
