import { formatSpend } from "@cuebrief/domain/imports";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";

const SOURCE_LABELS = {
    reference: "By reference",
    manual: "Your choice",
    remembered: "Remembered",
};

export const getAdCampaignName = ({ name }) => name || "Rows with no campaign name";

const listActions = (adCampaign, { campaignId, setMatch, onSearch }) => {
    const { key, status, source } = adCampaign;
    if (source === "manual") return [{ label: "Undo", onPress: () => setMatch([key], undefined) }];

    const skip = { label: "Skip", onPress: () => setMatch([key], null) };
    // An import for one campaign has nothing to search for.
    const match = campaignId
        ? { label: "Include", onPress: () => setMatch([key], campaignId) }
        : { label: "Match", onPress: () => onSearch(adCampaign) };
    if (status === "unmatched") return [skip, { ...match, mode: "contained-tonal" }];
    if (status === "skipped") return [match];
    return campaignId ? [skip] : [skip, { ...match, label: "Move" }];
};

const AdCampaignRow = ({ adCampaign, preview, ...actionProps }) => {
    const { spend, source, hint } = adCampaign;
    const name = getAdCampaignName(adCampaign);
    const facts = [spend !== null && formatSpend(spend, preview.currency), SOURCE_LABELS[source]];

    return (
        <View role="group" aria-label={name} style={sharedStyles.wrappingRow}>
            <View style={styles.text}>
                <Text variant="bodyMedium" numberOfLines={5}>
                    {name}
                </Text>
                <Caption>{facts.filter(Boolean).join(" · ")}</Caption>
                {hint && <Caption>{hint}</Caption>}
            </View>
            <View style={styles.actions}>
                {listActions(adCampaign, actionProps).map((action) => (
                    <ActionButton
                        key={action.label}
                        compact
                        mode="text"
                        style={styles.button}
                        {...action}
                    />
                ))}
            </View>
        </View>
    );
};

export default AdCampaignRow;

const styles = StyleSheet.create({
    text: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
    actions: { flexDirection: "row", marginLeft: "auto" },
    button: { minWidth: 68 },
});
