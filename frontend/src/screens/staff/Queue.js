import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import SearchField from "../../components/forms/SearchField";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import CampaignPane from "../../components/staff/CampaignPane";
import QueueEmptyState from "../../components/staff/QueueEmptyState";
import QueueFilters from "../../components/staff/QueueFilters";
import QueueRow from "../../components/staff/QueueRow";
import { useQueue } from "../../hooks/queue";
import { useIsWide } from "../../hooks/useIsWide";
import { useQueueShortcuts } from "../../hooks/useQueueShortcuts";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, spacing } from "../../theme/tokens";

const Queue = ({ navigation, route }) => {
    // The filter and the selection are route params, so that a reload keeps them.
    const { view, status, campaign: selectedId } = route.params ?? {};
    const [searchText, setSearchText] = useState();
    const queue = useQueue({ view, status, q: searchText });
    const isWide = useIsWide();

    const openCampaign = useCallback(
        (id) => {
            if (isWide) navigation.setParams({ campaign: id });
            else navigation.navigate("StaffCampaign", { id });
        },
        [isWide, navigation],
    );
    const shortcuts = useQueueShortcuts({
        entries: queue.data,
        selectedId,
        onSelect: openCampaign,
    });

    const setFilter = (filter) =>
        navigation.setParams({ view: filter.view, status: filter.status });
    const filters = <QueueFilters view={view} status={status} onChange={setFilter} />;

    return (
        <Screen title="Queue" query={queue}>
            {isWide && <View style={styles.toolbar}>{filters}</View>}
            <View style={styles.panes}>
                <View
                    role="region"
                    aria-label="Campaigns"
                    style={isWide ? styles.listPane : sharedStyles.fill}
                >
                    <PagedList
                        query={queue}
                        header={
                            <>
                                <SearchField
                                    label="Search campaigns"
                                    placeholder="Title, artist, email or reference"
                                    onSearch={setSearchText}
                                    ref={shortcuts.searchRef}
                                />
                                {!isWide && filters}
                            </>
                        }
                        renderItem={({ item }) => (
                            <QueueRow
                                entry={item}
                                isSelected={isWide && item.id === selectedId}
                                isTabStop={shortcuts.isTabStop(item.id)}
                                onOpen={openCampaign}
                            />
                        )}
                        emptyState={
                            <QueueEmptyState
                                view={view}
                                status={status}
                                searchText={searchText}
                                onClearFilter={() => setFilter({})}
                            />
                        }
                    />
                </View>
                {isWide && <CampaignPane campaignId={selectedId} hint={shortcuts.hint} />}
            </View>
        </Screen>
    );
};

export default Queue;

const styles = StyleSheet.create({
    toolbar: {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderBottomColor: colors.border,
        borderBottomWidth: 1,
    },
    panes: { flex: 1, flexDirection: "row" },
    listPane: { width: 400, borderRightColor: colors.border, borderRightWidth: 1 },
});
