import { useFormState } from "react-hook-form";
import SubmitDialog from "./SubmitDialog";

/** A dialog for a useApiForm `form`. Once it has typed text, only its buttons close it. */
const FormDialog = ({ form, submitLabel = "Save", ...dialogProps }) => {
    const { isDirty } = useFormState({ control: form.control });

    return (
        <SubmitDialog
            submitLabel={submitLabel}
            isDismissable={!isDirty}
            isBusy={form.isSaving}
            error={form.error}
            onSubmit={form.submit}
            {...dialogProps}
        />
    );
};

export default FormDialog;
