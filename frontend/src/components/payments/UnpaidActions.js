const UnpaidActions = () => null;

export default UnpaidActions;
