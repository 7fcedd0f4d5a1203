import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../theme/sharedStyles";
import IconAction from "../common/IconAction";
import DateInput from "./DateInput";
import FieldFrame from "./FieldFrame";

/** The date picker for field `name` of `form`, which holds "YYYY-MM-DD" or null. */
const DateField = ({ form, name, label, hint, minimumDate, isClearable = false }) => {
    const { field, fieldState } = useController({ control: form.control, name });

    return (
        <FieldFrame label={label} error={fieldState.error?.message} hint={hint}>
            <View style={styles.row}>
                <View style={sharedStyles.fill}>
                    <DateInput
                        label={label}
                        value={field.value}
                        minimumDate={minimumDate}
                        hasError={fieldState.invalid}
                        onChange={field.onChange}
                    />
                </View>
                {isClearable && field.value && (
                    <IconAction
                        icon="close"
                        label="Clear date"
                        onPress={() => field.onChange(null)}
                    />
                )}
            </View>
        </FieldFrame>
    );
};

export default DateField;

const styles = StyleSheet.create({
    row: { flexDirection: "row" },
});
