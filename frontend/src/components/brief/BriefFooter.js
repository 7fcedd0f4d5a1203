import { findPackageById } from "@cuebrief/domain/briefForm";
import { checkLink } from "@cuebrief/domain/links";
import { formatCents } from "@cuebrief/domain/money";
import { calculatePrice } from "@cuebrief/domain/pricing";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import ErrorNotice from "../feedback/ErrorNotice";
import OfflineHint from "../feedback/OfflineHint";

const hasValidLink = ({ destination, content_url }) =>
    destination !== null && !checkLink(content_url, destination).error;

const LiveTotal = ({ form, packages, savedTotalCents, showsPackageName }) => {
    const packageId = useWatch({ control: form.control, name: "package_id" });
    const adPackage = findPackageById(packages, packageId);
    if (!adPackage) return <Caption>No package chosen yet</Caption>;

    const { total_cents } = calculatePrice(adPackage.ad_budget_cents);
    const label = showsPackageName ? `${adPackage.name} package` : "Total with fee";
    const isChanged = savedTotalCents !== undefined && savedTotalCents !== total_cents;
    return (
        <>
            <Caption numberOfLines={1}>
                {isChanged ? `Was ${formatCents(savedTotalCents)}` : label}
            </Caption>
            <Text variant="titleMedium">{formatCents(total_cents)}</Text>
        </>
    );
};

const BriefFooter = ({ form, steps, packages, savedTotalCents, isUploading }) => {
    const isLinkValid = useWatch({ control: form.control, compute: hasValidLink });
    const isAwaitingUploads = steps.isLast && isUploading;

    return (
        <>
            {steps.isLast && <ErrorNotice error={form.error} />}
            <View style={sharedStyles.wrappingRow}>
                <View role="status" aria-label="Total" style={styles.total}>
                    <LiveTotal
                        form={form}
                        packages={packages}
                        savedTotalCents={savedTotalCents}
                        showsPackageName={steps.index === 0}
                    />
                </View>
                {steps.index > 0 && (
                    <ActionButton
                        mode="outlined"
                        label="Back"
                        disabled={form.isSaving}
                        onPress={steps.showPreviousStep}
                    />
                )}
                <ActionButton
                    label={steps.isLast ? "Save" : "Next"}
                    disabled={(steps.index === 0 && !isLinkValid) || isAwaitingUploads}
                    needsConnection={steps.isLast}
                    isBusy={form.isSaving}
                    onPress={form.submitStep}
                    style={styles.mainButton}
                />
            </View>
            {isAwaitingUploads && (
                <Caption style={sharedStyles.centeredText}>
                    You can save once your artwork has uploaded.
                </Caption>
            )}
            {steps.isLast && <OfflineHint action="save" />}
        </>
    );
};

export default BriefFooter;

const styles = StyleSheet.create({
    total: { flexGrow: 1, flexBasis: 88 },
    mainButton: { flexGrow: 1, maxWidth: 160 },
});
