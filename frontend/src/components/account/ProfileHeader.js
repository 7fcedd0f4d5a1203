import { formatDate } from "@cuebrief/domain/dates";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import GradientCard from "../layout/GradientCard";
import InitialsAvatar from "./InitialsAvatar";

const ROLE_LABELS = { artist: "Artist", staff: "Team member" };

const ProfileHeader = ({ user }) => (
    <GradientCard>
        <View style={sharedStyles.spacedRow}>
            <InitialsAvatar name={user.display_name} size={64} />
            <View style={sharedStyles.fill}>
                <Text variant="titleLarge" numberOfLines={2} style={sharedStyles.onGradientText}>
                    {user.display_name}
                </Text>
                <Text variant="bodyMedium" style={sharedStyles.onGradientText}>
                    {`${user.is_admin ? "Admin" : ROLE_LABELS[user.role]} · Joined ${formatDate(user.created_at)}`}
                </Text>
            </View>
        </View>
    </GradientCard>
);

export default ProfileHeader;
