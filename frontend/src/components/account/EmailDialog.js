import { useEmailChangeForm } from "../../hooks/account";
import FormDialog from "../dialogs/FormDialog";
import EmailChangeFields from "./EmailChangeFields";

const EmailDialog = ({ onClose }) => {
    const form = useEmailChangeForm(onClose);

    return (
        <FormDialog title="Change email" form={form} onClose={onClose}>
            <EmailChangeFields form={form} />
        </FormDialog>
    );
};

export default EmailDialog;
