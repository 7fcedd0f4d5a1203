import { Image, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors } from "../../theme/tokens";

const Logo = ({ color = colors.primary }) => (
    <View style={sharedStyles.row}>
        <Image
            aria-hidden
            source={require("../../../assets/mark.png")}
            tintColor={color}
            style={styles.mark}
        />
        <Text variant="titleLarge" style={{ color }}>
            Cuebrief
        </Text>
    </View>
);

export default Logo;

const styles = StyleSheet.create({
    mark: { width: 30, height: 30 },
});
