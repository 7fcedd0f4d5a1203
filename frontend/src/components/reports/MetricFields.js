import { FIGURE_IDS, FIGURES, findFigureId } from "@cuebrief/domain/figures";
import { buildMetricRow } from "@cuebrief/domain/schemas/reportForm";
import { MAX_METRIC_COUNT } from "@cuebrief/domain/schemas/reports";
import { useFieldArray } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, radii, spacing } from "../../theme/tokens";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import IconAction from "../common/IconAction";
import FieldRow from "../forms/FieldRow";
import TextField from "../forms/TextField";

const KnownFigureField = ({ form, name, label, onRemove }) => (
    <TextField
        form={form}
        name={`${name}.value`}
        label={label}
        inputMode="numeric"
        trailing={
            <IconAction icon="trash-can-outline" label={`Remove ${label}`} onPress={onRemove} />
        }
    />
);

const CustomFigureFields = ({ form, name, onRemove }) => (
    <View role="group" aria-label="Other figure" style={[sharedStyles.stack, styles.customFigure]}>
        <TextField
            form={form}
            name={`${name}.label`}
            label="Figure name"
            trailing={
                <IconAction icon="trash-can-outline" label="Remove figure" onPress={onRemove} />
            }
        />
        <FieldRow minFieldWidth={100}>
            <TextField form={form} name={`${name}.value`} label="Value" inputMode="decimal" />
            <TextField
                form={form}
                name={`${name}.unit`}
                label="Unit (optional)"
                autoCapitalize="none"
            />
        </FieldRow>
    </View>
);

/** The inputs for the `metrics` of a report `form`, and the buttons that add one. */
const MetricFields = ({ form }) => {
    const { fields, append, remove } = useFieldArray({ control: form.control, name: "metrics" });
    // `fields` holds each row as it was added, so a row keeps its layout while its name is typed.
    const figureIds = fields.map(findFigureId);
    const unusedLabels = FIGURE_IDS.filter((id) => !figureIds.includes(id)).map(
        (id) => FIGURES[id].label,
    );

    const renderAddButton = (label) => (
        <ActionButton
            key={label}
            mode="text"
            compact
            icon="plus"
            label={label || "Other figure"}
            disabled={fields.length >= MAX_METRIC_COUNT}
            onPress={() => append(buildMetricRow({ label }))}
        />
    );

    return (
        <>
            {fields.map(({ id, label }, index) => {
                const Fields = figureIds[index] ? KnownFigureField : CustomFigureFields;
                return (
                    <Fields
                        key={id}
                        form={form}
                        name={`metrics.${index}`}
                        label={label}
                        onRemove={() => remove(index)}
                    />
                );
            })}
            <View role="group" aria-label="Add a figure" style={styles.addButtons}>
                {unusedLabels.map(renderAddButton)}
                {renderAddButton("")}
            </View>
            <Caption>
                A figure left blank is left out. Rates and cost per result are worked out for you.
            </Caption>
        </>
    );
};

export default MetricFields;

const styles = StyleSheet.create({
    addButtons: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.sm },
    customFigure: {
        padding: spacing.md,
        borderRadius: radii.md,
        backgroundColor: colors.surfaceMuted,
    },
});
