import { formatCount } from "@cuebrief/domain/numbers";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";

const LeftOutCard = ({ preview: { left_out, ad_campaigns } }) => {
    const otherCount = ad_campaigns.filter(({ status }) => status === "other_campaign").length;
    if (left_out.length + otherCount === 0) return null;

    return (
        <SectionCard title="Left out">
            {otherCount > 0 && (
                <ListRow
                    title={formatCount(otherCount, "ad campaign")}
                    description="For other campaigns. Import from the Reports tab to include them."
                />
            )}
            {left_out.map(({ subject, reason }) => (
                <ListRow key={reason} title={subject} description={reason} />
            ))}
        </SectionCard>
    );
};

export default LeftOutCard;
