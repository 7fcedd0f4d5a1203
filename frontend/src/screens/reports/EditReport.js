const EditReport = () => null;

export default EditReport;
