import OutlinedInput from "../forms/OutlinedInput";

const LinkInput = (inputProps) => (
    <OutlinedInput
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...inputProps}
    />
);

export default LinkInput;
