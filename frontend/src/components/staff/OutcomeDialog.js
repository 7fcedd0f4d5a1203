import { formatCents, formatCentsAsDecimal } from "@cuebrief/domain/money";
import {
    MAX_NOTE_LENGTH,
    outcomeSchema,
    refundDueFormSchema,
} from "@cuebrief/domain/schemas/timeline";
import { getReturnedTotal } from "@cuebrief/domain/statuses";
import { useWatch } from "react-hook-form";
import { Text } from "react-native-paper";
import { useApiForm } from "../../hooks/useApiForm";
import { useIsWide } from "../../hooks/useIsWide";
import FormDialog from "../dialogs/FormDialog";
import DollarField from "../forms/DollarField";
import TextField from "../forms/TextField";
import ListRow from "../layout/ListRow";

const describeRefundLimits = (campaign) => {
    const limit = `From $0 to the ${formatCents(campaign.total_cents)} paid.`;
    const returnedCents = getReturnedTotal(campaign);
    return returnedCents > 0
        ? `${limit} The ${formatCents(returnedCents)} already returned counts toward it.`
        : `${limit} It shows as owed until you send it in Stripe.`;
};

/**
 * Takes the note that goes to the artist with a transition or a decision. With
 * `defaultRefundCents` it also takes the refund due. `children` appear above the inputs.
 */
const OutcomeDialog = ({
    campaign,
    message,
    suggestedNote,
    defaultRefundCents,
    sendRequest,
    onClose,
    children,
    ...dialogProps
}) => {
    const hasRefund = defaultRefundCents !== undefined;
    const form = useApiForm({
        schema: hasRefund ? refundDueFormSchema : outcomeSchema,
        defaultValues: {
            note: "",
            ...(hasRefund && { refund_due_cents: formatCentsAsDecimal(defaultRefundCents) }),
        },
        sendRequest,
        onSuccess: onClose,
    });
    const note = useWatch({ control: form.control, name: "note" });
    // On a phone, focusing the note would cover the rest of the dialog with the keyboard.
    const isWide = useIsWide();

    const insertSuggestedNote = () => {
        form.setValue("note", suggestedNote, { shouldValidate: true });
        if (isWide) form.setFocus("note");
    };

    return (
        <FormDialog form={form} onClose={onClose} {...dialogProps}>
            <Text variant="bodyMedium">{message}</Text>
            {children}
            {hasRefund && (
                <DollarField
                    form={form}
                    name="refund_due_cents"
                    label="Total refund"
                    hint={describeRefundLimits(campaign)}
                />
            )}
            <TextField
                form={form}
                name="note"
                label="Note to the artist"
                hint="Shown on the timeline and sent by email."
                multiline
                autoFocus={isWide && !hasRefund}
                characterLimit={MAX_NOTE_LENGTH}
            />
            {suggestedNote && note === "" && (
                <ListRow
                    icon="text-box-plus-outline"
                    title="Use the standard note"
                    description={suggestedNote}
                    onPress={insertSuggestedNote}
                />
            )}
        </FormDialog>
    );
};

export default OutcomeDialog;
