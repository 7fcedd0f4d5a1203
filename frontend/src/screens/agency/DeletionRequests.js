const DeletionRequests = () => null;

export default DeletionRequests;
