import { DESTINATIONS } from "@cuebrief/domain/destinations";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import Caption from "../common/Caption";
import SectionCard from "../layout/SectionCard";
import DestinationIcon from "./DestinationIcon";
import ReferenceButton from "./ReferenceButton";
import StatusChips from "./StatusChips";

const CampaignSummary = ({ campaign, children }) => {
    const { destination, reference, title, artist_name, release_name } = campaign;
    const subtitle = [artist_name, release_name].filter(Boolean).join(" · ");

    return (
        <SectionCard>
            <View style={sharedStyles.tightStack}>
                <View style={sharedStyles.wrappingRow}>
                    <DestinationIcon destination={destination} size={32} />
                    <Text variant="labelLarge">{DESTINATIONS[destination].label}</Text>
                    <ReferenceButton reference={reference} style={styles.reference} />
                </View>
                <View>
                    <Text variant="titleLarge">{title}</Text>
                    {subtitle !== "" && <Caption>{subtitle}</Caption>}
                </View>
                <View role="group" aria-label="Status" style={sharedStyles.wrappingRow}>
                    <StatusChips campaign={campaign} />
                </View>
            </View>
            {children}
        </SectionCard>
    );
};

export default CampaignSummary;

const styles = StyleSheet.create({
    reference: { marginLeft: "auto", marginRight: -spacing.md, marginVertical: -spacing.sm },
});
