import { DESTINATIONS } from "@cuebrief/domain/destinations";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import Caption from "../common/Caption";
import DestinationIcon from "./DestinationIcon";

/** A campaign's icon, title, destination, artist and release. `children` follow on the same row. */
const CampaignHeading = ({ campaign, variant = "titleMedium", numberOfLines, children }) => {
    const { destination, title, artist_name, release_name } = campaign;
    const subtitle = [DESTINATIONS[destination].label, artist_name, release_name].filter(Boolean);

    return (
        <View style={sharedStyles.spacedRow}>
            <DestinationIcon destination={destination} />
            <View style={sharedStyles.fill}>
                <Text variant={variant} numberOfLines={numberOfLines}>
                    {title}
                </Text>
                <Caption numberOfLines={numberOfLines}>{subtitle.join(" · ")}</Caption>
            </View>
            {children}
        </View>
    );
};

export default CampaignHeading;
