import { isPastDate } from "./guidance.js";

const MAX_SUGGESTION_COUNT = 3;

export const BLANK_FORM_VALUES = {
    destination: null,
    content_url: "",
    goal: "views",
    package_id: "",
    // The budget to keep when the destination changes. It is never sent.
    ad_budget_cents: 0,
    duration_days: 7,
    countries: [],
    preferred_start_date: null,
    title: "",
    audience_notes: "",
    artist_name: "",
    release_name: "",
    artwork: [],
    clip_urls: [],
    ad_text: "",
};

/** Fills the form from `campaign` and its `images`. `mode` is "edit", "platform" or "again". */
export const buildFormValues = (campaign, images, mode) => {
    const artwork = images.map((image) => ({ ...image, added_after_payment: false }));
    const entries = Object.keys(BLANK_FORM_VALUES).map((name) => [name, campaign[name]]);
    const values = { ...Object.fromEntries(entries), artwork };
    if (mode === "edit") return values;
    if (isPastDate(values.preferred_start_date)) values.preferred_start_date = null;
    if (mode !== "platform") return values;
    return { ...values, destination: null, content_url: "", package_id: "" };
};

/** Returns the entries of `values` that differ from those of `baseline`. */
export const pickChangedFields = (values, baseline) =>
    Object.fromEntries(
        Object.entries(values).filter(
            ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseline[name]),
        ),
    );

export const findPackageById = (packages, packageId) => packages.find(({ id }) => id === packageId);

export const listDestinationPackages = (packages, destination) =>
    packages.filter((adPackage) => adPackage.destination === destination);

/** `dayCount` is null while its input is empty. */
export const clampDuration = (dayCount, { min_days, max_days }) =>
    Math.min(max_days, Math.max(min_days, dayCount ?? min_days));

/** Returns the fields that change when `adPackage` is chosen. */
export const selectPackage = (values, adPackage) => ({
    package_id: adPackage.id,
    ad_budget_cents: adPackage.ad_budget_cents,
    duration_days: clampDuration(values.duration_days, adPackage),
});

/** Returns the fields that change when `destination` is chosen, with the closest budget on it. */
export const selectDestination = (values, destination, packages) => {
    if (destination === values.destination) return {};
    const getDistance = ({ ad_budget_cents }) => Math.abs(ad_budget_cents - values.ad_budget_cents);
    const [closestPackage] = listDestinationPackages(packages, destination).sort(
        (a, b) => getDistance(a) - getDistance(b),
    );
    return {
        destination,
        package_id: "",
        ...(closestPackage && selectPackage(values, closestPackage)),
    };
};

/** Returns the first distinct `usedNames` that contain `text`, other than `text` itself. */
export const suggestNames = (usedNames, text) => {
    const query = text.trim();
    return [...new Set(usedNames)]
        .filter((name) => name !== query && name.toLowerCase().includes(query.toLowerCase()))
        .slice(0, MAX_SUGGESTION_COUNT);
};
