import { useState } from "react";
import ActionButton from "../../components/common/ActionButton";
import SearchField from "../../components/forms/SearchField";
import ButtonRow from "../../components/layout/ButtonRow";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import NoSavedReplies from "../../components/messages/NoSavedReplies";
import SavedReplyCard from "../../components/messages/SavedReplyCard";
import SavedReplyDialog from "../../components/messages/SavedReplyDialog";
import { useSavedReplies } from "../../hooks/savedReplies";
import { useDisclosure } from "../../hooks/useDisclosure";

const renderCard = ({ item }) => <SavedReplyCard reply={item} />;

const SavedReplies = () => {
    const [searchText, setSearchText] = useState();
    const replies = useSavedReplies({ q: searchText });
    const createDialog = useDisclosure();
    const hasNoReplies = replies.data?.length === 0 && !searchText;

    return (
        <Screen
            title="Saved replies"
            query={replies}
            footer={
                <ButtonRow>
                    <ActionButton
                        icon="plus"
                        label="New reply"
                        needsConnection
                        onPress={createDialog.open}
                    />
                </ButtonRow>
            }
        >
            <PagedList
                query={replies}
                renderItem={renderCard}
                header={
                    !hasNoReplies && <SearchField label="Search replies" onSearch={setSearchText} />
                }
                emptyState={<NoSavedReplies isSearching={Boolean(searchText)} />}
            />
            {createDialog.isOpen && <SavedReplyDialog onClose={createDialog.close} />}
        </Screen>
    );
};

export default SavedReplies;
