import { FIGURES } from "@cuebrief/domain/figures";
import { formatSpend } from "@cuebrief/domain/imports";
import { formatNumber } from "@cuebrief/domain/numbers";
import { Text } from "react-native-paper";
import Caption from "../common/Caption";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";

const getFigureLabel = ({ figure }) => (figure === "spend" ? "Ad spend" : FIGURES[figure].label);

const formatTotal = ({ figure, total }, currency) => {
    if (total === null) return "No total";
    return figure === "spend" ? formatSpend(total, currency) : formatNumber(total);
};

/** The whole file's totals, each with the column that it came from. */
const FigureSourcesCard = ({ preview: { columns, currency } }) => {
    const absentLabels = columns.filter(({ name }) => !name).map(getFigureLabel);

    return (
        <SectionCard title="Figures in the file">
            {columns
                .filter(({ name }) => name)
                .map((column) => (
                    <ListRow
                        key={column.figure}
                        title={getFigureLabel(column)}
                        description={`From “${column.name}”`}
                        trailing={<Text variant="bodyMedium">{formatTotal(column, currency)}</Text>}
                    />
                ))}
            {absentLabels.length > 0 && (
                <Caption>
                    Not in the file, so not reported: {absentLabels.join(", ").toLowerCase()}.
                </Caption>
            )}
        </SectionCard>
    );
};

export default FigureSourcesCard;
