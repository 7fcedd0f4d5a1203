import { formatDateTime } from "@cuebrief/domain/dates";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";
import PaymentSummary from "./PaymentSummary";

const PaymentHistoryCard = ({ payment }) => {
    const navigation = useNavigation();

    return (
        <SectionCard>
            <ListRow
                title={payment.campaign_title}
                description={`${formatDateTime(payment.created_at)} · ${payment.campaign_reference}`}
                onPress={() => navigation.navigate("CampaignDetail", { id: payment.campaign_id })}
            />
            <PaymentSummary payment={payment} />
        </SectionCard>
    );
};

export default memo(PaymentHistoryCard);
