import { DESTINATIONS } from "@cuebrief/domain/destinations";
import { createRequestFormSchema, MAX_REQUEST_LENGTH } from "@cuebrief/domain/schemas/requests";
import { useApiForm } from "../../hooks/useApiForm";
import { useIdempotentPost } from "../../hooks/useIdempotentPost";
import FormDialog from "../dialogs/FormDialog";
import TextField from "../forms/TextField";

const PROMPTS_BY_KIND = {
    change: {
        title: "Ask for a change",
        message: "Nothing changes until the team accepts. Their answer appears here.",
        label: "What should change?",
    },
    stop: {
        title: "Ask to stop this campaign?",
        message:
            "The campaign carries on until the team accepts and confirms any refund. Once stopped, it can't be restarted.",
        label: "Why do you want to stop?",
    },
};

const RequestDialog = ({ campaign, kind, onClose }) => {
    const { title, message, label } = PROMPTS_BY_KIND[kind];
    const form = useApiForm({
        schema: createRequestFormSchema(campaign.destination),
        defaultValues: { kind, text: "", content_url: "" },
        sendRequest: useIdempotentPost(`/campaigns/${campaign.id}/requests`),
        onSuccess: onClose,
    });

    return (
        <FormDialog
            title={title}
            message={message}
            submitLabel="Send request"
            isDestructive={kind === "stop"}
            form={form}
            onClose={onClose}
        >
            <TextField
                form={form}
                name="text"
                label={label}
                multiline
                characterLimit={MAX_REQUEST_LENGTH}
            />
            {kind === "change" && (
                <TextField
                    form={form}
                    name="content_url"
                    label="New link (optional)"
                    hint={`The ${DESTINATIONS[campaign.destination].label} link to promote instead.`}
                    inputMode="url"
                    autoCapitalize="none"
                    autoCorrect={false}
                />
            )}
        </FormDialog>
    );
};

export default RequestDialog;
