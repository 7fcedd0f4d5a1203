import AdCampaignRow from "./AdCampaignRow";
import TruncatedList from "./TruncatedList";

/** Lists `adCampaigns`, largest spend first. Other props are AdCampaignRow's. */
const AdCampaignList = ({ adCampaigns, ...rowProps }) => (
    <TruncatedList
        items={[...adCampaigns].sort((a, b) => b.spend - a.spend)}
        renderItem={(adCampaign) => (
            <AdCampaignRow key={adCampaign.key} adCampaign={adCampaign} {...rowProps} />
        )}
    />
);

export default AdCampaignList;
