import { formatCents } from "@cuebrief/domain/money";
import ActionButton from "../common/ActionButton";
import Notice from "../feedback/Notice";
import OfflineHint from "../feedback/OfflineHint";
import ButtonRow from "../layout/ButtonRow";

const CheckoutFooter = ({ totalCents, notice, isBusy, onPay }) => (
    <>
        {notice && <Notice {...notice} />}
        <ButtonRow>
            <ActionButton
                icon="lock-outline"
                label={`Pay ${formatCents(totalCents)}`}
                needsConnection
                isBusy={isBusy}
                onPress={onPay}
            />
        </ButtonRow>
        <OfflineHint action="pay" />
    </>
);

export default CheckoutFooter;
