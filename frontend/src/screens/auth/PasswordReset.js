const PasswordReset = () => null;

export default PasswordReset;
