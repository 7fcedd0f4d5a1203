import { useState } from "react";
import { useToast } from "../../context/ToastContext";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsOnline } from "../../hooks/useIsOnline";
import ActionButton from "../common/ActionButton";
import IconAction from "../common/IconAction";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import ModalDialog from "../dialogs/ModalDialog";
import ListRow from "../layout/ListRow";

/**
 * A button that lists the `actions` for the person called `name`, and asks before it runs one.
 * An action is `{ icon, label, message, successMessage, isDestructive?, sendRequest }`.
 */
const ActionMenu = ({ name, actions }) => {
    const isOnline = useIsOnline();
    const showToast = useToast();
    const menu = useDisclosure();
    const [selectedAction, setSelectedAction] = useState(null);
    const mutation = useApiMutation(() => selectedAction.sendRequest(), {
        onSuccess: () => showToast(selectedAction.successMessage),
    });

    const selectAction = (action) => {
        menu.close();
        setSelectedAction(action);
    };

    return (
        <>
            <IconAction
                icon="dots-vertical"
                label={`Manage ${name}`}
                disabled={!isOnline}
                onPress={menu.open}
            />
            {menu.isOpen && (
                <ModalDialog
                    title={name}
                    onClose={menu.close}
                    actions={<ActionButton mode="outlined" label="Close" onPress={menu.close} />}
                >
                    {actions.map((action) => (
                        <ListRow
                            key={action.label}
                            icon={action.icon}
                            tone={action.isDestructive ? "danger" : "primary"}
                            title={action.label}
                            onPress={() => selectAction(action)}
                        />
                    ))}
                </ModalDialog>
            )}
            {selectedAction && (
                <ConfirmDialog
                    title={`${selectedAction.label}?`}
                    message={selectedAction.message}
                    submitLabel={selectedAction.label}
                    isDestructive={selectedAction.isDestructive}
                    mutation={mutation}
                    onClose={() => setSelectedAction(null)}
                />
            )}
        </>
    );
};

export default ActionMenu;
