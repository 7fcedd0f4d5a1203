import { buildDailySeries, listBreakdownMeasures, rankRegions } from "@cuebrief/domain/breakdowns";
import { formatDate, formatPeriod, getUtcDate } from "@cuebrief/domain/dates";
import { DESTINATIONS, GOAL_LABELS } from "@cuebrief/domain/destinations";
import { getMeasureLabel } from "@cuebrief/domain/measures";
import {
    describeCorrection,
    describeReplacement,
    describeSource,
    formatRegionValue,
    listHighlights,
    listMetricRows,
    RESULTS_DISCLAIMER,
} from "@cuebrief/domain/reportText";
import { addColumns, addHeading, addParagraph, addTable } from "../pdf/blocks.js";
import { renderPdf } from "../pdf/document.js";
import { addDailyChart, addHighlights } from "./pdfGraphics.js";

const MAX_REGION_COUNT = 10;

const joinLines = (...lines) => lines.filter(Boolean).join("\n");

const addCorrection = (doc, report) => {
    if (!report.corrected_at) return;
    const text = describeCorrection({ ...report, corrected_at: getUtcDate(report.corrected_at) });
    addParagraph(doc, text, "strong");
};

const addCampaignDetails = (doc, { campaign, published_at }) => {
    const release = [campaign.artist_name, campaign.release_name].filter(Boolean).join(" · ");
    const goal = `Goal: ${GOAL_LABELS[campaign.goal].toLowerCase()}`;
    addColumns(doc, [
        { label: "Campaign", text: joinLines(campaign.title, release) },
        { label: "Destination", text: joinLines(DESTINATIONS[campaign.destination].label, goal) },
        {
            label: "Published",
            text: published_at ? formatDate(getUtcDate(published_at)) : "Not yet (draft)",
        },
    ]);
};

const addFigures = (doc, report) => {
    if (report.metrics.length === 0) return;
    addHeading(doc, "Figures");
    addTable(doc, listMetricRows(report));
};

const addDays = (doc, { by_day, campaign }) => {
    const [measure] = listBreakdownMeasures(by_day, campaign.goal);
    if (measure) addDailyChart(doc, buildDailySeries(by_day, measure), measure);
};

const addRegions = (doc, report) => {
    const [measure] = listBreakdownMeasures(report.by_region, report.campaign.goal);
    if (!measure) return;
    const regions = rankRegions(report, measure);
    addHeading(doc, `${getMeasureLabel(measure)} by location`);
    addTable(
        doc,
        regions.slice(0, MAX_REGION_COUNT).map((region) => ({
            label: region.name,
            value: formatRegionValue(region, measure),
        })),
    );
    if (regions.length > MAX_REGION_COUNT) {
        addParagraph(doc, `The top ${MAX_REGION_COUNT} of ${regions.length} locations.`, "caption");
    }
};

const addNotes = (doc, { notes }) => {
    if (!notes) return;
    addHeading(doc, "Notes from the team");
    addParagraph(doc, notes);
};

const addDisclosures = (doc, report, business) => {
    const contactLine = [business.name, business.address, business.support_email]
        .filter(Boolean)
        .join(" · ");
    addHeading(doc, "About this report");
    addParagraph(doc, describeSource(report), "caption");
    if (report.replaced_by) addParagraph(doc, describeReplacement(report.replaced_by), "caption");
    addParagraph(doc, RESULTS_DISCLAIMER, "caption");
    addParagraph(doc, `Prepared by ${contactLine.replaceAll("\n", ", ")}`, "caption");
};

export const renderReportPdf = (report, business) => {
    const header = {
        issuer: business.name,
        title: report.title,
        subtitle: formatPeriod(report.period_start, report.period_end),
        footer: `Campaign report · ${report.campaign.reference}`,
    };
    return renderPdf(header, (doc) => {
        addCorrection(doc, report);
        addCampaignDetails(doc, report);
        addHighlights(doc, listHighlights(report));
        addDays(doc, report);
        addFigures(doc, report);
        addRegions(doc, report);
        addNotes(doc, report);
        addDisclosures(doc, report, business);
    });
};
