import { formatCount } from "@cuebrief/domain/numbers";
import { useState } from "react";
import { useToast } from "../../context/ToastContext";
import { usePublishReports } from "../../hooks/reports";
import ActionButton from "../common/ActionButton";
import ConfirmDialog from "../dialogs/ConfirmDialog";

const PublishDialog = ({ reportIds, onClose }) => {
    const showToast = useToast();
    const countText = formatCount(reportIds.length, "report");
    const publication = usePublishReports(reportIds, {
        onSuccess: () => showToast(`${countText} published.`),
    });

    return (
        <ConfirmDialog
            title={`Publish ${countText}?`}
            message="Artists see their reports right away and are told by email. You can correct a report later, but you can't withdraw it."
            submitLabel="Publish"
            mutation={publication}
            onClose={onClose}
        />
    );
};

const PublishButton = ({ reportIds, ...buttonProps }) => {
    // A copy, so that a refresh behind the dialog cannot change what is being confirmed.
    const [pendingIds, setPendingIds] = useState(null);

    return (
        <>
            <ActionButton
                needsConnection
                disabled={reportIds.length === 0}
                onPress={() => setPendingIds(reportIds)}
                {...buttonProps}
            />
            {pendingIds && (
                <PublishDialog reportIds={pendingIds} onClose={() => setPendingIds(null)} />
            )}
        </>
    );
};

export default PublishButton;
