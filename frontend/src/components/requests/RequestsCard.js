const RequestsCard = () => null;

export default RequestsCard;
