import { clampDuration } from "@cuebrief/domain/briefForm";
import { getDailyBudgetCents } from "@cuebrief/domain/guidance";
import { formatCents } from "@cuebrief/domain/money";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import Caption from "../common/Caption";
import IconAction from "../common/IconAction";
import FieldFrame from "../forms/FieldFrame";
import OutlinedInput from "../forms/OutlinedInput";

const LABEL = "Duration in days";

const parseDayCount = (text) => Number(text.replace(/\D/g, "")) || null;

const DurationField = ({ form, adPackage }) => {
    const { field, fieldState } = useController({ control: form.control, name: "duration_days" });
    const { ad_budget_cents, min_days, max_days } = adPackage;
    const dayCount = field.value ?? 0;

    const addDays = (offset) => field.onChange(clampDuration(dayCount + offset, adPackage));

    return (
        <FieldFrame label={LABEL} error={fieldState.error?.message}>
            <View style={sharedStyles.spacedRow}>
                <OutlinedInput
                    aria-label={LABEL}
                    inputMode="numeric"
                    maxLength={3}
                    selectTextOnFocus
                    hasError={fieldState.invalid}
                    value={String(field.value ?? "")}
                    onChangeText={(text) => field.onChange(parseDayCount(text))}
                    leading={
                        <IconAction
                            icon="minus"
                            label="One day fewer"
                            disabled={dayCount <= min_days}
                            onPress={() => addDays(-1)}
                        />
                    }
                    trailing={
                        <IconAction
                            icon="plus"
                            label="One day more"
                            disabled={dayCount >= max_days}
                            onPress={() => addDays(1)}
                        />
                    }
                    style={styles.stepper}
                    inputStyle={styles.input}
                />
                {dayCount === clampDuration(dayCount, adPackage) && (
                    <View role="status" aria-label="Daily budget" style={sharedStyles.fill}>
                        <Text variant="titleMedium">
                            {formatCents(getDailyBudgetCents(ad_budget_cents, dayCount))}
                        </Text>
                        <Caption>daily budget</Caption>
                    </View>
                )}
            </View>
        </FieldFrame>
    );
};

export default DurationField;

const styles = StyleSheet.create({
    stepper: { width: 152, gap: 0, paddingLeft: 0 },
    input: { paddingRight: 0, textAlign: "center" },
});
