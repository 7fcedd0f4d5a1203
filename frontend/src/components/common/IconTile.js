import { StyleSheet, View } from "react-native";
import { tones } from "../../theme/tokens";
import Icon from "./Icon";

const IconTile = ({ icon, tone = "primary", size = 44 }) => {
    const { background, text } = tones[tone];
    const shape = { width: size, height: size, borderRadius: size * 0.3 };

    return (
        <View style={[styles.tile, shape, { backgroundColor: background }]}>
            <Icon name={icon} size={Math.round(size * 0.55)} color={text} />
        </View>
    );
};

export default IconTile;

const styles = StyleSheet.create({
    tile: { alignItems: "center", justifyContent: "center" },
});
