import { formatDate } from "@cuebrief/domain/dates";
import { useRequestDeletion, useWithdrawDeletion } from "../../hooks/account";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsOnline } from "../../hooks/useIsOnline";
import ActionButton from "../common/ActionButton";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import ErrorNotice from "../feedback/ErrorNotice";
import Notice from "../feedback/Notice";
import ListRow from "../layout/ListRow";

const TEXTS_BY_ROLE = {
    artist: {
        scope: "Your profile, briefs, artwork, messages and reports will be erased for good. Payment records and receipts are kept, as the law requires.",
        timing: "The team deletes your account once your paid campaigns have ended and all payments and refunds are settled.",
    },
    staff: {
        scope: "Your name, email and password will be erased for good. The notes and replies that you wrote stay, without your name.",
        timing: "The team deletes your account. If you're an admin, another admin has to remove that access first.",
    },
};

const PendingDeletionNotice = ({ user }) => {
    const withdrawal = useWithdrawDeletion();

    return (
        <>
            <Notice
                tone="warning"
                title={`Deletion requested on ${formatDate(user.deletion_requested_at)}`}
                message={TEXTS_BY_ROLE[user.role].timing}
            >
                <ActionButton
                    mode="outlined"
                    label="Withdraw request"
                    needsConnection
                    isBusy={withdrawal.isPending}
                    onPress={withdrawal.mutate}
                />
            </Notice>
            <ErrorNotice error={withdrawal.error} />
        </>
    );
};

const RequestDeletionRow = ({ user }) => {
    const isOnline = useIsOnline();
    const dialog = useDisclosure();
    const request = useRequestDeletion();
    const { scope, timing } = TEXTS_BY_ROLE[user.role];

    return (
        <>
            <ListRow
                icon="delete-outline"
                tone="danger"
                title="Request account deletion"
                disabled={!isOnline}
                onPress={dialog.open}
            />
            {dialog.isOpen && (
                <ConfirmDialog
                    title="Request account deletion?"
                    message={`${scope}\n\n${timing} Until then you can withdraw the request.`}
                    submitLabel="Request deletion"
                    isDestructive
                    mutation={request}
                    onClose={dialog.close}
                />
            )}
        </>
    );
};

const DeletionRow = ({ user }) =>
    user.deletion_requested_at ? (
        <PendingDeletionNotice user={user} />
    ) : (
        <RequestDeletionRow user={user} />
    );

export default DeletionRow;
