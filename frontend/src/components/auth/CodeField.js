import { CODE_LENGTH } from "@cuebrief/domain/schemas/auth";
import TextField from "../forms/TextField";

const CodeField = (fieldProps) => (
    <TextField
        name="code"
        label="Code"
        hint={`The ${CODE_LENGTH} digits in the email. Check your spam folder too.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...fieldProps}
    />
);

export default CodeField;
