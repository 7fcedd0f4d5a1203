import { countries } from "countries-list";

export const COUNTRY_CODES = Object.keys(countries);

export const getCountryName = (code) => countries[code].name;

// localeCompare builds a collator on each call in Hermes, which is slow.
const nameCollator = new Intl.Collator("en");

const normalizeName = (name) =>
    name
        .normalize("NFD")
        .replace(/[^a-z]/gi, "")
        .toLowerCase();

// Lower is better: an exact code or alias ("UK"), then a prefix, then a substring. -1 is no match.
const rankCountry = (code, query) => {
    const names = [getCountryName(code), ...(countries[code].alias ?? [])].map(normalizeName);
    return [
        code.toLowerCase() === query || names.includes(query),
        names[0].startsWith(query),
        names.some((name) => name.includes(query)),
    ].indexOf(true);
};

/** Returns the codes of the countries that match `text`, best match first, then by name. */
export const searchCountries = (text) => {
    const query = normalizeName(text);
    return COUNTRY_CODES.map((code) => ({
        code,
        name: getCountryName(code),
        rank: rankCountry(code, query),
    }))
        .filter(({ rank }) => rank >= 0)
        .sort((a, b) => a.rank - b.rank || nameCollator.compare(a.name, b.name))
        .map(({ code }) => code);
};
