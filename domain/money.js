export const CURRENCY = "USD";

const dollarFormat = new Intl.NumberFormat("en-US", { style: "currency", currency: CURRENCY });

// A separator before three digits groups thousands; before one or two it starts the cents.
// "1.234" matches neither pattern, because it could mean either.
const AMOUNT_PATTERNS = [
    /^(\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
    /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
];

export const formatCents = (cents) => dollarFormat.format(cents / 100);

/** Formats cents with no symbol or grouping, for inputs and CSV cells: 115000 is "1150.00". */
export const formatCentsAsDecimal = (cents) => (cents / 100).toFixed(2);

/** Parses a typed dollar amount to cents. Returns null if `text` is invalid or ambiguous. */
export const parseDollars = (text) => {
    const amount = text.replace(/[$\s]|USD/gi, "");
    const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amount)).find(Boolean);
    if (!match) return null;
    const [, dollars, cents = ""] = match;
    return Number(dollars.replace(/\D/g, "")) * 100 + Number(cents.padEnd(2, "0"));
};
