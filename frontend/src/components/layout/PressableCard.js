import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";

const PressableCard = ({ style, children, ...rippleProps }) => (
    <TouchableRipple role="button" borderless style={[sharedStyles.card, style]} {...rippleProps}>
        <View style={sharedStyles.stack}>{children}</View>
    </TouchableRipple>
);

export default PressableCard;
