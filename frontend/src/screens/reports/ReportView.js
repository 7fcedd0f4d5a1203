const ReportView = () => null;

export default ReportView;
