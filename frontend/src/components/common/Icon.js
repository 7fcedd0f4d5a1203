import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons";
import { colors } from "../../theme/tokens";

// Hidden from screen readers, because the glyph would otherwise join its control's name.
const Icon = ({ name, size = 20, color = colors.textMuted }) => (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
);

export default Icon;
