import { DESTINATIONS, GOAL_IDS, GOAL_LABELS } from "@cuebrief/domain/destinations";
import { FIGURES, RESULT_FIGURE_IDS } from "@cuebrief/domain/figures";
import { formatUnitCost } from "@cuebrief/domain/measures";
import { formatCents } from "@cuebrief/domain/money";
import { formatCount } from "@cuebrief/domain/numbers";
import { getCostLabel } from "@cuebrief/domain/reportText";
import { useState } from "react";
import { Text } from "react-native-paper";
import { DESTINATION_APPEARANCES } from "../../theme/appearances";
import ThemedBarChart from "../charts/ThemedBarChart";
import Caption from "../common/Caption";
import ChipGroup from "../common/ChipGroup";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";

const BAR_HEIGHT = 36;
const CHART_PADDING = 52;
// Leaves room for the value beside the longest bar.
const AXIS_PADDING_FACTOR = 1.4;

const buildRow = ({ goal, destination, spent_cents, result_count }) => ({
    destination,
    label: DESTINATIONS[destination].label,
    costCents: spent_cents / result_count,
    description: `${formatCount(result_count, FIGURES[RESULT_FIGURE_IDS[goal]].noun)} for ${formatCents(spent_cents)}`,
});

/** Compares destinations by cost per result, one goal at a time. */
const ResultCostCard = ({ resultCosts }) => {
    const [selectedGoal, setSelectedGoal] = useState();
    const listCosts = (goalId) => resultCosts.filter(({ goal }) => goal === goalId);
    const goals = GOAL_IDS.filter((goalId) => listCosts(goalId).length > 0);
    const goal = goals.includes(selectedGoal) ? selectedGoal : goals[0];
    if (!goal) return null;
    const title = getCostLabel(RESULT_FIGURE_IDS[goal]);
    const rows = listCosts(goal).map(buildRow);

    return (
        <SectionCard title={title}>
            {goals.length > 1 && (
                <ChipGroup
                    isScrollable
                    label="Goal"
                    options={goals.map((value) => ({ value, label: GOAL_LABELS[value] }))}
                    value={goal}
                    onChange={setSelectedGoal}
                />
            )}
            {rows.length > 1 && (
                <ThemedBarChart
                    description={`Bar chart: ${title} is lowest on ${rows[0].label}`}
                    orientation="horizontal"
                    height={CHART_PADDING + rows.length * BAR_HEIGHT}
                    data={rows}
                    xKey="label"
                    yKey="costCents"
                    yDomain={[0, rows.at(-1).costCents * AXIS_PADDING_FACTOR]}
                    showValuesOnTopOfBars
                    showXAxisLabels={false}
                    showHorizontalGridLines={false}
                    formatYLabel={formatUnitCost}
                />
            )}
            {rows.map(({ destination, label, description, costCents }) => (
                <ListRow
                    key={destination}
                    {...DESTINATION_APPEARANCES[destination]}
                    title={label}
                    description={description}
                    trailing={<Text variant="titleMedium">{formatUnitCost(costCents)}</Text>}
                />
            ))}
            <Caption>
                Ad spend only, from campaigns with this goal. Each platform counts results its own
                way, and past results don't guarantee future ones.
            </Caption>
        </SectionCard>
    );
};

export default ResultCostCard;
