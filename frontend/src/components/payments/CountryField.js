import { getCountryName } from "@cuebrief/domain/countries";
import { useController } from "react-hook-form";
import { useDisclosure } from "../../hooks/useDisclosure";
import CountryDialog from "../forms/CountryDialog";
import FieldFrame from "../forms/FieldFrame";
import PickerButton from "../forms/PickerButton";

/** The picker for the field `country` of `form`, which holds one code or null. */
const CountryField = ({ form }) => {
    const { field, fieldState } = useController({ control: form.control, name: "country" });
    const dialog = useDisclosure();

    const selectCountry = (code) => {
        field.onChange(code);
        dialog.close();
    };

    return (
        <FieldFrame label="Country" error={fieldState.error?.message}>
            <PickerButton
                label="Country"
                text={field.value && getCountryName(field.value)}
                placeholder="Choose a country"
                hasError={fieldState.invalid}
                onPress={dialog.open}
            />
            {dialog.isOpen && (
                <CountryDialog
                    title="Billing country"
                    selectedCodes={[field.value]}
                    onToggle={selectCountry}
                    onClose={dialog.close}
                />
            )}
        </FieldFrame>
    );
};

export default CountryField;
