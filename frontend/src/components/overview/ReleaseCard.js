import { DESTINATIONS } from "@cuebrief/domain/destinations";
import { FIGURES } from "@cuebrief/domain/figures";
import { formatReportedSpend } from "@cuebrief/domain/measures";
import { formatCents } from "@cuebrief/domain/money";
import { formatCount, formatNumber } from "@cuebrief/domain/numbers";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme/tokens";
import Caption from "../common/Caption";
import DetailRow from "../layout/DetailRow";
import SectionCard from "../layout/SectionCard";

const describeRelease = ({ artist_name, campaign_count, destinations }) => {
    const labels = destinations.map((destination) => DESTINATIONS[destination].label);
    const campaigns = `${formatCount(campaign_count, "campaign")} on ${labels.join(", ")}`;
    return artist_name ? `${artist_name} · ${campaigns}` : campaigns;
};

const ReleaseCard = ({ release }) => (
    <SectionCard title={release.release_name || "No release name"}>
        <Caption style={styles.subtitle}>{describeRelease(release)}</Caption>
        <DetailRow label="Paid, with fees" value={formatCents(release.paid_cents)} />
        <DetailRow label="Spent on ads" value={formatReportedSpend(release.spent_cents)} />
        {Object.entries(release.figures).map(([figureId, count]) => (
            <DetailRow key={figureId} label={FIGURES[figureId].label} value={formatNumber(count)} />
        ))}
    </SectionCard>
);

export default memo(ReleaseCard);

const styles = StyleSheet.create({
    // Closes the card's gap under its title.
    subtitle: { marginTop: -spacing.md },
});
