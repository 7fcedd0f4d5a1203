const ReportsCard = () => null;

export default ReportsCard;
