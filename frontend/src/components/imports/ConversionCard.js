import { formatSpend } from "@cuebrief/domain/imports";
import { formatCents } from "@cuebrief/domain/money";
import { useController } from "react-hook-form";
import Caption from "../common/Caption";
import ChipGroup from "../common/ChipGroup";
import DollarField from "../forms/DollarField";
import SectionCard from "../layout/SectionCard";

const CONVERSION_OPTIONS = [
    { value: "amount", label: "Total" },
    { value: "rate", label: "Exchange rate" },
];

const UNKNOWN_CURRENCY_OPTIONS = [
    ...CONVERSION_OPTIONS,
    { value: "none", label: "Already dollars" },
];

const ConversionCard = ({ preview: { currency, totals, spend_cents }, form }) => {
    const { field } = useController({ control: form.control, name: "conversion" });
    const fileSpend = formatSpend(totals.spend, currency);

    const changeConversion = (conversion) => {
        field.onChange(conversion);
        form.setValue("spend_cents", "", { shouldValidate: true });
        form.setValue("rate", conversion === "none" ? "1" : "", { shouldValidate: true });
    };

    return (
        <SectionCard title="What did it cost in dollars?">
            <Caption variant="bodyMedium">
                The file's spend is {fileSpend}
                {currency ? "" : ", in a currency that it doesn't name"}. Budgets are in US dollars.
            </Caption>
            <ChipGroup
                label="Conversion"
                options={currency ? CONVERSION_OPTIONS : UNKNOWN_CURRENCY_OPTIONS}
                value={field.value}
                onChange={changeConversion}
            />
            {field.value === "amount" && (
                <DollarField
                    form={form}
                    name="spend_cents"
                    label="Total in US dollars"
                    hint="For the whole file, including anything you skip."
                />
            )}
            {field.value === "rate" && (
                <DollarField
                    form={form}
                    name="rate"
                    label={`US dollars for 1 ${currency ?? "unit"}`}
                    hint={spend_cents ? `${fileSpend} is ${formatCents(spend_cents)}.` : undefined}
                />
            )}
        </SectionCard>
    );
};

export default ConversionCard;
