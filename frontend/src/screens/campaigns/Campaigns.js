import { STATUS_LABELS } from "@cuebrief/domain/statuses";
import { useState } from "react";
import { StyleSheet } from "react-native";
import ConfirmEmailNotice from "../../components/account/ConfirmEmailNotice";
import CampaignCard from "../../components/campaigns/CampaignCard";
import ActionButton from "../../components/common/ActionButton";
import ChipGroup from "../../components/common/ChipGroup";
import EmptyState from "../../components/feedback/EmptyState";
import SearchField from "../../components/forms/SearchField";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import { useCampaigns } from "../../hooks/campaigns";
import { radii, shadows, spacing } from "../../theme/tokens";

const FLOATING_BUTTON_HEIGHT = 56;

const STATUS_OPTIONS = [
    { value: undefined, label: "All" },
    ...Object.entries(STATUS_LABELS).map(([value, label]) => ({ value, label })),
];

const renderCard = ({ item }) => <CampaignCard campaign={item} />;

const Campaigns = ({ navigation }) => {
    const [status, setStatus] = useState();
    const [searchText, setSearchText] = useState();
    const campaigns = useCampaigns({ status, q: searchText });
    const hasNoCampaigns = campaigns.data?.length === 0 && !status && !searchText;

    const createButtonProps = {
        label: "Create",
        icon: "plus",
        needsConnection: true,
        onPress: () => navigation.navigate("NewCampaign"),
    };

    const emptyState = hasNoCampaigns ? (
        <EmptyState
            icon="bullhorn-outline"
            title="No campaigns yet"
            message="Paste a link to your release and choose a budget. You see the full price before you pay."
        >
            <ActionButton {...createButtonProps} />
        </EmptyState>
    ) : (
        <EmptyState
            icon="magnify"
            tone="neutral"
            title="No matches"
            message="Try another search or status."
        />
    );

    return (
        <Screen
            title="Campaigns"
            query={campaigns}
            actions={
                !hasNoCampaigns && (
                    <ActionButton
                        mode="text"
                        compact
                        icon="chart-box-outline"
                        label="Overview"
                        onPress={() => navigation.navigate("Overview")}
                    />
                )
            }
        >
            <PagedList
                query={campaigns}
                renderItem={renderCard}
                emptyState={emptyState}
                contentStyle={styles.list}
                header={
                    <>
                        <ConfirmEmailNotice />
                        {!hasNoCampaigns && (
                            <>
                                <SearchField label="Search campaigns" onSearch={setSearchText} />
                                <ChipGroup
                                    isScrollable
                                    label="Status"
                                    options={STATUS_OPTIONS}
                                    value={status}
                                    onChange={setStatus}
                                />
                            </>
                        )}
                    </>
                }
            />
            {!hasNoCampaigns && (
                <ActionButton
                    {...createButtonProps}
                    style={styles.floatingButton}
                    contentStyle={styles.floatingButtonContent}
                />
            )}
        </Screen>
    );
};

export default Campaigns;

const styles = StyleSheet.create({
    list: { paddingBottom: FLOATING_BUTTON_HEIGHT + spacing.xl },
    floatingButton: {
        position: "absolute",
        right: spacing.md,
        bottom: spacing.md,
        borderRadius: radii.lg,
        boxShadow: shadows.floating,
    },
    floatingButtonContent: { minHeight: FLOATING_BUTTON_HEIGHT },
});
