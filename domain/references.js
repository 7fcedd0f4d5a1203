// Omits 0, 1, I, L, O and U, which are misread when a reference is retyped.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_LENGTH = 5;

/** Returns a reference such as "CB-7K3M9". `getRandomIndex(n)` returns an integer below n. */
export const createReference = (getRandomIndex) => {
    const characters = Array.from(
        { length: CODE_LENGTH },
        () => ALPHABET[getRandomIndex(ALPHABET.length)],
    );
    return `CB-${characters.join("")}`;
};

// \b would not match next to an underscore. The hyphen may have become a dash or an underscore.
const REFERENCE_PATTERN = new RegExp(
    `(?<![A-Z0-9])CB[-_\\u2010-\\u2015]([${ALPHABET}]{${CODE_LENGTH}})(?![A-Z0-9])`,
    "g",
);

/** Returns the distinct references in `text`, such as an ad campaign's name, in any letter case. */
export const findReferences = (text) => {
    const matches = text.toUpperCase().matchAll(REFERENCE_PATTERN);
    return [...new Set(Array.from(matches, ([, code]) => `CB-${code}`))];
};
