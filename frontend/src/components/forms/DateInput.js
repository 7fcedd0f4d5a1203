import { convertToDate, formatDate, formatIsoDate, getToday } from "@cuebrief/domain/dates";
import DateTimePicker from "@react-native-community/datetimepicker";
import { useCallback } from "react";
import { Platform } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import { colors } from "../../theme/tokens";
import PickerButton from "./PickerButton";

/** The platform's date picker. `value` and `minimumDate` are "YYYY-MM-DD"; `value` can be null. */
const DateInput = ({ label, value, minimumDate, hasError, onChange }) => {
    const picker = useDisclosure();
    const selectedDate = value ?? minimumDate ?? getToday();

    const openPicker = () => {
        // iOS highlights a day but reports no tap on it, so that day becomes the value at once.
        if (Platform.OS === "ios") onChange(selectedDate);
        picker.open();
    };

    // On Android, a new callback resets the open calendar.
    const selectDate = useCallback(
        (_event, date) => {
            picker.close();
            onChange(formatIsoDate(date));
        },
        [picker.close, onChange],
    );

    return (
        <>
            <PickerButton
                label={label}
                text={value && formatDate(value)}
                placeholder="Choose a date"
                icon="calendar-outline"
                hasError={hasError}
                onPress={picker.isOpen ? picker.close : openPicker}
            />
            {picker.isOpen && (
                <DateTimePicker
                    mode="date"
                    display={Platform.OS === "ios" ? "inline" : "default"}
                    themeVariant="light"
                    accentColor={colors.primary}
                    value={convertToDate(selectedDate)}
                    minimumDate={minimumDate && convertToDate(minimumDate)}
                    onValueChange={selectDate}
                    onDismiss={picker.close}
                />
            )}
        </>
    );
};

export default DateInput;
