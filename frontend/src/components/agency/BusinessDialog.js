import { useBusinessForm } from "../../hooks/agency";
import FormDialog from "../dialogs/FormDialog";
import TextField from "../forms/TextField";
import { BUSINESS_FIELDS } from "./businessFields";

const BusinessDialog = ({ details, onClose }) => {
    const form = useBusinessForm(details, onClose);

    return (
        <FormDialog title="Edit business details" form={form} onClose={onClose}>
            {BUSINESS_FIELDS.map((field) => (
                <TextField key={field.name} form={form} {...field} />
            ))}
        </FormDialog>
    );
};

export default BusinessDialog;
