import { assignmentSchema } from "@cuebrief/domain/schemas/queue";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { api } from "../../api/client";
import { useSession } from "../../context/SessionContext";
import { useAssignees } from "../../hooks/queue";
import { useApiForm } from "../../hooks/useApiForm";
import FormDialog from "../dialogs/FormDialog";
import QueryState from "../feedback/QueryState";
import OptionRow from "../forms/OptionRow";

const NO_ASSIGNEE = { id: null, display_name: "Nobody" };

const AssigneeDialog = ({ campaign, onClose }) => {
    const { user } = useSession();
    const assignees = useAssignees();
    const form = useApiForm({
        schema: assignmentSchema,
        defaultValues: { assignee_id: campaign.assignee_id ?? user.id },
        sendRequest: (values) => api.put(`/staff/campaigns/${campaign.id}/assignee`, values),
        onSuccess: onClose,
    });
    const { field } = useController({ control: form.control, name: "assignee_id" });

    return (
        <FormDialog title="Assign campaign" form={form} onClose={onClose}>
            <QueryState query={assignees} isInline>
                {(staff) => (
                    <View role="radiogroup" aria-label="Assignee">
                        {[...staff, NO_ASSIGNEE].map(({ id, display_name }) => (
                            <OptionRow
                                key={id}
                                label={id === user.id ? `${display_name} (you)` : display_name}
                                isSelected={id === field.value}
                                onPress={() => field.onChange(id)}
                            />
                        ))}
                    </View>
                )}
            </QueryState>
        </FormDialog>
    );
};

export default AssigneeDialog;
