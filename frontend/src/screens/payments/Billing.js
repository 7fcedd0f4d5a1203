const Billing = () => null;

export default Billing;
