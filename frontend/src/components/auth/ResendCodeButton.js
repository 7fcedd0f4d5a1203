import ActionButton from "../common/ActionButton";
import ErrorNotice from "../feedback/ErrorNotice";
import Notice from "../feedback/Notice";

/** Runs `mutation`, which mails a new code, and shows its result. */
const ResendCodeButton = ({ mutation }) => (
    <>
        {mutation.isSuccess && (
            <Notice tone="success" message="A new code is on its way. It replaces the last one." />
        )}
        <ErrorNotice error={mutation.error} />
        <ActionButton
            mode="text"
            label="Send a new code"
            needsConnection
            isBusy={mutation.isPending}
            onPress={mutation.mutate}
        />
    </>
);

export default ResendCodeButton;
