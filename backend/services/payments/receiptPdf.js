import { getCountryName } from "@cuebrief/domain/countries";
import { formatDate, getUtcDate } from "@cuebrief/domain/dates";
import { DESTINATIONS } from "@cuebrief/domain/destinations";
import { formatCents } from "@cuebrief/domain/money";
import {
    ADJUSTMENT_STATUSES,
    formatReceiptNumber,
    getReceiptFileName,
    getReturnedCents,
    listAdjustments,
    sumReturnedCents,
} from "@cuebrief/domain/payments";
import { findReceipt } from "../../models/receipts.js";
import { addColumns, addHeading, addParagraph, addTable } from "../pdf/blocks.js";
import { renderPdf } from "../pdf/document.js";

const formatUtcDate = (timestamp) => formatDate(getUtcDate(timestamp));

const describeParty = ({ name, address, country, tax_id, support_email }) =>
    [
        name,
        address,
        country && getCountryName(country),
        tax_id && `Tax ID: ${tax_id}`,
        support_email,
    ]
        .filter(Boolean)
        .join("\n");

const addPurchase = (doc, item) => {
    addHeading(doc, item.title);
    addTable(doc, [
        {
            label: "Advertising budget",
            hint: `Destination: ${DESTINATIONS[item.destination].label}`,
            value: formatCents(item.ad_budget_cents),
        },
        { label: "Management fee", value: formatCents(item.fee_cents) },
        { label: "Total paid", value: formatCents(item.total_cents), isTotal: true },
    ]);
};

const addRefunds = (doc, payment) => {
    const adjustments = listAdjustments(payment).filter(getReturnedCents);
    if (adjustments.length === 0) return;

    const netCents = payment.amount_cents - sumReturnedCents(adjustments);
    addHeading(doc, "Refunds");
    addTable(doc, [
        ...adjustments.map(({ status, amount_cents, created_at }) => ({
            label: ADJUSTMENT_STATUSES[status].label,
            hint: formatUtcDate(created_at),
            value: formatCents(-amount_cents),
        })),
        { label: "Paid after refunds", value: formatCents(netCents), isTotal: true },
    ]);
};

/** `payment` is a charged result of findPaymentDetails. Returns `{ fileName, content }`. */
export const renderReceipt = async (db, payment) => {
    const { number, seller, buyer, item } = await findReceipt(db, payment.id);
    const title = `Receipt ${formatReceiptNumber(number)}`;
    const content = await renderPdf({ issuer: seller.name, title, footer: title }, (doc) => {
        addColumns(doc, [
            { label: "Date paid", text: formatUtcDate(payment.succeeded_at) },
            { label: "Campaign reference", text: item.reference },
        ]);
        addColumns(doc, [
            { label: "From", text: describeParty(seller) },
            { label: "Billed to", text: describeParty(buyer) },
        ]);
        addPurchase(doc, item);
        addRefunds(doc, payment);
        addParagraph(
            doc,
            `A one-time card payment, with no subscription. Amounts are in ${payment.currency} and dates in UTC.`,
            "caption",
        );
    });
    return { fileName: getReceiptFileName(number), content };
};
