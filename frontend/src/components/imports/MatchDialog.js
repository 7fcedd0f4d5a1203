import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useQueue } from "../../hooks/queue";
import { DESTINATION_APPEARANCES, getStatusAppearance } from "../../theme/appearances";
import { spacing } from "../../theme/tokens";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import ModalDialog from "../dialogs/ModalDialog";
import SearchField from "../forms/SearchField";
import ListRow from "../layout/ListRow";
import PagedList from "../layout/PagedList";
import { getAdCampaignName } from "./AdCampaignRow";

const describeCampaign = (campaign) =>
    [
        campaign.reference,
        campaign.artist_name || campaign.owner_name,
        getStatusAppearance(campaign).label,
    ].join(" · ");

const MatchDialog = ({ adCampaign, onSelect, onClose }) => {
    const [searchText, setSearchText] = useState();
    const campaigns = useQueue(searchText ? { q: searchText } : { status: "active" });

    const renderCampaign = ({ item: campaign }) => (
        <ListRow
            {...DESTINATION_APPEARANCES[campaign.destination]}
            title={campaign.title}
            description={describeCampaign(campaign)}
            onPress={() => {
                onSelect(campaign.id);
                onClose();
            }}
        />
    );

    return (
        <ModalDialog
            title="Match to a campaign"
            isScrollable={false}
            onClose={onClose}
            actions={<ActionButton mode="outlined" label="Cancel" onPress={onClose} />}
        >
            <Caption variant="bodyMedium" numberOfLines={2}>
                {getAdCampaignName(adCampaign)}
            </Caption>
            <SearchField label="Search all campaigns" onSearch={setSearchText} />
            <View style={styles.list}>
                <PagedList
                    query={campaigns}
                    renderItem={renderCampaign}
                    emptyState={
                        <Caption>No campaigns found. Search by title, artist or reference.</Caption>
                    }
                    contentStyle={styles.listContent}
                />
            </View>
        </ModalDialog>
    );
};

export default MatchDialog;

const styles = StyleSheet.create({
    list: { height: 320, flexShrink: 1, marginHorizontal: -spacing.sm },
    listContent: { gap: spacing.md, padding: spacing.sm },
});
