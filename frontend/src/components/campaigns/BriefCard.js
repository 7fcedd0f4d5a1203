import { getCountryName } from "@cuebrief/domain/countries";
import { formatDate } from "@cuebrief/domain/dates";
import { GOAL_LABELS } from "@cuebrief/domain/destinations";
import { formatCount } from "@cuebrief/domain/numbers";
import DetailRow from "../layout/DetailRow";
import SectionCard from "../layout/SectionCard";
import LinkRow from "./LinkRow";

const BriefCard = ({ campaign }) => (
    <SectionCard title="Brief">
        <LinkRow label="Content link" url={campaign.content_url} />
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
