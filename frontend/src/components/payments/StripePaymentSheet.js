const StripePaymentSheet = () => null;

export default StripePaymentSheet;
