import BusinessForm from "../../components/agency/BusinessForm";
import { hasVisibleData } from "../../components/feedback/QueryState";
import QueryScreen from "../../components/layout/QueryScreen";
import { useBusinessDetails } from "../../hooks/agency";

const TITLE = "Business details";

const BusinessDetails = () => {
    const business = useBusinessDetails();
    if (!hasVisibleData(business)) return <QueryScreen title={TITLE} query={business} />;

    return <BusinessForm title={TITLE} details={business.data} />;
};

export default BusinessDetails;
