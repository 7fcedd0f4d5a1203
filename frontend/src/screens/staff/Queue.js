import { useState } from "react";
import BusinessDetailsNotice from "../../components/agency/BusinessDetailsNotice";
import SetupCard from "../../components/agency/SetupCard";
import EmptyState from "../../components/feedback/EmptyState";
import SearchField from "../../components/forms/SearchField";
import Screen from "../../components/layout/Screen";
import SplitView from "../../components/layout/SplitView";
import CampaignPane from "../../components/staff/CampaignPane";
import EmptyQueue from "../../components/staff/EmptyQueue";
import QueueFilters from "../../components/staff/QueueFilters";
import QueueRow from "../../components/staff/QueueRow";
import { useSession } from "../../context/SessionContext";
import { useQueue } from "../../hooks/queue";
import { useCampaignSelection } from "../../hooks/staff/useCampaignSelection";
import { useQueueShortcuts } from "../../hooks/staff/useQueueShortcuts";

const Queue = ({ navigation, route }) => {
    const { user } = useSession();
    // Route params, so that a reload keeps the filter.
    const { view, status } = route.params ?? {};
    const [searchText, setSearchText] = useState();
    const queue = useQueue({ view, status, q: searchText });
    const hasNoCampaigns = queue.data?.length === 0 && !(view || status || searchText);
    const { selectedId, openCampaign } = useCampaignSelection("StaffCampaign");
    const shortcuts = useQueueShortcuts({
        entries: queue.data,
        selectedId,
        onSelect: openCampaign,
    });

    const setFilter = (filter) =>
        navigation.setParams({ view: filter.view, status: filter.status });

    return (
        <Screen title="Queue" query={queue}>
            <SplitView
                label="Campaigns"
                query={queue}
                hasNoRecords={hasNoCampaigns}
                header={
                    <>
                        {user.is_admin && <BusinessDetailsNotice />}
                        {user.is_admin && hasNoCampaigns && <SetupCard />}
                        <SearchField
                            label="Search campaigns"
                            placeholder="Title, artist, email or reference"
                            onSearch={setSearchText}
                            ref={shortcuts.searchRef}
                        />
                    </>
                }
                filters={<QueueFilters view={view} status={status} onChange={setFilter} />}
                renderItem={({ item }) => (
                    <QueueRow
                        entry={item}
                        isSelected={item.id === selectedId}
                        isTabStop={shortcuts.isTabStop(item.id)}
                        onOpen={openCampaign}
                    />
                )}
                emptyState={
                    <EmptyQueue
                        view={view}
                        status={status}
                        searchText={searchText}
                        onClearFilter={() => setFilter({})}
                    />
                }
                detail={selectedId && <CampaignPane campaignId={selectedId} />}
                placeholder={
                    <EmptyState
                        icon="tray-full"
                        tone="neutral"
                        title="Choose a campaign"
                        message={`It opens here. ${shortcuts.hint}`}
                    />
                }
            />
        </Screen>
    );
};

export default Queue;
