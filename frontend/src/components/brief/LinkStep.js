import { selectDestination } from "@cuebrief/domain/briefForm";
import { DESTINATION_IDS, DESTINATIONS } from "@cuebrief/domain/destinations";
import { useWatch } from "react-hook-form";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { useIsWide } from "../../hooks/useIsWide";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import DestinationIcon from "../campaigns/DestinationIcon";
import Notice from "../feedback/Notice";
import SectionCard from "../layout/SectionCard";
import ContentLinkField from "./ContentLinkField";
import OptionTile from "./OptionTile";

const MIN_TILE_WIDTH = 72;

const LinkStep = ({ form, packages, registerField }) => {
    const destination = useWatch({ control: form.control, name: "destination" });
    const { fontScale } = useWindowDimensions();
    const tileSize = { flexBasis: useIsWide() ? 0 : "30%", minWidth: MIN_TILE_WIDTH * fontScale };

    const changeDestination = (id) =>
        form.setFields(selectDestination(form.getValues(), id, packages));

    return (
        <SectionCard title="Where is your content?">
            <View role="radiogroup" aria-label="Destination" style={sharedStyles.wrappingRow}>
                {DESTINATION_IDS.map((id) => (
                    <OptionTile
                        key={id}
                        label={DESTINATIONS[id].label}
                        isSelected={id === destination}
                        onPress={() => changeDestination(id)}
                        style={[styles.tile, tileSize]}
                        contentStyle={styles.tileContent}
                    >
                        <DestinationIcon destination={id} size={36} />
                        <Text variant="labelMedium">{DESTINATIONS[id].label}</Text>
                    </OptionTile>
                ))}
            </View>
            {destination === "spotify" && (
                <Notice
                    tone="info"
                    title="Traffic to your link only"
                    message="Social ads send people to your music link. We don't sell streams or promise playlist placement."
                />
            )}
            <View ref={registerField("content_url")} style={sharedStyles.tightStack}>
                <ContentLinkField
                    form={form}
                    destination={destination}
                    onChangeDestination={changeDestination}
                />
            </View>
        </SectionCard>
    );
};

export default LinkStep;

const styles = StyleSheet.create({
    tile: { flexGrow: 1, paddingHorizontal: 0 },
    tileContent: { alignItems: "center", gap: spacing.xs },
});
