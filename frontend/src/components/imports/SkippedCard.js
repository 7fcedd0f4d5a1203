import { formatNumber } from "@cuebrief/domain/numbers";
import SectionCard from "../layout/SectionCard";
import AdCampaignList from "./AdCampaignList";

const SkippedCard = (rowProps) => {
    const adCampaigns = rowProps.preview.ad_campaigns.filter(({ status }) => status === "skipped");
    if (adCampaigns.length === 0) return null;

    return (
        <SectionCard title={`${formatNumber(adCampaigns.length)} skipped`}>
            <AdCampaignList adCampaigns={adCampaigns} {...rowProps} />
        </SectionCard>
    );
};

export default SkippedCard;
