import fc from "fast-check";
import { expect, test } from "vitest";
import { formatCents, formatCentsAsDecimal, parseDollars } from "../money.js";

test("formatCents groups thousands and keeps the cents", () => {
    expect(formatCents(115_000)).toBe("$1,150.00");
});

test.each([
    ["200", 20_000],
    [" $1,150.5 ", 115_050],
    ["1,150", 115_000],
    ["12,50", 1_250],
    ["1.150,50", 115_050],
    ["1 150 USD", 115_000],
])("parseDollars reads %j as %i cents", (text, expectedCents) => {
    expect(parseDollars(text)).toBe(expectedCents);
});

test.each(["", "-5", "1.234", "1e3", "12,3456", "ten"])("parseDollars refuses %j", (text) => {
    expect(parseDollars(text)).toBeNull();
});

test.each([formatCents, formatCentsAsDecimal])("parseDollars inverts %o", (formatAmount) => {
    const property = fc.property(fc.nat(99_999_999), (cents) => {
        expect(parseDollars(formatAmount(cents))).toBe(cents);
    });
    fc.assert(property, { seed: 1 });
});
