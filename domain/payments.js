export const PAYMENT_STATUS_LABELS = {
    pending: "Pending",
    succeeded: "Succeeded",
    failed: "Failed",
    refunded: "Refunded",
};

export const CHARGED_STATUSES = ["succeeded", "refunded"];

export const isCharged = (payment) => CHARGED_STATUSES.includes(payment.status);
