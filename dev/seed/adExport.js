import { addCalendarDays, formatIsoDate } from "@cuebrief/domain/dates";
import { DEFAULT_AD_PLATFORMS } from "@cuebrief/domain/figures";
import { stringify } from "csv-stringify/sync";

const HEADERS = {
    google: [
        "Campaign",
        "Day",
        "Country/Territory",
        "Currency code",
        "Cost",
        "Impr.",
        "Clicks",
        "Views",
    ],
    meta: [
        "Campaign name",
        "Day",
        "Country",
        "Currency",
        "Amount spent (USD)",
        "Impressions",
        "Link clicks",
        "ThruPlays",
    ],
};

// Each day's share of the daily budget, over a week.
const DAILY_PACING = [0.62, 0.88, 1.04, 0.97, 1.12, 1.08, 0.93];

/** Builds the CSV that the ad platform would export for run days `firstDay` to `lastDay`. */
export const buildAdExport = (campaign, firstDay, lastDay) => {
    const { reference, title, countries, ad_budget_cents, duration_days } = campaign;
    const dailyDollars = ad_budget_cents / 100 / duration_days;
    const totalWeight = (countries.length * (countries.length + 1)) / 2;
    const platform = DEFAULT_AD_PLATFORMS[campaign.destination];
    const baseImpressionsPerDollar = platform === "google" ? 120 : 78;
    const rows = [HEADERS[platform]];

    for (let day = firstDay; day <= lastDay; day++) {
        const date = addCalendarDays(formatIsoDate(campaign.started_at), day - 1);
        for (const [index, country] of countries.entries()) {
            const countryShare = (countries.length - index) / totalWeight;
            const dollars = dailyDollars * DAILY_PACING[(day - 1) % 7] * countryShare;
            const impressions = dollars * (baseImpressionsPerDollar + 3 * day + 14 * index);
            const counts = [1, 0.019, 0.31].map((rate) => Math.round(impressions * rate));
            rows.push([
                `${reference} ${title}`,
                date,
                country,
                "USD",
                dollars.toFixed(2),
                ...counts,
            ]);
        }
    }
    return stringify(rows);
};
