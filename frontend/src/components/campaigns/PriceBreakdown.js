import { formatCents } from "@cuebrief/domain/money";
import { FEE_PERCENT, MIN_FEE_CENTS } from "@cuebrief/domain/pricing";
import { Divider } from "react-native-paper";
import Caption from "../common/Caption";
import DetailRow from "../layout/DetailRow";
import SectionCard from "../layout/SectionCard";

const PriceBreakdown = ({ price }) => (
    <SectionCard title="Price">
        <DetailRow label="Advertising budget" value={formatCents(price.ad_budget_cents)} />
        <DetailRow label="Management fee" value={formatCents(price.fee_cents)} />
        <Divider />
        <DetailRow isTotal label="Total" value={formatCents(price.total_cents)} />
        <Caption>
            The budget buys ads. The fee, {FEE_PERCENT}% of the budget and at least $
            {MIN_FEE_CENTS / 100}, pays the team to run them.
        </Caption>
    </SectionCard>
);

export default PriceBreakdown;
