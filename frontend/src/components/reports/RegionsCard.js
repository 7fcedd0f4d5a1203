import { rankRegions } from "@cuebrief/domain/breakdowns";
import { formatRegionValue } from "@cuebrief/domain/reportText";
import { useState } from "react";
import { View } from "react-native";
import { sharedStyles } from "../../theme/sharedStyles";
import ActionButton from "../common/ActionButton";
import ProgressTrack from "../common/ProgressTrack";
import BreakdownCard from "./BreakdownCard";
import FigureRow from "./FigureRow";

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 25;

const RegionRanking = ({ regions, measure }) => {
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

    return (
        <>
            <View role="list" style={sharedStyles.stack}>
                {regions.slice(0, rowCount).map((region) => (
                    <FigureRow
                        key={region.name}
                        label={region.name}
                        value={formatRegionValue(region, measure)}
                    >
                        <ProgressTrack label={`Share of ${region.name}`} fraction={region.share} />
                    </FigureRow>
                ))}
            </View>
            {regions.length > rowCount && (
                <ActionButton
                    mode="text"
                    label="Show more locations"
                    onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
                />
            )}
        </>
    );
};

const RegionsCard = ({ report }) => (
    <BreakdownCard dimension="location" rows={report.by_region} goal={report.campaign.goal}>
        {(measure) => <RegionRanking regions={rankRegions(report, measure)} measure={measure} />}
    </BreakdownCard>
);

export default RegionsCard;
