const BusinessDetails = () => null;

export default BusinessDetails;
