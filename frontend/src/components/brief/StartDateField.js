import { getToday } from "@cuebrief/domain/dates";
import { describeShortNotice } from "@cuebrief/domain/guidance";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { sharedStyles } from "../../theme/sharedStyles";
import Notice from "../feedback/Notice";
import DateField from "../forms/DateField";

const StartDateField = ({ form }) => {
    const startDate = useWatch({ control: form.control, name: "preferred_start_date" });
    const warning = describeShortNotice(startDate);

    return (
        <View style={sharedStyles.tightStack}>
            <DateField
                form={form}
                name="preferred_start_date"
                label="Preferred start date (optional)"
                hint={startDate ? undefined : "Leave it empty to start as soon as possible."}
                minimumDate={getToday()}
                isClearable
            />
            {warning && <Notice tone="warning" title="That's short notice" message={warning} />}
        </View>
    );
};

export default StartDateField;
