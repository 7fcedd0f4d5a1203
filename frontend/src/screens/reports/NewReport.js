const NewReport = () => null;

export default NewReport;
