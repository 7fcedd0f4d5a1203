import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";

/** Muted secondary text. */
const Caption = ({ style, ...textProps }) => (
    <Text variant="bodySmall" style={[sharedStyles.mutedText, style]} {...textProps} />
);

export default Caption;
