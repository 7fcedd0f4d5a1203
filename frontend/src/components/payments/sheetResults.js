/** What a payment sheet reports to `onClose` when Stripe's form cannot be shown. */
export const LOAD_FAILURE = {
    outcome: "failed",
    message: "The secure card form didn't load. Check your connection and try again.",
};
