import { DESTINATIONS } from "@cuebrief/domain/destinations";
import { calculatePrice } from "@cuebrief/domain/pricing";
import { budgetInputSchema } from "@cuebrief/domain/schemas/agency";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { usePackageForm } from "../../hooks/agency";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import Caption from "../common/Caption";
import FormDialog from "../dialogs/FormDialog";
import DollarField from "../forms/DollarField";
import TextField from "../forms/TextField";
import PackagePrice from "./PackagePrice";

const LivePrice = ({ form }) => {
    const budgetText = useWatch({ control: form.control, name: "ad_budget_cents" });
    const { data: budgetCents } = budgetInputSchema.safeParse(budgetText);
    return <PackagePrice price={budgetCents && calculatePrice(budgetCents)} />;
};

const DayCountField = (fieldProps) => (
    <View style={sharedStyles.fill}>
        <TextField inputMode="numeric" hint="In days" {...fieldProps} />
    </View>
);

/** Edits `adPackage`. Given only a `destination`, it creates a package. */
const PackageDialog = ({ adPackage, onClose }) => {
    const form = usePackageForm(adPackage, onClose);
    const { label } = DESTINATIONS[adPackage.destination];

    return (
        <FormDialog
            title={`${adPackage.id ? "Edit" : "New"} ${label} package`}
            form={form}
            onClose={onClose}
        >
            <TextField form={form} name="name" label="Name" />
            <DollarField form={form} name="ad_budget_cents" label="Advertising budget" />
            <LivePrice form={form} />
            <View style={styles.duration}>
                <DayCountField form={form} name="min_days" label="Shortest run" />
                <DayCountField form={form} name="max_days" label="Longest run" />
            </View>
            {adPackage.id && (
                <Caption>
                    Existing campaigns keep their price. An artist who edits an unpaid one sees the
                    new price before saving.
                </Caption>
            )}
        </FormDialog>
    );
};

export default PackageDialog;

const styles = StyleSheet.create({
    duration: { flexDirection: "row", gap: spacing.md },
});
