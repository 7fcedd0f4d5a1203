export const PAYMENT_STATUS_LABELS = {
    pending: "Pending",
    succeeded: "Succeeded",
    failed: "Failed",
    refunded: "Refunded",
};

const CHARGED_STATUSES = ["succeeded", "refunded"];

export const isCharged = (payment) => CHARGED_STATUSES.includes(payment.status);

/** True once a payment can never succeed. A declined payment stays open, and still can. */
export const isClosedUnpaid = (payment) => payment.status === "failed" && !payment.is_open;

export const ALREADY_CHARGED_MESSAGE =
    "Your payment went through. This campaign will show as paid shortly.";

export const formatReceiptNumber = (number) => `R-${String(number).padStart(6, "0")}`;

export const getReceiptFileName = (number) => `receipt-${formatReceiptNumber(number)}.pdf`;

// An adjustment is a refund (pending, succeeded, failed) or a dispute (open, won, lost).
export const ADJUSTMENT_STATUSES = {
    pending: { label: "Refund on its way", isReturned: true },
    succeeded: { label: "Refund", isReturned: true },
    failed: { label: "Failed refund", isReturned: false },
    open: { label: "Open dispute", isReturned: false },
    won: { label: "Dispute closed, payment stands", isReturned: false },
    lost: { label: "Returned by the bank", isReturned: true },
};

/** Returns the amount that `adjustment` sends back to the card. */
export const getReturnedCents = ({ status, amount_cents }) =>
    ADJUSTMENT_STATUSES[status].isReturned ? amount_cents : 0;

export const sumReturnedCents = (adjustments) =>
    adjustments.reduce((total, adjustment) => total + getReturnedCents(adjustment), 0);

/** Returns a payment's refunds and disputes, oldest first. */
export const listAdjustments = ({ refunds, disputes }) =>
    [...refunds, ...disputes].sort((a, b) => Date.parse(a.created_at) - Date.parse(b.created_at));
