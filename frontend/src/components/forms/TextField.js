import { formatNumber } from "@cuebrief/domain/numbers";
import { countCharacters } from "@cuebrief/domain/schemas/fields";
import { useController } from "react-hook-form";
import FieldFrame from "./FieldFrame";
import OutlinedInput from "./OutlinedInput";

/**
 * The text input for field `name` of `form`. `characterLimit` adds a counter but never truncates a
 * paste; the schema reports the excess. Other props are TextInput's.
 */
const TextField = ({ form, name, label, hint, characterLimit, ...inputProps }) => {
    const { field, fieldState } = useController({ control: form.control, name });
    const counter =
        characterLimit &&
        `${formatNumber(countCharacters(field.value))} / ${formatNumber(characterLimit)}`;

    return (
        <FieldFrame label={label} error={fieldState.error?.message} hint={hint} counter={counter}>
            <OutlinedInput
                ref={field.ref}
                aria-label={label}
                hasError={fieldState.invalid}
                value={field.value}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                // iOS scrolls a multiline input above the keyboard only if it does not scroll itself.
                scrollEnabled={inputProps.multiline ? false : undefined}
                submitBehavior={inputProps.enterKeyHint === "next" ? "submit" : undefined}
                {...inputProps}
            />
        </FieldFrame>
    );
};

export default TextField;
