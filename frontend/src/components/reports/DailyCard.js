import { buildDailySeries, findPeakDay } from "@cuebrief/domain/breakdowns";
import { formatDate, formatDay } from "@cuebrief/domain/dates";
import { formatMeasure, getMeasureLabel } from "@cuebrief/domain/measures";
import { formatCount } from "@cuebrief/domain/numbers";
import { useState } from "react";
import ThemedBarChart from "../charts/ThemedBarChart";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import DetailRow from "../layout/DetailRow";
import BreakdownCard from "./BreakdownCard";

const CHART_HEIGHT = 220;

const DailyChart = ({ series, measure }) => {
    const peakDay = findPeakDay(series);

    return (
        <>
            <ThemedBarChart
                description={`Bar chart: ${getMeasureLabel(measure)} over ${formatCount(series.length, "day")}`}
                height={CHART_HEIGHT}
                data={series}
                xKey="date"
                yKey="value"
                yTickCount={4}
                formatXLabel={formatDay}
                formatYLabel={(value) => formatMeasure(measure, value)}
            />
            <Caption>
                Highest: {formatMeasure(measure, peakDay.value)} on {formatDay(peakDay.date)}.
            </Caption>
        </>
    );
};

const DailyTable = ({ series, measure }) =>
    series.map(({ date, value }) => (
        <DetailRow
            key={date}
            label={formatDate(date)}
            value={value !== null && formatMeasure(measure, value)}
        />
    ));

const DailyCard = ({ report }) => {
    const [isTable, setIsTable] = useState(false);
    const Content = isTable ? DailyTable : DailyChart;

    return (
        <BreakdownCard
            dimension="day"
            rows={report.by_day}
            goal={report.campaign.goal}
            action={
                <ActionButton
                    mode="text"
                    compact
                    label={isTable ? "Show chart" : "Show table"}
                    onPress={() => setIsTable(!isTable)}
                />
            }
        >
            {(measure) => (
                <Content series={buildDailySeries(report.by_day, measure)} measure={measure} />
            )}
        </BreakdownCard>
    );
};

export default DailyCard;
