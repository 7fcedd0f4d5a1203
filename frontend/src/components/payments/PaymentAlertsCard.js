import { PAYMENT_ALERTS } from "@cuebrief/domain/accounting";
import { formatDate } from "@cuebrief/domain/dates";
import { CURRENCY, formatCents } from "@cuebrief/domain/money";
import { useNavigation } from "@react-navigation/native";
import { usePaymentAlerts } from "../../hooks/accounting";
import QueryState from "../feedback/QueryState";
import ShowMoreButton from "../feedback/ShowMoreButton";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";

const AlertRow = ({ alert }) => {
    const navigation = useNavigation();
    const { title, instruction } = PAYMENT_ALERTS[alert.kind];
    const amount =
        alert.currency === CURRENCY
            ? `of ${formatCents(alert.amount_cents)}`
            : `in ${alert.currency}`;

    return (
        <ListRow
            icon="alert-outline"
            tone="danger"
            title={`${title} ${amount}`}
            description={`${alert.campaign_reference} · ${formatDate(alert.created_at)}\n${instruction}`}
            onPress={() => navigation.navigate("StaffCampaign", { id: alert.campaign_id })}
        />
    );
};

/** Open payment alerts from any period. Renders nothing if there are none. */
const PaymentAlertsCard = () => {
    const alerts = usePaymentAlerts();
    if (!alerts.data?.length && !alerts.isLoadingError) return null;

    return (
        <SectionCard title="Needs attention">
            <QueryState query={alerts} isInline>
                {(rows) => rows.map((alert) => <AlertRow key={alert.id} alert={alert} />)}
            </QueryState>
            <ShowMoreButton query={alerts} />
        </SectionCard>
    );
};

export default PaymentAlertsCard;
