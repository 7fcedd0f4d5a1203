import { useFormState } from "react-hook-form";
import ActionButton from "../common/ActionButton";
import ErrorNotice from "../feedback/ErrorNotice";
import OfflineHint from "../feedback/OfflineHint";
import ButtonRow from "../layout/ButtonRow";

const INVALID_FORM_ERROR = { message: "Some fields above need fixing." };

/** The footer of a screen that is one useApiForm `form`. `submitButton` replaces the default one. */
const FormFooter = ({ form, submitLabel = "Save", submitButton }) => {
    const { errors } = useFormState({ control: form.control });

    return (
        <>
            <ErrorNotice error={Object.keys(errors).length > 0 ? INVALID_FORM_ERROR : form.error} />
            <ButtonRow>
                {submitButton || (
                    <ActionButton
                        label={submitLabel}
                        needsConnection
                        isBusy={form.isSaving}
                        onPress={form.submit}
                    />
                )}
            </ButtonRow>
            <OfflineHint action="save" />
        </>
    );
};

export default FormFooter;
