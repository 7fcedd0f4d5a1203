import { useNavigation } from "@react-navigation/native";
import { useBusinessDetails } from "../../hooks/agency";
import ActionButton from "../common/ActionButton";
import Notice from "../feedback/Notice";

/** Warns an admin until the business has an address and a support email. */
const BusinessDetailsNotice = () => {
    const navigation = useNavigation();
    const { data: business } = useBusinessDetails();
    if (!business || (business.address && business.support_email)) return null;

    return (
        <Notice
            tone="warning"
            title={`Your receipts have no ${business.address ? "support email" : "address"}`}
            message={`They name the seller as “${business.name}”, and can't be changed once issued.`}
        >
            <ActionButton
                mode="outlined"
                label="Add business details"
                onPress={() => navigation.navigate("BusinessDetails")}
            />
        </Notice>
    );
};

export default BusinessDetailsNotice;
