import { formatCents } from "@cuebrief/domain/money";
import { getStatusAppearance } from "../../theme/appearances";
import TintedChip from "../common/TintedChip";

/** A campaign's status and any refund owed. Place it in a wrapping row. */
const StatusChips = ({ campaign }) => (
    <>
        <TintedChip {...getStatusAppearance(campaign)} />
        {campaign.refund_owed_cents > 0 && (
            <TintedChip
                tone="accent"
                icon="cash-refund"
                label={`Refund owed: ${formatCents(campaign.refund_owed_cents)}`}
            />
        )}
    </>
);

export default StatusChips;
