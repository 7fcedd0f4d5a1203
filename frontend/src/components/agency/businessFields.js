import { MAX_POLICY_LENGTH } from "@cuebrief/domain/schemas/agency";

/** The TextField props of each business detail. `hint` says where the detail appears. */
export const BUSINESS_FIELDS = [
    {
        name: "name",
        label: "Business name",
        hint: "On receipts, mail, and the privacy and terms screens.",
    },
    {
        name: "address",
        label: "Address",
        hint: "On receipts, mail, and the privacy and terms screens.",
        multiline: true,
    },
    {
        name: "tax_id",
        label: "Tax ID",
        hint: "On receipts, and the privacy and terms screens.",
        autoCapitalize: "characters",
        autoCorrect: false,
    },
    {
        name: "support_email",
        label: "Support email",
        hint: "On receipts, mail, and the privacy and terms screens. Replies to our mail go here.",
        inputMode: "email",
        autoCapitalize: "none",
        autoCorrect: false,
    },
    {
        name: "unspent_budget_policy",
        label: "Policy on unspent budget",
        hint: "At checkout, before an artist pays, and in the terms.",
        characterLimit: MAX_POLICY_LENGTH,
        multiline: true,
    },
];
