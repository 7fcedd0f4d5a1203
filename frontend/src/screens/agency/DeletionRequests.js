import DeletionRequestCard from "../../components/account/DeletionRequestCard";
import EmptyState from "../../components/feedback/EmptyState";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import { useDeletionRequests } from "../../hooks/account";

const renderCard = ({ item }) => <DeletionRequestCard request={item} />;

const DeletionRequests = () => {
    const requests = useDeletionRequests();

    return (
        <Screen title="Deletion requests" query={requests}>
            <PagedList
                query={requests}
                renderItem={renderCard}
                emptyState={
                    <EmptyState
                        icon="account-check-outline"
                        title="No deletion requests"
                        message="When someone asks to delete their account, you complete it here."
                    />
                }
            />
        </Screen>
    );
};

export default DeletionRequests;
