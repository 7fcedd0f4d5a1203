import { formatSpend } from "@cuebrief/domain/imports";
import { formatCount } from "@cuebrief/domain/numbers";
import { groupItems } from "../../grouping.js";
import { exceedsBeyondRounding, getMagnitude, sumRowFigures } from "./figureSums.js";
import { isTotalLabel } from "./totalRows.js";

const MAX_LISTED_ROWS = 5;

const describeRows = (rows) => {
    if (rows.length > MAX_LISTED_ROWS) return formatCount(rows.length, "row");
    return `${rows.length === 1 ? "Row" : "Rows"} ${rows.map((row) => row.number).join(", ")}`;
};

const describeOmittedRows = (rows, reason) =>
    rows.length > 0 && { subject: describeRows(rows), reason };

const describeUnlistedSpend = ({ totalRows, sums, currency }) => {
    const [largest] = totalRows.toSorted((a, b) => b.figures.spend - a.figures.spend);
    if (!exceedsBeyondRounding(largest?.figures.spend, sums.spend)) return null;
    const amount = formatSpend(largest.figures.spend - sums.spend, currency);
    return {
        subject: `${amount} of spend`,
        reason: `The total in row ${largest.number} includes it, but no row of the file lists it.`,
    };
};

/** Lists what the import does not use, as `{ subject, reason }`. */
export const listOmissions = (table) => {
    const { header, totalRows, noteRows, inactiveRows, reach, otherSheetCount } = table;
    return [
        describeOmittedRows(totalRows, "Totals of other rows, which would count twice."),
        describeUnlistedSpend(table),
        describeOmittedRows(inactiveRows, "No spend and no results."),
        describeOmittedRows(noteRows, "Text with no figures."),
        header.columns.reach &&
            reach === null && {
                subject: "Total reach",
                reason: "One person can be in several rows, so reach can't be added up.",
            },
        ...header.allClicksColumns.map(({ name }) => ({
            subject: `The ${name} column`,
            reason: "It counts more than clicks on the link.",
        })),
        otherSheetCount > 0 && {
            subject: formatCount(otherSheetCount, "other sheet"),
            reason: "Only the first sheet with a report is read.",
        },
    ].filter(Boolean);
};

/** Lists the signs that the rows count some spend more than once. */
export const listFileWarnings = ({ header, totalRows, sums }) => {
    // Google repeats each kind of total for every day or device that the report is split by.
    const totalsByLabel = groupItems(totalRows, ({ cells }) => cells.find(isTotalLabel));
    const exceedsTotals =
        totalRows.length > 0 &&
        [...totalsByLabel.values()].every((rows) =>
            exceedsBeyondRounding(getMagnitude(sums), getMagnitude(sumRowFigures(rows))),
        );
    return [
        exceedsTotals &&
            `The rows add up to more than the total in row ${totalRows[0].number}. ` +
                "Check that it is a total, and that no row is repeated or is a subtotal.",
        header.overlappingColumns.length > 0 &&
            "This report lists assets, and each asset repeats the spend of the ads that showed it. " +
                "Import a campaign report instead.",
    ].filter(Boolean);
};
