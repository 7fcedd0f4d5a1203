import { formatDate } from "@cuebrief/domain/dates";
import { formatReportedSpend } from "@cuebrief/domain/measures";
import { formatCents } from "@cuebrief/domain/money";
import { Divider } from "react-native-paper";
import { useBudget } from "../../hooks/reports";
import Caption from "../common/Caption";
import ProgressTrack from "../common/ProgressTrack";
import Notice from "../feedback/Notice";
import QueryState from "../feedback/QueryState";
import DetailRow from "../layout/DetailRow";
import SectionCard from "../layout/SectionCard";

const formatOptionalCents = (cents) => cents > 0 && formatCents(cents);

const BudgetRows = ({ campaign, budget }) => (
    <>
        <DetailRow label="Advertising budget" value={formatCents(budget.budget_cents)} />
        <DetailRow label="Spent" value={formatReportedSpend(budget.spent_cents)} />
        <DetailRow label="Refunded" value={formatOptionalCents(budget.refunded_cents)} />
        <DetailRow
            label="Returned by the bank"
            value={formatOptionalCents(campaign.charged_back_cents)}
        />
    </>
);

const ReportedBudget = ({ campaign, budget }) => {
    const overspendCents = budget.spent_cents - budget.budget_cents;

    return (
        <>
            <ProgressTrack
                label="Budget spent"
                fraction={budget.spent_cents / budget.budget_cents}
            />
            <BudgetRows campaign={campaign} budget={budget} />
            <Divider />
            <DetailRow isTotal label="Remaining" value={formatCents(budget.remaining_cents)} />
            {overspendCents > 0 && (
                <Notice
                    message={`The ads cost ${formatCents(overspendCents)} more than the budget. There is no extra charge.`}
                />
            )}
            <Caption>As of {formatDate(budget.as_of)}, from the team's published reports.</Caption>
        </>
    );
};

const BudgetCard = ({ campaign }) => {
    const budgetQuery = useBudget(campaign.id);
    // Until ads run or spend is reported, the price breakdown already says everything.
    if (!campaign.work_started && !budgetQuery.data?.as_of) return null;

    return (
        <SectionCard title="Budget">
            <QueryState query={budgetQuery} isInline>
                {(budget) =>
                    budget.as_of ? (
                        <ReportedBudget campaign={campaign} budget={budget} />
                    ) : (
                        <>
                            <BudgetRows campaign={campaign} budget={budget} />
                            <Caption>Spend appears here once the team reports it.</Caption>
                        </>
                    )
                }
            </QueryState>
        </SectionCard>
    );
};

export default BudgetCard;
