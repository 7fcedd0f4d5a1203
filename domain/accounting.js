import { endOfMonth } from "date-fns/endOfMonth";
import { endOfQuarter } from "date-fns/endOfQuarter";
import { endOfYear } from "date-fns/endOfYear";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfQuarter } from "date-fns/startOfQuarter";
import { startOfYear } from "date-fns/startOfYear";
import { subMonths } from "date-fns/subMonths";
import { formatIsoDate } from "./dates.js";

export const ENTRY_KIND_LABELS = {
    payment: "Payment",
    refund: "Refund",
    refund_reversal: "Failed refund",
    chargeback: "Chargeback",
    chargeback_reversal: "Chargeback reversed",
};

/** The signed amounts of an entry, and of a period's totals. The first four add up to the net. */
export const AMOUNT_LABELS = {
    budget_cents: "Budgets",
    fee_cents: "Fees",
    refund_cents: "Refunds",
    chargeback_cents: "Chargebacks",
    net_cents: "Net",
};

/** What staff must settle at the processor, by kind. */
export const PAYMENT_ALERTS = {
    open_dispute: {
        title: "Open dispute",
        instruction: "Answer it in Stripe before the bank's deadline.",
    },
    failed_refund: {
        title: "Failed refund",
        instruction: "The money didn't reach the card. Arrange it again with the artist.",
    },
    wrong_amount: {
        title: "Unexpected charge",
        instruction: "The amount doesn't match the campaign's total. Refund it in Stripe.",
    },
    closed_attempt: {
        title: "Unexpected charge",
        instruction: "The card was charged after the attempt was closed. Refund it in Stripe.",
    },
};

const PERIOD_PRESETS = [
    { label: "This month", monthsAgo: 0, getStart: startOfMonth, getEnd: endOfMonth },
    { label: "Last month", monthsAgo: 1, getStart: startOfMonth, getEnd: endOfMonth },
    { label: "Last quarter", monthsAgo: 3, getStart: startOfQuarter, getEnd: endOfQuarter },
    { label: "This year", monthsAgo: 0, getStart: startOfYear, getEnd: endOfYear },
    { label: "Last year", monthsAgo: 12, getStart: startOfYear, getEnd: endOfYear },
];

/** Returns each preset as `{ label, period_start, period_end }`, in local calendar dates. */
export const listPeriodPresets = (now = Date.now()) =>
    PERIOD_PRESETS.map(({ label, monthsAgo, getStart, getEnd }) => {
        const date = subMonths(now, monthsAgo);
        return {
            label,
            period_start: formatIsoDate(getStart(date)),
            period_end: formatIsoDate(getEnd(date)),
        };
    });

export const getExportFileName = ({ period_start, period_end }) =>
    `payments-${period_start}-to-${period_end}.csv`;
