import { STATUS_LABELS } from "@cuebrief/domain/statuses";

export const DESTINATION_APPEARANCES = {
    youtube: { icon: "youtube", tone: "danger" },
    instagram: { icon: "instagram", tone: "accent" },
    facebook: { icon: "facebook", tone: "primary" },
    // The icon font has no TikTok glyph.
    tiktok: { icon: "music-note", tone: "neutral" },
    spotify: { icon: "spotify", tone: "success" },
};

const STATUS_APPEARANCES = {
    awaiting_payment: { icon: "credit-card-clock-outline", tone: "warning" },
    paid: { icon: "credit-card-check-outline", tone: "primary" },
    in_review: { icon: "text-box-search-outline", tone: "info" },
    active: { icon: "broadcast", tone: "success" },
    completed: { icon: "flag-checkered", tone: "neutral" },
    cancelled: { icon: "cancel", tone: "neutral" },
    rejected: { icon: "close-circle-outline", tone: "danger" },
};

/** Returns `{ icon, tone, label }`. A stop before launch uses `rejected`, but is no rejection. */
export const getStatusAppearance = ({ status, stopped_by_request }) =>
    status === "rejected" && stopped_by_request
        ? { icon: "stop-circle-outline", tone: "neutral", label: "Stopped" }
        : { ...STATUS_APPEARANCES[status], label: STATUS_LABELS[status] };
