import { getDefaultRefundDue } from "@cuebrief/domain/refundDue";
import { api } from "../../api/client";
import LinkRow from "../campaigns/LinkRow";
import OutcomeDialog from "../staff/OutcomeDialog";
import UnspentBudgetDialog from "../staff/UnspentBudgetDialog";

const STOP_PROMPT = {
    title: "Stop this campaign?",
    submitLabel: "Stop campaign",
    isDestructive: true,
};

const StopDialog = (dialogProps) =>
    dialogProps.campaign.work_started ? (
        <UnspentBudgetDialog
            isStopping
            message="Turn the ads off first. Accepting ends the campaign now, and can't be undone."
            {...STOP_PROMPT}
            {...dialogProps}
        />
    ) : (
        <OutcomeDialog
            message="No ads have run. Accepting ends the campaign now, and can't be undone."
            defaultRefundCents={getDefaultRefundDue(dialogProps.campaign)}
            {...STOP_PROMPT}
            {...dialogProps}
        />
    );

const DecisionDialog = ({ campaign, request, accept, onClose }) => {
    const dialogProps = {
        campaign,
        sendRequest: (values) =>
            api.post(`/staff/requests/${request.id}/decision`, { ...values, accept }),
        onClose,
    };

    if (!accept) {
        return (
            <OutcomeDialog
                title="Decline this request?"
                message="The campaign carries on as it is. Tell the artist why."
                submitLabel="Decline"
                {...dialogProps}
            />
        );
    }
    if (request.kind === "stop") return <StopDialog {...dialogProps} />;

    return (
        <OutcomeDialog
            title="Accept this change?"
            message="It shows beside the brief from now on. Make the same change in the ad platform."
            submitLabel="Accept"
            suggestedNote="We've made this change."
            {...dialogProps}
        >
            {request.content_url && <LinkRow label="New link" url={request.content_url} />}
        </OutcomeDialog>
    );
};

export default DecisionDialog;
