import { listMetricRows } from "@cuebrief/domain/reportText";
import { View } from "react-native";
import { sharedStyles } from "../../theme/sharedStyles";
import SectionCard from "../layout/SectionCard";
import FigureRow from "./FigureRow";

const FiguresCard = ({ report }) =>
    report.metrics.length > 0 && (
        <SectionCard title="Figures">
            <View role="list" style={sharedStyles.stack}>
                {listMetricRows(report).map((row, index) => (
                    // biome-ignore lint/suspicious/noArrayIndexKey: two metrics can share a label
                    <FigureRow key={index} {...row} />
                ))}
            </View>
        </SectionCard>
    );

export default FiguresCard;
