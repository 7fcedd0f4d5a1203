import { Avatar } from "react-native-paper";
import { fonts, tones } from "../../theme/tokens";

const getInitials = (name) => {
    const [first, ...others] = name.split(" ").map(([character]) => character);
    return (first + (others.at(-1) ?? "")).toUpperCase();
};

const InitialsAvatar = ({ name, size, tone = "primary" }) => (
    <Avatar.Text
        aria-hidden
        label={getInitials(name)}
        size={size}
        color={tones[tone].text}
        maxFontSizeMultiplier={1}
        labelStyle={{ fontFamily: fonts.semibold, fontSize: size * 0.38 }}
        style={{ backgroundColor: tones[tone].background }}
    />
);

export default InitialsAvatar;
