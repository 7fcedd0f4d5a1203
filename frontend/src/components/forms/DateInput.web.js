import { colors, fonts, radii, spacing } from "../../theme/tokens";

// The community picker has no web implementation, so the browser's own is used.
const DateInput = ({ label, value, minimumDate, hasError, onChange }) => (
    <input
        type="date"
        aria-label={label}
        aria-invalid={hasError}
        value={value ?? ""}
        min={minimumDate}
        max="2099-12-31"
        onChange={(event) => onChange(event.target.value || null)}
        style={{ ...inputStyle, borderColor: hasError ? colors.error : colors.outline }}
    />
);

export default DateInput;

const inputStyle = {
    boxSizing: "border-box",
    width: "100%",
    height: spacing.xxl,
    paddingInline: spacing.md,
    borderRadius: radii.md,
    borderStyle: "solid",
    borderWidth: 1,
    backgroundColor: colors.surface,
    color: colors.text,
    outlineColor: colors.primary,
    fontFamily: fonts.regular,
    fontSize: 16,
};
