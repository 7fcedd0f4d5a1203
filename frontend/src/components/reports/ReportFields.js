import { AD_PLATFORM_OPTIONS } from "@cuebrief/domain/figures";
import {
    MAX_CORRECTION_NOTE_LENGTH,
    MAX_REPORT_NOTES_LENGTH,
} from "@cuebrief/domain/schemas/reports";
import Notice from "../feedback/Notice";
import ChoiceField from "../forms/ChoiceField";
import DateField from "../forms/DateField";
import DollarField from "../forms/DollarField";
import FieldRow from "../forms/FieldRow";
import TextField from "../forms/TextField";
import SectionCard from "../layout/SectionCard";
import MetricFields from "./MetricFields";

/** The inputs of a report `form`. `report` is the one being revised, if any. */
const ReportFields = ({ form, report }) => (
    <>
        {report?.status === "published" && (
            <SectionCard>
                <TextField
                    form={form}
                    name="correction_note"
                    label="What changed (optional)"
                    hint="The artist is told of the correction, with this reason."
                    characterLimit={MAX_CORRECTION_NOTE_LENGTH}
                />
            </SectionCard>
        )}
        <SectionCard title="Details">
            <TextField form={form} name="title" label="Title" placeholder="For example, Week 1" />
            <FieldRow minFieldWidth={150}>
                <DateField form={form} name="period_start" label="First day" />
                <DateField form={form} name="period_end" label="Last day" />
            </FieldRow>
            <ChoiceField
                form={form}
                name="platform"
                label="Ad platform"
                options={AD_PLATFORM_OPTIONS}
                hint="Platforms add up. On one platform, a report that covers others replaces them in totals."
            />
        </SectionCard>
        <SectionCard title="Figures">
            {report?.source === "imported" && (
                <Notice message="If you change an imported figure, it no longer shows by day or by location." />
            )}
            <DollarField
                form={form}
                name="spend_cents"
                label="Ad spend"
                hint="For this period, in US dollars. It counts against the budget."
            />
            <MetricFields form={form} />
        </SectionCard>
        <SectionCard>
            <TextField
                form={form}
                name="notes"
                label="Notes for the artist"
                multiline
                characterLimit={MAX_REPORT_NOTES_LENGTH}
            />
        </SectionCard>
    </>
);

export default ReportFields;
