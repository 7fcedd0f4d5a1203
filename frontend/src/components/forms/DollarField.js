import TextField from "./TextField";

/** Holds text. Pair it with `dollarInputSchema`, which converts that text to cents. */
const DollarField = (fieldProps) => <TextField prefix="$" inputMode="decimal" {...fieldProps} />;

export default DollarField;
