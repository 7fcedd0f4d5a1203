import { formatDate } from "@cuebrief/domain/dates";
import { formatCents } from "@cuebrief/domain/money";
import { getUnspentCents } from "@cuebrief/domain/refundDue";
import { useBusinessDetails } from "../../hooks/agency";
import { useBudget } from "../../hooks/reports";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import ModalDialog from "../dialogs/ModalDialog";
import Notice from "../feedback/Notice";
import QueryState, { hasVisibleData } from "../feedback/QueryState";
import OutcomeDialog from "./OutcomeDialog";

const SpendNotice = ({ budget }) =>
    budget.as_of ? (
        <Notice
            icon="cash-refund"
            title={`Unspent budget: ${formatCents(getUnspentCents(budget))}`}
            message={`${formatCents(budget.spent_cents)} of ${formatCents(budget.budget_cents)} spent, as of ${formatDate(budget.as_of)}.`}
        />
    ) : (
        <Notice
            tone="warning"
            title="No spend is reported yet"
            message={`All ${formatCents(budget.budget_cents)} counts as unspent. If the ads spent anything, publish a report first.`}
        />
    );

/** An OutcomeDialog that ends an active campaign, and suggests refunding its unspent budget. */
const UnspentBudgetDialog = ({ campaign, isStopping = false, children, ...dialogProps }) => {
    const { title, onClose } = dialogProps;
    const budget = useBudget(campaign.id);
    const { data: business } = useBusinessDetails();

    // No loading dialog, because iOS can refuse a modal that replaces another.
    if (budget.isLoading) return null;
    if (!hasVisibleData(budget)) {
        return (
            <ModalDialog
                title={title}
                onClose={onClose}
                actions={<ActionButton mode="outlined" label="Cancel" onPress={onClose} />}
            >
                <QueryState query={budget} isInline />
            </ModalDialog>
        );
    }

    // After a full run, a missing report is more likely than a budget that was never spent.
    const defaultRefundCents = isStopping || budget.data.as_of ? getUnspentCents(budget.data) : 0;

    return (
        <OutcomeDialog campaign={campaign} defaultRefundCents={defaultRefundCents} {...dialogProps}>
            {children}
            <SpendNotice budget={budget.data} />
            {business && <Caption>Your policy: {business.unspent_budget_policy}</Caption>}
        </OutcomeDialog>
    );
};

export default UnspentBudgetDialog;
