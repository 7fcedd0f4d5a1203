import fc from "fast-check";
import { expect, test } from "vitest";
import { createReference, findReferences } from "../references.js";

test.each([
    "CB-7K3M9",
    "Glass Tide | cb-7k3m9 | Views",
    "2026_CB-7K3M9_views",
    "2026_cb_7k3m9_views",
    "[CB–7K3M9] copy of CB-7K3M9",
])("finds one reference in %s", (name) => {
    expect(findReferences(name)).toEqual(["CB-7K3M9"]);
});

test.each(["ACB-7K3M9", "CB-7K3M92", "CB-7K3M", "CB-VIDEO"])("finds no reference in %s", (name) => {
    expect(findReferences(name)).toEqual([]);
});

test("finds each of two references", () => {
    expect(findReferences("CB-7K3M9 + CB-22222")).toEqual(["CB-7K3M9", "CB-22222"]);
});

test("finds any reference that createReference makes", () => {
    const property = fc.property(fc.infiniteStream(fc.nat()), (numbers) => {
        const reference = createReference((limit) => numbers.next().value % limit);

        expect(findReferences(`launch_${reference.toLowerCase()}_us`)).toEqual([reference]);
    });
    fc.assert(property, { seed: 1 });
});
