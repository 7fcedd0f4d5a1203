const StaffPayments = () => null;

export default StaffPayments;
