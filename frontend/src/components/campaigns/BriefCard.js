import { getCountryName } from "@cuebrief/domain/countries";
import { formatDate } from "@cuebrief/domain/dates";
import { GOAL_LABELS } from "@cuebrief/domain/destinations";
import { ERASED_LINK } from "@cuebrief/domain/links";
import { formatCount } from "@cuebrief/domain/numbers";
import { useReplacementLink } from "../../hooks/requests";
import DetailRow from "../layout/DetailRow";
import SectionCard from "../layout/SectionCard";
import LinkRow from "./LinkRow";

const ContentLink = ({ campaign }) => {
    const replacementLink = useReplacementLink(campaign);
    if (campaign.content_url === ERASED_LINK) return null;
    if (!replacementLink) return <LinkRow label="Content link" url={campaign.content_url} />;

    return (
        <>
            <LinkRow label="Link now in use" url={replacementLink} />
            <DetailRow
                isStacked
                label="Original link, no longer used"
                value={campaign.content_url}
            />
        </>
    );
};

const BriefCard = ({ campaign }) => (
    <SectionCard title="Brief">
        <ContentLink campaign={campaign} />
        <DetailRow label="Goal" value={GOAL_LABELS[campaign.goal]} />
        <DetailRow label="Package" value={campaign.package_name} />
        <DetailRow label="Duration" value={formatCount(campaign.duration_days, "day")} />
        <DetailRow
            label="Preferred start"
            value={campaign.preferred_start_date && formatDate(campaign.preferred_start_date)}
        />
        <DetailRow
            isStacked
            label="Countries"
            value={campaign.countries.map(getCountryName).join(", ")}
        />
        <DetailRow isStacked label="Audience notes" value={campaign.audience_notes} />
    </SectionCard>
);

export default BriefCard;
