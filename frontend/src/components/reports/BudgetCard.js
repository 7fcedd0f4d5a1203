const BudgetCard = () => null;

export default BudgetCard;
