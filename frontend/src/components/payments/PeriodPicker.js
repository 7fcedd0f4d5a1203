import { listPeriodPresets } from "@cuebrief/domain/accounting";
import { dateRangeSchema } from "@cuebrief/domain/schemas/accounting";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useDisclosure } from "../../hooks/useDisclosure";
import ChipGroup from "../common/ChipGroup";
import FormDialog from "../dialogs/FormDialog";
import DateField from "../forms/DateField";

const CUSTOM_LABEL = "Custom dates";

const CustomDatesDialog = ({ selection, onChange, onClose }) => {
    const form = useForm({ resolver: zodResolver(dateRangeSchema), defaultValues: selection });
    const applyDates = form.handleSubmit((dates) => {
        onChange({ ...dates, label: CUSTOM_LABEL });
        onClose();
    });

    return (
        <FormDialog
            title={CUSTOM_LABEL}
            submitLabel="Apply"
            form={form}
            onSubmit={applyDates}
            onClose={onClose}
        >
            <DateField form={form} name="period_start" label="First day" />
            <DateField form={form} name="period_end" label="Last day" />
        </FormDialog>
    );
};

/** `selection` is `{ label, period_start, period_end }`. */
const PeriodPicker = ({ selection, onChange }) => {
    const dialog = useDisclosure();
    const presets = listPeriodPresets();
    const labels = [...presets.map(({ label }) => label), CUSTOM_LABEL];

    const selectOption = (label) => {
        if (label === CUSTOM_LABEL) dialog.open();
        else onChange(presets.find((preset) => preset.label === label));
    };

    return (
        <>
            <ChipGroup
                isScrollable
                label="Period"
                options={labels.map((label) => ({ value: label, label }))}
                value={selection.label}
                onChange={selectOption}
            />
            {dialog.isOpen && (
                <CustomDatesDialog
                    selection={selection}
                    onChange={onChange}
                    onClose={dialog.close}
                />
            )}
        </>
    );
};

export default PeriodPicker;
