import { formatCount } from "@cuebrief/domain/numbers";
import { StyleSheet, View } from "react-native";
import { useIsWide } from "../../hooks/useIsWide";
import { sharedStyles } from "../../theme/sharedStyles";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import ErrorNotice from "../feedback/ErrorNotice";
import OfflineHint from "../feedback/OfflineHint";

const getButtonLabel = (drafts) => {
    if (drafts.length === 0) return "Create drafts";
    const verb = drafts.every(({ action }) => action === "create") ? "Create" : "Save";
    return `${verb} ${formatCount(drafts.length, "draft")}`;
};

const ImportFooter = ({ preview, hasInvalidDetails, confirmation }) => {
    const isWide = useIsWide();
    const drafts = preview.data.drafts.filter(({ action }) => action !== "none");
    const [blocker] = [
        hasInvalidDetails && "Some fields above need fixing.",
        ...Object.values(preview.data.blockers),
        drafts.length === 0 && "Everything in this file has already been imported.",
    ].filter(Boolean);

    return (
        <>
            <ErrorNotice error={confirmation.error} />
            <View style={isWide ? sharedStyles.spacedRow : sharedStyles.tightStack}>
                <Caption role="status" style={isWide ? styles.wideHint : sharedStyles.centeredText}>
                    {blocker ?? "Artists see nothing until you publish."}
                </Caption>
                <ActionButton
                    label={getButtonLabel(drafts)}
                    needsConnection
                    disabled={Boolean(blocker) || preview.isPlaceholderData}
                    isBusy={preview.isFetching || confirmation.isPending}
                    onPress={confirmation.mutate}
                />
            </View>
            <OfflineHint action="create drafts" />
        </>
    );
};

export default ImportFooter;

const styles = StyleSheet.create({
    wideHint: { flex: 1, textAlign: "right" },
});
