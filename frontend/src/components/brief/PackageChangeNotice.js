import { findPackageById } from "@cuebrief/domain/briefForm";
import { formatCents } from "@cuebrief/domain/money";
import { calculatePrice } from "@cuebrief/domain/pricing";
import { useWatch } from "react-hook-form";
import Notice from "../feedback/Notice";

/** Says so if the package of the edited `campaign` was repriced or retired after it was saved. */
const PackageChangeNotice = ({ form, campaign, packages }) => {
    const packageId = useWatch({ control: form.control, name: "package_id" });
    const adPackage = findPackageById(packages, packageId);
    if (packageId !== campaign.package_id) return null;
    if (adPackage?.ad_budget_cents === campaign.ad_budget_cents) return null;

    const change = adPackage ? "has a new price" : "is no longer offered";
    const consequence = adPackage
        ? `Saving changes your total to ${formatCents(calculatePrice(adPackage.ad_budget_cents).total_cents)}.`
        : "To save changes, choose another in step 2.";

    return (
        <Notice
            tone="warning"
            title={`The ${campaign.package_name} package ${change}`}
            message={`${consequence} If you leave without saving, you still pay ${formatCents(campaign.total_cents)}.`}
        />
    );
};

export default PackageChangeNotice;
