const ConfirmEmailNotice = () => null;

export default ConfirmEmailNotice;
