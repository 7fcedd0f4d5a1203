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
