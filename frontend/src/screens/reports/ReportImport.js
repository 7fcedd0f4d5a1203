const ReportImport = () => null;

export default ReportImport;
