import { ENTRY_KIND_LABELS } from "@cuebrief/domain/accounting";
import { formatDate } from "@cuebrief/domain/dates";
import { formatCents } from "@cuebrief/domain/money";
import { formatReceiptNumber } from "@cuebrief/domain/payments";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import Caption from "../common/Caption";
import IconTile from "../common/IconTile";
import PressableCard from "../layout/PressableCard";

const KIND_APPEARANCES = {
    payment: { icon: "arrow-bottom-left", tone: "success" },
    refund: { icon: "arrow-top-right", tone: "accent" },
    refund_reversal: { icon: "arrow-u-left-top", tone: "warning" },
    chargeback: { icon: "bank-outline", tone: "danger" },
    chargeback_reversal: { icon: "bank-outline", tone: "success" },
};

const AccountingEntryCard = ({ entry }) => {
    const navigation = useNavigation();

    return (
        <PressableCard
            onPress={() => navigation.navigate("StaffCampaign", { id: entry.campaign_id })}
        >
            <View style={sharedStyles.spacedRow}>
                <IconTile {...KIND_APPEARANCES[entry.kind]} size={36} />
                <View style={sharedStyles.fill}>
                    <View style={sharedStyles.row}>
                        <Text variant="labelLarge" style={sharedStyles.fill}>
                            {ENTRY_KIND_LABELS[entry.kind]}
                        </Text>
                        <Text variant="labelLarge">{formatCents(entry.net_cents)}</Text>
                    </View>
                    <Text variant="bodyMedium" numberOfLines={1}>
                        {entry.campaign_title}
                    </Text>
                    <Caption numberOfLines={2}>
                        {formatDate(entry.occurred_at)} ·{" "}
                        {formatReceiptNumber(entry.receipt_number)} · {entry.buyer.name}
                    </Caption>
                </View>
            </View>
        </PressableCard>
    );
};

export default memo(AccountingEntryCard);
