import { View } from "react-native";
import { Text } from "react-native-paper";
import { useIsWide } from "../../hooks/useIsWide";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors } from "../../theme/tokens";
import Icon from "../common/Icon";
import Logo from "../common/Logo";

const FEATURES = [
    { icon: "credit-card-check-outline", text: "See the budget and the fee, then pay once." },
    { icon: "account-check-outline", text: "People review and run every campaign." },
    { icon: "chart-box-outline", text: "Reports show where your money went." },
];

const ProductIntro = () => {
    const isWide = useIsWide();

    return (
        <>
            <Logo color={colors.onPrimary} />
            <Text
                variant={isWide ? "displaySmall" : "titleLarge"}
                style={sharedStyles.onGradientText}
            >
                Real ads for your release, with every dollar accounted for.
            </Text>
            {isWide &&
                FEATURES.map(({ icon, text }) => (
                    <View key={icon} style={sharedStyles.spacedRow}>
                        <Icon name={icon} size={24} color={colors.onPrimary} />
                        <Text variant="bodyLarge" style={sharedStyles.onGradientText}>
                            {text}
                        </Text>
                    </View>
                ))}
        </>
    );
};

export default ProductIntro;
