import { fillPlaceholders } from "@cuebrief/domain/messageText";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSavedReplies } from "../../hooks/savedReplies";
import { useDisclosure } from "../../hooks/useDisclosure";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import IconAction from "../common/IconAction";
import ModalDialog from "../dialogs/ModalDialog";
import SearchField from "../forms/SearchField";
import PagedList from "../layout/PagedList";
import PressableCard from "../layout/PressableCard";
import NoSavedReplies from "./NoSavedReplies";

const PickerDialog = ({ onPick, onClose }) => {
    const navigation = useNavigation();
    const [searchText, setSearchText] = useState();
    const replies = useSavedReplies({ q: searchText });

    const openSavedReplies = () => {
        onClose();
        navigation.navigate("SavedReplies");
    };

    return (
        <ModalDialog
            title="Insert a saved reply"
            isScrollable={false}
            onClose={onClose}
            actions={[
                <ActionButton key="manage" mode="text" label="Manage" onPress={openSavedReplies} />,
                <ActionButton key="close" mode="outlined" label="Close" onPress={onClose} />,
            ]}
        >
            <SearchField label="Search replies" onSearch={setSearchText} />
            <PagedList
                query={replies}
                renderItem={({ item }) => (
                    <PressableCard onPress={() => onPick(item)}>
                        <View>
                            <Text variant="titleSmall">{item.title}</Text>
                            <Caption variant="bodyMedium" numberOfLines={2}>
                                {item.body}
                            </Caption>
                        </View>
                    </PressableCard>
                )}
                emptyState={<NoSavedReplies isSearching={Boolean(searchText)} />}
                style={styles.list}
                contentStyle={styles.listContent}
            />
        </ModalDialog>
    );
};

/** A button that opens the saved replies. `onPick` gets the text, filled in for `conversation`. */
const SavedReplyPicker = ({ conversation, onPick }) => {
    const dialog = useDisclosure();

    const pickReply = (reply) => {
        onPick(fillPlaceholders(reply.body, conversation));
        dialog.close();
    };

    return (
        <>
            <IconAction
                icon="message-flash-outline"
                label="Insert a saved reply"
                onPress={dialog.open}
            />
            {dialog.isOpen && <PickerDialog onPick={pickReply} onClose={dialog.close} />}
        </>
    );
};

export default SavedReplyPicker;

const styles = StyleSheet.create({
    list: { height: 352 },
    listContent: { padding: 0 },
});
