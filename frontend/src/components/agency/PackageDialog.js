import { DESTINATIONS } from "@cuebrief/domain/destinations";
import { calculatePrice } from "@cuebrief/domain/pricing";
import { budgetInputSchema } from "@cuebrief/domain/schemas/agency";
import { useWatch } from "react-hook-form";
import { usePackageForm } from "../../hooks/agency";
import Caption from "../common/Caption";
import FormDialog from "../dialogs/FormDialog";
import DollarField from "../forms/DollarField";
import FieldRow from "../forms/FieldRow";
import TextField from "../forms/TextField";
import PackagePrice from "./PackagePrice";

const DAY_COUNT_PROPS = { inputMode: "numeric", hint: "In days" };

const LivePrice = ({ form }) => {
    const budgetText = useWatch({ control: form.control, name: "ad_budget_cents" });
    const { data: budgetCents } = budgetInputSchema.safeParse(budgetText);
    return <PackagePrice price={budgetCents && calculatePrice(budgetCents)} />;
};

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
            <TextField form={form} name="name" label="Name" autoFocus={!adPackage.id} />
            <DollarField form={form} name="ad_budget_cents" label="Advertising budget" />
            <LivePrice form={form} />
            <FieldRow minFieldWidth={100}>
                <TextField form={form} name="min_days" label="Shortest run" {...DAY_COUNT_PROPS} />
                <TextField form={form} name="max_days" label="Longest run" {...DAY_COUNT_PROPS} />
            </FieldRow>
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
