const PaymentCard = () => null;

export default PaymentCard;
