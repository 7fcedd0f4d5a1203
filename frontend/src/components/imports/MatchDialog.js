import { useState } from "react";
import { useQueue } from "../../hooks/queue";
import { getStatusAppearance } from "../../theme/appearances";
import CampaignRow from "../campaigns/CampaignRow";
import Caption from "../common/Caption";
import EmptyState from "../feedback/EmptyState";
import SearchDialog from "../forms/SearchDialog";
import { getAdCampaignName } from "./AdCampaignRow";

const describeCampaign = (campaign) =>
    [
        campaign.reference,
        getStatusAppearance(campaign).label,
        campaign.artist_name || campaign.owner_name,
    ].join(" · ");

const MatchDialog = ({ adCampaign, onSelect, onClose }) => {
    const [searchText, setSearchText] = useState();
    const campaigns = useQueue(searchText ? { q: searchText } : { status: "active" });

    const renderCampaign = ({ item: campaign }) => (
        <CampaignRow
            destination={campaign.destination}
            title={campaign.title}
            subtitle={describeCampaign(campaign)}
            onPress={() => {
                onSelect(campaign.id);
                onClose();
            }}
        />
    );

    return (
        <SearchDialog
            title="Match to a campaign"
            searchLabel="Search all campaigns"
            onSearch={setSearchText}
            query={campaigns}
            renderItem={renderCampaign}
            emptyState={
                <EmptyState
                    icon="magnify"
                    tone="neutral"
                    title={searchText ? "No matches" : "No active campaigns"}
                    message="Search by title, artist or reference."
                />
            }
            onClose={onClose}
        >
            <Caption variant="bodyMedium" numberOfLines={2}>
                {getAdCampaignName(adCampaign)}
            </Caption>
        </SearchDialog>
    );
};

export default MatchDialog;
