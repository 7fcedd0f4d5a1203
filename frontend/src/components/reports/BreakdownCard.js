import { listBreakdownMeasures } from "@cuebrief/domain/breakdowns";
import { getMeasureLabel } from "@cuebrief/domain/measures";
import { useState } from "react";
import ChipGroup from "../common/ChipGroup";
import SectionCard from "../layout/SectionCard";

/** Offers the measures that `rows` have, and renders `children(measure)`. Hidden if they have none. */
const BreakdownCard = ({ dimension, rows, goal, action, children }) => {
    const [selectedMeasure, setSelectedMeasure] = useState();
    const measures = listBreakdownMeasures(rows, goal);
    const measure = measures.includes(selectedMeasure) ? selectedMeasure : measures[0];
    if (!measure) return null;

    return (
        <SectionCard title={`${getMeasureLabel(measure)} by ${dimension}`} action={action}>
            {measures.length > 1 && (
                <ChipGroup
                    isScrollable
                    label={`Figure to show by ${dimension}`}
                    options={measures.map((value) => ({ value, label: getMeasureLabel(value) }))}
                    value={measure}
                    onChange={setSelectedMeasure}
                />
            )}
            {children(measure)}
        </SectionCard>
    );
};

export default BreakdownCard;
