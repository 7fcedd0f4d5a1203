import { Text } from "react-native-paper";
import EmptyState from "../../components/feedback/EmptyState";
import QueryState from "../../components/feedback/QueryState";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import AccountTotals from "../../components/overview/AccountTotals";
import ReleaseCard from "../../components/overview/ReleaseCard";
import ResultCostCard from "../../components/overview/ResultCostCard";
import { useOverview, useReleases } from "../../hooks/reports";

const renderRelease = ({ item }) => <ReleaseCard release={item} />;

const Overview = () => {
    const overview = useOverview();
    const releases = useReleases();

    return (
        <Screen title="Overview" query={overview}>
            <QueryState query={overview}>
                {(totals) => (
                    <PagedList
                        query={releases}
                        renderItem={renderRelease}
                        // Lets a keyboard scroll a list that has no controls.
                        tabIndex={0}
                        header={
                            totals.campaign_count > 0 && (
                                <>
                                    <AccountTotals totals={totals} />
                                    <ResultCostCard resultCosts={totals.result_costs} />
                                    <Text role="heading" aria-level={2} variant="titleMedium">
                                        By release
                                    </Text>
                                </>
                            )
                        }
                        emptyState={
                            <EmptyState
                                icon="chart-box-outline"
                                title="Nothing to total yet"
                                message="Once you pay for a campaign, this shows what you paid, what was spent and what it did."
                            />
                        }
                    />
                )}
            </QueryState>
        </Screen>
    );
};

export default Overview;
