import { useState } from "react";
import { useToast } from "../../context/ToastContext";
import { useApiMutation } from "../../hooks/useApiMutation";
import PersonHeading from "../account/PersonHeading";
import ActionButton from "../common/ActionButton";
import IconAction from "../common/IconAction";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import ButtonRow from "../layout/ButtonRow";

/**
 * A PersonHeading that expands to show `actions`, and asks before it runs one.
 * An action is `{ icon, label, message, successMessage, isDestructive?, sendRequest }`.
 */
const PersonRow = ({ name, actions, ...headingProps }) => {
    const showToast = useToast();
    const [isExpanded, setIsExpanded] = useState(false);
    const [selectedAction, setSelectedAction] = useState(null);
    const mutation = useApiMutation(() => selectedAction.sendRequest(), {
        onSuccess: () => {
            showToast(selectedAction.successMessage);
            setIsExpanded(false);
        },
    });

    return (
        <>
            <PersonHeading name={name} {...headingProps}>
                {actions.length > 0 && (
                    <IconAction
                        icon={isExpanded ? "chevron-up" : "chevron-down"}
                        label={`${isExpanded ? "Hide" : "Show"} actions for ${name}`}
                        onPress={() => setIsExpanded(!isExpanded)}
                    />
                )}
            </PersonHeading>
            {isExpanded && (
                <ButtonRow>
                    {actions.map((action) => (
                        <ActionButton
                            key={action.label}
                            mode="outlined"
                            icon={action.icon}
                            label={action.label}
                            isDestructive={action.isDestructive}
                            needsConnection
                            onPress={() => setSelectedAction(action)}
                        />
                    ))}
                </ButtonRow>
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

export default PersonRow;
