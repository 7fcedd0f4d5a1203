import { formatRecentTime } from "@cuebrief/domain/dates";
import { formatCents } from "@cuebrief/domain/money";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import Caption from "../common/Caption";
import PressableCard from "../layout/PressableCard";
import CampaignHeading from "./CampaignHeading";
import StatusChips from "./StatusChips";

const CampaignCard = ({ campaign }) => {
    const navigation = useNavigation();

    return (
        <PressableCard onPress={() => navigation.navigate("CampaignDetail", { id: campaign.id })}>
            <CampaignHeading campaign={campaign} />
            <View style={sharedStyles.tightStack}>
                <View style={sharedStyles.row}>
                    <View style={[sharedStyles.wrappingRow, sharedStyles.fill]}>
                        <StatusChips campaign={campaign} />
                    </View>
                    <Text variant="labelLarge">{formatCents(campaign.total_cents)}</Text>
                </View>
                <Caption>Updated {formatRecentTime(campaign.updated_at)}</Caption>
            </View>
        </PressableCard>
    );
};

export default memo(CampaignCard);
