import { describe, expect, test } from "vitest";
import { calculatePrice } from "../pricing.js";
import { businessDetailsSchema, packageFormSchema, packageSchema } from "../schemas/agency.js";

const PACKAGE = {
    destination: "tiktok",
    name: "Premiere",
    ad_budget_cents: 125_050,
    min_days: 5,
    max_days: 20,
};

const BUSINESS = { name: "Northlight", unspent_budget_policy: "We refund it." };

const LARGEST_BUDGET_CENTS = 86_956_521;

const findInvalidField = (schema, input) => schema.safeParse(input).error?.issues[0].path[0];

describe("a package", () => {
    test("may total exactly the processor's limit", () => {
        const adPackage = packageSchema.parse({
            ...PACKAGE,
            ad_budget_cents: LARGEST_BUDGET_CENTS,
        });

        expect(calculatePrice(adPackage.ad_budget_cents).total_cents).toBe(99_999_999);
    });

    test.for([
        ["ad_budget_cents", LARGEST_BUDGET_CENTS + 1],
        ["ad_budget_cents", 0],
        ["min_days", 0],
        ["max_days", PACKAGE.min_days - 1],
        ["max_days", 366],
    ])("is invalid with %s of %i", ([field, value]) => {
        expect(findInvalidField(packageSchema, { ...PACKAGE, [field]: value })).toBe(field);
    });

    test("typed into the form becomes the API's body", () => {
        const input = { ...PACKAGE, ad_budget_cents: "1,250.50", min_days: "5", max_days: "20" };

        expect(packageFormSchema.parse(input)).toEqual(PACKAGE);
    });
});

describe("the support address", () => {
    test.for([undefined, " "])("is empty for %j", (support_email) => {
        expect(businessDetailsSchema.parse({ ...BUSINESS, support_email }).support_email).toBe("");
    });

    test("must be an email address", () => {
        const input = { ...BUSINESS, support_email: "help" };

        expect(findInvalidField(businessDetailsSchema, input)).toBe("support_email");
    });
});
