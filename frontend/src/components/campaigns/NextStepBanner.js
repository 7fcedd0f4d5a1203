import { describeNextStep } from "@cuebrief/domain/nextStep";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useCampaignPayments } from "../../hooks/payments";
import { useRequests } from "../../hooks/requests";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, spacing } from "../../theme/tokens";
import Icon from "../common/Icon";
import ProgressTrack from "../common/ProgressTrack";
import GradientCard from "../layout/GradientCard";

const ACTOR_LABELS = { artist: "Next step: you", staff: "Next step: the team" };

const NextStepBanner = ({ campaign }) => {
    const { data: payments } = useCampaignPayments(campaign.id);
    const { data: requests } = useRequests(campaign);
    const { actor, title, detail, notes, progress } = describeNextStep(campaign, {
        payments,
        requests,
    });

    return (
        <GradientCard>
            <Text variant="labelMedium" style={sharedStyles.onGradientText}>
                {ACTOR_LABELS[actor] ?? "Nothing more to do"}
            </Text>
            <Text variant="titleLarge" style={sharedStyles.onGradientText}>
                {title}
            </Text>
            {progress !== undefined && (
                <ProgressTrack label={title} fraction={progress} isOnGradient />
            )}
            <Text variant="bodyMedium" style={sharedStyles.onGradientText}>
                {detail}
            </Text>
            {notes.map((note) => (
                <View key={note} style={[sharedStyles.row, styles.note]}>
                    <Icon name="information-outline" size={18} color={colors.onPrimary} />
                    <Text
                        variant="labelMedium"
                        style={[sharedStyles.fill, sharedStyles.onGradientText]}
                    >
                        {note}
                    </Text>
                </View>
            ))}
        </GradientCard>
    );
};

export default NextStepBanner;

const styles = StyleSheet.create({
    note: {
        marginTop: spacing.xs,
        paddingTop: spacing.sm + spacing.xs,
        borderTopColor: colors.onGradientTrack,
        borderTopWidth: 1,
    },
});
