import { formatCount } from "@cuebrief/domain/numbers";
import { useEffect } from "react";
import ErrorNotice from "../../components/feedback/ErrorNotice";
import DiscardGuard from "../../components/forms/DiscardGuard";
import FileCard from "../../components/imports/FileCard";
import FilePrompt from "../../components/imports/FilePrompt";
import ImportFooter from "../../components/imports/ImportFooter";
import ImportReview from "../../components/imports/ImportReview";
import PreviewState from "../../components/imports/PreviewState";
import ScrollScreen from "../../components/layout/ScrollScreen";
import { useToast } from "../../context/ToastContext";
import { useCampaign } from "../../hooks/campaigns";
import { useImport } from "../../hooks/imports";

const describeResult = ({ created_count, updated_count }) =>
    [
        created_count > 0 && `Created ${formatCount(created_count, "draft")}.`,
        updated_count > 0 && `Updated ${formatCount(updated_count, "draft")}.`,
    ]
        .filter(Boolean)
        .join(" ") || "These figures were already imported.";

const ReportImport = ({ navigation, route }) => {
    const campaignId = route.params?.campaignId;
    const { data: campaign } = useCampaign(campaignId, { enabled: Boolean(campaignId) });
    const importState = useImport(campaignId);
    const { asset, filePicker, preview, hasChoices, confirmation } = importState;
    const result = confirmation.data;
    const showToast = useToast();

    // An effect, so that DiscardGuard is disabled before the screen is removed.
    useEffect(() => {
        if (!result) return;
        showToast(describeResult(result));
        if (campaignId) navigation.goBack();
        else navigation.popTo("Tabs", { screen: "ReportDrafts" });
    }, [result, campaignId, navigation, showToast]);

    return (
        <ScrollScreen
            isWide={Boolean(asset)}
            title="Import reports"
            subtitle={campaign && `${campaign.reference} · ${campaign.title}`}
            footer={preview.data && <ImportFooter {...importState} />}
        >
            <ErrorNotice error={filePicker.error} />
            {asset ? (
                <>
                    <FileCard asset={asset} preview={preview.data} onChange={filePicker.mutate} />
                    <PreviewState query={preview} onChooseFile={filePicker.mutate}>
                        {(data) => (
                            <ImportReview {...importState} preview={data} campaignId={campaignId} />
                        )}
                    </PreviewState>
                </>
            ) : (
                <FilePrompt campaign={campaign} onChooseFile={filePicker.mutate} />
            )}
            <DiscardGuard
                isEnabled={hasChoices && !result}
                title="Discard this import?"
                message="No drafts have been made yet, and your choices for this file won't be kept."
            />
        </ScrollScreen>
    );
};

export default ReportImport;
