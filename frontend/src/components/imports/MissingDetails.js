import { AD_PLATFORM_OPTIONS } from "@cuebrief/domain/figures";
import Caption from "../common/Caption";
import ChoiceField from "../forms/ChoiceField";
import DateField from "../forms/DateField";
import FieldRow from "../forms/FieldRow";
import SectionCard from "../layout/SectionCard";
import ConversionCard from "./ConversionCard";

/** Asks for whatever the file does not say. */
const MissingDetails = ({ preview, form }) => (
    <>
        {preview.needs_platform && (
            <SectionCard title="Where is it from?">
                <ChoiceField
                    form={form}
                    name="platform"
                    label="Ad platform"
                    hint="Its column names fit more than one platform."
                    options={AD_PLATFORM_OPTIONS}
                />
            </SectionCard>
        )}
        {preview.needs_period && (
            <SectionCard title="Which days does it cover?">
                <Caption variant="bodyMedium">
                    The file has no dates. Use the ones that you exported it for.
                </Caption>
                <FieldRow minFieldWidth={150}>
                    <DateField form={form} name="period_start" label="First day" />
                    <DateField form={form} name="period_end" label="Last day" />
                </FieldRow>
            </SectionCard>
        )}
        {preview.needs_conversion && <ConversionCard preview={preview} form={form} />}
    </>
);

export default MissingDetails;
