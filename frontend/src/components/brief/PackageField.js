import { selectPackage } from "@cuebrief/domain/briefForm";
import { formatCents } from "@cuebrief/domain/money";
import { formatCount } from "@cuebrief/domain/numbers";
import { calculatePrice } from "@cuebrief/domain/pricing";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useIsWide } from "../../hooks/useIsWide";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import Caption from "../common/Caption";
import Notice from "../feedback/Notice";
import FieldFrame from "../forms/FieldFrame";
import OptionTile from "./OptionTile";

const PackageOption = ({ adPackage, ...tileProps }) => {
    const { name, min_days, max_days } = adPackage;
    const price = calculatePrice(adPackage.ad_budget_cents);
    const total = formatCents(price.total_cents);
    const breakdown = `${formatCents(price.ad_budget_cents)} budget + ${formatCents(price.fee_cents)} fee`;
    const dayRange =
        min_days === max_days ? formatCount(min_days, "day") : `${min_days}–${max_days} days`;

    return (
        <OptionTile label={`${name}, ${total}, ${breakdown}, ${dayRange}`} {...tileProps}>
            <View style={styles.line}>
                <Text variant="titleMedium" style={sharedStyles.fill}>
                    {name}
                </Text>
                <Text variant="titleMedium">{total}</Text>
            </View>
            <View style={styles.line}>
                <Caption style={styles.dayRange}>{dayRange}</Caption>
                <Caption>{breakdown}</Caption>
            </View>
        </OptionTile>
    );
};

/** `packages` are those of the chosen destination. */
const PackageField = ({ form, packages }) => {
    const { field, fieldState } = useController({ control: form.control, name: "package_id" });
    const isWide = useIsWide();

    if (packages.length === 0) {
        return (
            <Notice
                tone="warning"
                title="No packages for this destination"
                message="The team isn't taking campaigns for it right now. Go back and choose another."
            />
        );
    }

    return (
        <FieldFrame
            label="Package"
            error={fieldState.error?.message}
            hint="The budget buys ads. The fee pays the team."
        >
            <View role="radiogroup" aria-label="Package" style={styles.options}>
                {packages.map((adPackage) => (
                    <PackageOption
                        key={adPackage.id}
                        adPackage={adPackage}
                        isSelected={adPackage.id === field.value}
                        onPress={() => form.setFields(selectPackage(form.getValues(), adPackage))}
                        style={isWide ? styles.halfWidth : styles.fullWidth}
                    />
                ))}
            </View>
        </FieldFrame>
    );
};

export default PackageField;

const styles = StyleSheet.create({
    options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    fullWidth: { width: "100%" },
    halfWidth: { flexGrow: 1, flexBasis: "45%" },
    dayRange: { minWidth: 68 },
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: spacing.sm,
    },
});
