import { formatSpend } from "@cuebrief/domain/imports";
import { formatCents } from "@cuebrief/domain/money";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, radii, spacing, tones } from "../../theme/tokens";
import DestinationIcon from "../campaigns/DestinationIcon";
import Caption from "../common/Caption";
import Icon from "../common/Icon";
import AdCampaignList from "./AdCampaignList";

const ACTION_LABELS = {
    create: "New draft",
    update: "Updates its draft",
    add_regions: "Adds regions to its draft",
    none: "Already imported",
};

const formatDraftSpend = ({ spend, spend_cents }, currency) => {
    if (spend_cents !== null) return formatCents(spend_cents);
    return spend === null ? null : formatSpend(spend, currency);
};

/** A matched campaign. It expands to the ad campaigns that feed its draft. */
const PlannedDraftRow = ({ draft, ...rowProps }) => {
    const [isExpanded, setIsExpanded] = useState(false);
    const { campaign, action, warnings } = draft;
    const { ad_campaigns, currency } = rowProps.preview;

    return (
        <View style={sharedStyles.tightStack}>
            <TouchableRipple
                role="button"
                aria-expanded={isExpanded}
                borderless
                onPress={() => setIsExpanded(!isExpanded)}
                style={styles.button}
            >
                <View style={sharedStyles.row}>
                    <DestinationIcon destination={campaign.destination} size={32} />
                    <View style={sharedStyles.fill}>
                        <View style={sharedStyles.row}>
                            <Text variant="labelLarge" numberOfLines={1} style={sharedStyles.fill}>
                                {campaign.title}
                            </Text>
                            <Text variant="bodyMedium">{formatDraftSpend(draft, currency)}</Text>
                            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} />
                        </View>
                        <Caption>
                            {campaign.reference} · {ACTION_LABELS[action]}
                        </Caption>
                    </View>
                </View>
            </TouchableRipple>
            {warnings.map((warning) => (
                <Text key={warning} role="note" variant="bodySmall" style={styles.warning}>
                    {warning}
                </Text>
            ))}
            {isExpanded && (
                <View style={styles.details}>
                    <AdCampaignList
                        adCampaigns={ad_campaigns.filter(
                            (item) => item.campaign_id === campaign.id,
                        )}
                        {...rowProps}
                    />
                </View>
            )}
        </View>
    );
};

export default PlannedDraftRow;

const styles = StyleSheet.create({
    button: { margin: -spacing.sm, padding: spacing.sm, borderRadius: radii.md },
    warning: {
        padding: spacing.sm,
        borderRadius: radii.sm,
        backgroundColor: tones.warning.background,
        color: tones.warning.text,
    },
    details: {
        gap: spacing.sm,
        marginLeft: spacing.md,
        paddingLeft: spacing.lg,
        borderLeftColor: colors.border,
        borderLeftWidth: 1,
    },
});
