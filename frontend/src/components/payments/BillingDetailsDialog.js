import { billingProfileSchema } from "@cuebrief/domain/schemas/billing";
import { api } from "../../api/client";
import { useSession } from "../../context/SessionContext";
import { useApiForm } from "../../hooks/useApiForm";
import FormDialog from "../dialogs/FormDialog";
import TextField from "../forms/TextField";
import CountryField from "./CountryField";

const BillingDetailsDialog = ({ profile, onClose }) => {
    const { user } = useSession();
    const form = useApiForm({
        schema: billingProfileSchema,
        defaultValues: {
            billing_name: profile?.billing_name ?? user.display_name,
            country: profile?.country ?? null,
            tax_id: profile?.tax_id ?? "",
        },
        sendRequest: (values) => api.put("/billing", values),
        onSuccess: onClose,
    });

    return (
        <FormDialog title="Billing details" form={form} onClose={onClose}>
            <TextField
                form={form}
                name="billing_name"
                label="Billing name"
                hint="You, or the business that pays."
                autoComplete="name"
                autoCapitalize="words"
            />
            <CountryField form={form} />
            <TextField
                form={form}
                name="tax_id"
                label="Tax ID (optional)"
                autoCapitalize="characters"
                autoCorrect={false}
                enterKeyHint="done"
                onSubmitEditing={form.submit}
            />
        </FormDialog>
    );
};

export default BillingDetailsDialog;
