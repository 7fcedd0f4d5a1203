import { useController } from "react-hook-form";
import ChipGroup from "../common/ChipGroup";
import FieldFrame from "./FieldFrame";

/** A ChipGroup for field `name` of `form`. */
const ChoiceField = ({ form, name, label, hint, options }) => {
    const { field, fieldState } = useController({ control: form.control, name });

    return (
        <FieldFrame label={label} error={fieldState.error?.message} hint={hint}>
            <ChipGroup
                label={label}
                options={options}
                value={field.value}
                onChange={field.onChange}
            />
        </FieldFrame>
    );
};

export default ChoiceField;
