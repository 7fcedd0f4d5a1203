import { MAX_POLICY_LENGTH } from "@cuebrief/domain/schemas/agency";
import { useEffect } from "react";
import { useToast } from "../../context/ToastContext";
import { useBusinessForm } from "../../hooks/agency";
import Caption from "../common/Caption";
import DiscardGuard from "../forms/DiscardGuard";
import EmailField from "../forms/EmailField";
import FormFooter from "../forms/FormFooter";
import TextField from "../forms/TextField";
import ScrollScreen from "../layout/ScrollScreen";
import SectionCard from "../layout/SectionCard";

const BusinessForm = ({ title, details }) => {
    const showToast = useToast();
    const form = useBusinessForm(details, (savedDetails) => {
        form.reset(savedDetails);
        showToast("Business details saved.");
    });
    const { reset, formState } = form;
    const hasChanges = Object.keys(formState.dirtyFields).length > 0;

    // `details` may first come from a stale cache. A refresh updates only the unedited fields.
    useEffect(() => reset(details, { keepDirtyValues: true }), [reset, details]);

    return (
        <ScrollScreen title={title} footer={<FormFooter form={form} />}>
            <SectionCard>
                <Caption variant="bodyMedium">
                    Artists see these on receipts, in emails, and in the terms and privacy screens.
                    Receipts already issued don't change.
                </Caption>
                <TextField form={form} name="name" label="Business name" />
                <TextField form={form} name="address" label="Address" multiline />
                <EmailField
                    form={form}
                    name="support_email"
                    label="Support email"
                    hint="Replies to your emails go here."
                    autoComplete="off"
                />
                <TextField
                    form={form}
                    name="tax_id"
                    label="Tax ID (optional)"
                    autoCapitalize="characters"
                    autoCorrect={false}
                />
            </SectionCard>
            <SectionCard>
                <TextField
                    form={form}
                    name="unspent_budget_policy"
                    label="Policy on unspent budget"
                    hint="Shown at checkout and in the terms."
                    multiline
                    characterLimit={MAX_POLICY_LENGTH}
                />
            </SectionCard>
            <DiscardGuard
                isEnabled={hasChanges}
                title="Discard your changes?"
                message="The business details stay as they were."
            />
        </ScrollScreen>
    );
};

export default BusinessForm;
