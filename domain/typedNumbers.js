const EXPONENTS_BY_SUFFIX = { k: 3, m: 6 };

// Each captures the integer part and the decimals. US notation comes first, so "1,234" is 1234.
const NUMBER_PATTERNS = [
    /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/,
    /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
];

/**
 * Parses "12,400", "12 400", "12.4k", "1.234.567" or "3,5". Returns null for anything else.
 * With `isCount`, the dot in "12.000" groups thousands.
 */
export const parseTypedNumber = (text, { isCount = false } = {}) => {
    const parts = /^([+-]?)([\d.,]+)([km]?)$/.exec(text.replace(/\s/g, "").toLowerCase());
    if (!parts) return null;
    const [, sign, digits, suffix] = parts;
    const matches = NUMBER_PATTERNS.map((pattern) => pattern.exec(digits)).filter(Boolean);
    if (matches.length === 0) return null;
    const integerMatch = isCount && !suffix && matches.find(([, , decimals]) => !decimals);
    const [, integerPart, decimals = "0"] = integerMatch || matches[0];
    // Scientific notation is exact where multiplying is not: 1.005 * 1000 is 1004.999….
    const exponent = EXPONENTS_BY_SUFFIX[suffix] ?? 0;
    return Number(`${sign}${integerPart.replace(/\D/g, "")}.${decimals}e${exponent}`);
};
