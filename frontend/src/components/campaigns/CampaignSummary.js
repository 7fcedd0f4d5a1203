import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import SectionCard from "../layout/SectionCard";
import CampaignHeading from "./CampaignHeading";
import ReferenceButton from "./ReferenceButton";
import StatusChips from "./StatusChips";

const CampaignSummary = ({ campaign, children }) => (
    <SectionCard>
        <CampaignHeading campaign={campaign} variant="titleLarge" />
        <View role="group" aria-label="Status" style={sharedStyles.wrappingRow}>
            <StatusChips campaign={campaign} />
            <ReferenceButton reference={campaign.reference} style={styles.reference} />
        </View>
        {children}
    </SectionCard>
);

export default CampaignSummary;

const styles = StyleSheet.create({
    reference: { marginLeft: "auto", marginRight: -spacing.sm, marginVertical: -spacing.sm },
});
