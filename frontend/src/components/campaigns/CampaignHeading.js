import { DESTINATIONS } from "@cuebrief/domain/destinations";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import Caption from "../common/Caption";
import DestinationIcon from "./DestinationIcon";

/** A campaign's icon, title, destination, artist and release. */
const CampaignHeading = ({ campaign }) => {
    const { destination, title, artist_name, release_name } = campaign;
    const subtitle = [DESTINATIONS[destination].label, artist_name, release_name].filter(Boolean);

    return (
        <View style={sharedStyles.spacedRow}>
            <DestinationIcon destination={destination} />
            <View style={sharedStyles.fill}>
                <Text variant="titleMedium" numberOfLines={2}>
                    {title}
                </Text>
                <Caption numberOfLines={2}>{subtitle.join(" · ")}</Caption>
            </View>
        </View>
    );
};

export default CampaignHeading;
