import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { spacing } from "../../theme/tokens";
import Caption from "../common/Caption";
import TintedChip from "../common/TintedChip";
import InitialsAvatar from "./InitialsAvatar";

/** A person's avatar, name and `description`. `chip` is TintedChip's props. `children` end the row. */
const PersonHeading = ({ name, description, chip, tone, children }) => (
    <View style={sharedStyles.spacedRow}>
        <InitialsAvatar name={name} tone={tone} size={40} />
        <View style={styles.text}>
            <View style={[sharedStyles.wrappingRow, styles.nameRow]}>
                <Text variant="labelLarge" style={styles.name}>
                    {name}
                </Text>
                {chip && <TintedChip {...chip} />}
            </View>
            <Caption>{description}</Caption>
        </View>
        {children && <View style={styles.trailing}>{children}</View>}
    </View>
);

export default PersonHeading;

const styles = StyleSheet.create({
    text: { flex: 1, gap: 2 },
    nameRow: { rowGap: spacing.xs },
    // An icon button's padding overhangs the gaps, which leaves more width for the text.
    trailing: { marginLeft: -spacing.md, marginRight: -spacing.sm },
    name: { maxWidth: "100%" },
});
