import { formatNumber } from "@cuebrief/domain/numbers";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import SectionCard from "../layout/SectionCard";
import AdCampaignList from "./AdCampaignList";

const UnmatchedCard = ({ matches, ...rowProps }) => {
    // A choice removes its row at once, without waiting for the next preview.
    const adCampaigns = rowProps.preview.ad_campaigns.filter(
        ({ key, status }) => status === "unmatched" && !matches.has(key),
    );
    if (adCampaigns.length === 0) return null;

    const keys = adCampaigns.map(({ key }) => key);
    return (
        <SectionCard
            title={`${formatNumber(keys.length)} to match or skip`}
            action={
                keys.length > 1 && (
                    <ActionButton
                        mode="text"
                        compact
                        label="Skip all"
                        onPress={() => rowProps.setMatch(keys, null)}
                    />
                )
            }
        >
            {keys.some(Boolean) && (
                <Caption variant="bodyMedium">
                    Your choices are remembered for the next file.
                </Caption>
            )}
            <AdCampaignList adCampaigns={adCampaigns} {...rowProps} />
        </SectionCard>
    );
};

export default UnmatchedCard;
