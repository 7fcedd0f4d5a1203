import { View } from "react-native";
import { useDeleteSavedReply } from "../../hooks/savedReplies";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsOnline } from "../../hooks/useIsOnline";
import { sharedStyles } from "../../theme/sharedStyles";
import Caption from "../common/Caption";
import IconAction from "../common/IconAction";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import SectionCard from "../layout/SectionCard";
import SavedReplyDialog from "./SavedReplyDialog";

const SavedReplyCard = ({ reply }) => {
    const isOnline = useIsOnline();
    const editDialog = useDisclosure();
    const deleteDialog = useDisclosure();
    const deletion = useDeleteSavedReply(reply.id);

    const actions = (
        <View style={sharedStyles.row}>
            <IconAction
                icon="pencil-outline"
                label={`Edit ${reply.title}`}
                disabled={!isOnline}
                onPress={editDialog.open}
            />
            <IconAction
                icon="trash-can-outline"
                label={`Delete ${reply.title}`}
                disabled={!isOnline}
                onPress={deleteDialog.open}
            />
        </View>
    );

    return (
        <SectionCard title={reply.title} action={actions}>
            <Caption variant="bodyMedium" numberOfLines={4}>
                {reply.body}
            </Caption>
            {editDialog.isOpen && <SavedReplyDialog reply={reply} onClose={editDialog.close} />}
            {deleteDialog.isOpen && (
                <ConfirmDialog
                    title="Delete this saved reply?"
                    message={`“${reply.title}” is deleted for the whole team. Sent messages don't change.`}
                    submitLabel="Delete"
                    isDestructive
                    mutation={deletion}
                    onClose={deleteDialog.close}
                />
            )}
        </SectionCard>
    );
};

export default SavedReplyCard;
