const ReportDrafts = () => null;

export default ReportDrafts;
