import { clampDuration } from "@cuebrief/domain/briefForm";
import { describeThinBudget } from "@cuebrief/domain/guidance";
import { useWatch } from "react-hook-form";
import Notice from "../feedback/Notice";

const ThinBudgetNotice = ({ form, adPackage }) => {
    const [durationDays, countries] = useWatch({
        control: form.control,
        name: ["duration_days", "countries"],
    });
    const warning = describeThinBudget({
        budgetCents: adPackage.ad_budget_cents,
        durationDays: clampDuration(durationDays, adPackage),
        countryCount: countries.length,
    });

    return (
        warning && <Notice tone="warning" title="Your budget is spread thin" message={warning} />
    );
};

export default ThinBudgetNotice;
