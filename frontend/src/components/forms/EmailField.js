import TextField from "./TextField";

const EmailField = (fieldProps) => (
    <TextField
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...fieldProps}
    />
);

export default EmailField;
