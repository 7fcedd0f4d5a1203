import { CURRENCY } from "@cuebrief/domain/money";

export const needsConversion = ({ currency, sums }) => currency !== CURRENCY && sums.spend > 0;

/** Returns the whole file's spend in US cents. Null if it has none, or awaits a rate. */
export const convertFileSpend = (adExport, { spend_cents, rate }) => {
    const { spend } = adExport.sums;
    if (spend === undefined) return null;
    if (!needsConversion(adExport)) return Math.round(spend * 100);
    return rate ? Math.round(spend * rate * 100) : spend_cents || null;
};

/**
 * Gives each of `items` a `spendCents` in proportion to its `figures.spend`. Rounding the running
 * total, not each share, makes the shares add up to `totalCents` exactly.
 */
export const allocateCents = (totalCents, items) => {
    if (totalCents === null) return items;
    const totalSpend = items.reduce((sum, { figures }) => sum + figures.spend, 0);
    let runningSpend = 0;
    let allocatedCents = 0;
    return items.map((item) => {
        runningSpend += item.figures.spend;
        const runningCents = totalSpend && Math.round((runningSpend / totalSpend) * totalCents);
        const spendCents = runningCents - allocatedCents;
        allocatedCents = runningCents;
        return { ...item, spendCents };
    });
};
