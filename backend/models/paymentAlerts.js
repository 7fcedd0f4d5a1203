import { selectPage } from "./paging.js";

// An alert has no state of its own: it ends when the processor reports that its cause is settled.
const ALERTS = `(
    select id, 'open_dispute' as kind, payment_id, amount_cents, null as currency, created_at
    from disputes where status = 'open'
    union all
    select payment_id::text, reason, payment_id, amount_cents - returned_cents, currency, created_at
    from unexpected_charges where returned_cents < amount_cents
) as alerts`;

const OLDEST_FIRST = {
    direction: "asc",
    columns: { "alerts.created_at": "timestamptz", "alerts.id": "text" },
};

export const listPaymentAlerts = (db, page) => {
    const query = db
        .fromRaw(ALERTS)
        .join("payments", "payments.id", "alerts.payment_id")
        .join("campaigns", "campaigns.id", "payments.campaign_id")
        .select(
            "alerts.id",
            "alerts.kind",
            "alerts.amount_cents",
            "alerts.created_at",
            db.raw("coalesce(alerts.currency, payments.currency) as currency"),
            "payments.campaign_id",
            "campaigns.reference as campaign_reference",
        );
    return selectPage(query, OLDEST_FIRST, page);
};
