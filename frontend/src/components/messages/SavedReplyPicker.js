import { fillPlaceholders } from "@cuebrief/domain/messageText";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useSavedReplies } from "../../hooks/savedReplies";
import { useDisclosure } from "../../hooks/useDisclosure";
import Caption from "../common/Caption";
import IconAction from "../common/IconAction";
import SearchDialog from "../forms/SearchDialog";
import PressableCard from "../layout/PressableCard";
import NoSavedReplies from "./NoSavedReplies";

const PickerDialog = ({ conversation, onPick, onClose }) => {
    const navigation = useNavigation();
    const [searchText, setSearchText] = useState();
    const replies = useSavedReplies({ q: searchText });

    const openSavedReplies = () => {
        onClose();
        navigation.navigate("SavedReplies");
    };

    const renderReply = ({ item: reply }) => {
        const text = fillPlaceholders(reply.body, conversation);

        return (
            <PressableCard
                onPress={() => {
                    onPick(text);
                    onClose();
                }}
            >
                <View>
                    <Text variant="labelLarge">{reply.title}</Text>
                    <Caption variant="bodyMedium" numberOfLines={2}>
                        {text}
                    </Caption>
                </View>
            </PressableCard>
        );
    };

    return (
        <SearchDialog
            title="Insert a saved reply"
            searchLabel="Search replies"
            onSearch={setSearchText}
            query={replies}
            renderItem={renderReply}
            emptyState={<NoSavedReplies isSearching={Boolean(searchText)} />}
            extraAction={{ label: "Manage", onPress: openSavedReplies }}
            onClose={onClose}
        />
    );
};

/** A button that opens the saved replies. `onPick` gets the text, filled in for `conversation`. */
const SavedReplyPicker = ({ conversation, onPick }) => {
    const dialog = useDisclosure();

    return (
        <>
            <IconAction
                icon="message-flash-outline"
                label="Insert a saved reply"
                onPress={dialog.open}
            />
            {dialog.isOpen && (
                <PickerDialog conversation={conversation} onPick={onPick} onClose={dialog.close} />
            )}
        </>
    );
};

export default SavedReplyPicker;
