import { findPackageById, listDestinationPackages } from "@cuebrief/domain/briefForm";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import SectionCard from "../layout/SectionCard";
import CountriesField from "./CountriesField";
import DurationField from "./DurationField";
import GoalField from "./GoalField";
import PackageField from "./PackageField";
import StartDateField from "./StartDateField";
import ThinBudgetNotice from "./ThinBudgetNotice";

const PlanStep = ({ form, packages, registerField }) => {
    const [destination, packageId] = useWatch({
        control: form.control,
        name: ["destination", "package_id"],
    });
    const adPackage = findPackageById(packages, packageId);

    return (
        <>
            <SectionCard title="Goal and budget">
                <GoalField form={form} destination={destination} />
                <View ref={registerField("package_id")}>
                    <PackageField
                        form={form}
                        packages={listDestinationPackages(packages, destination)}
                    />
                </View>
                {adPackage && (
                    <View ref={registerField("duration_days")}>
                        <DurationField form={form} adPackage={adPackage} />
                    </View>
                )}
            </SectionCard>
            <SectionCard title="Where and when">
                <View ref={registerField("countries")}>
                    <CountriesField form={form} />
                </View>
                {adPackage && <ThinBudgetNotice form={form} adPackage={adPackage} />}
                <View ref={registerField("preferred_start_date")}>
                    <StartDateField form={form} />
                </View>
            </SectionCard>
        </>
    );
};

export default PlanStep;
