import { describeSource, RESULTS_DISCLAIMER } from "@cuebrief/domain/reportText";
import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native-paper";
import { useSession } from "../../context/SessionContext";
import { DESTINATION_APPEARANCES } from "../../theme/appearances";
import Caption from "../common/Caption";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";

const AboutReportCard = ({ report }) => {
    const navigation = useNavigation();
    const campaignScreen = useSession().isStaff ? "StaffCampaign" : "CampaignDetail";
    const { id, title, reference, destination } = report.campaign;

    return (
        <SectionCard title="About this report">
            <ListRow
                {...DESTINATION_APPEARANCES[destination]}
                title={title}
                description={`Campaign ${reference}`}
                onPress={() => navigation.navigate(campaignScreen, { id }, { pop: true })}
            />
            <Text variant="bodyMedium">{describeSource(report)}</Text>
            <Caption>{RESULTS_DISCLAIMER}</Caption>
        </SectionCard>
    );
};

export default AboutReportCard;
