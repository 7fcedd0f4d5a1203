import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useIsWide } from "../../hooks/useIsWide";
import { sharedStyles } from "../../theme/sharedStyles";

/** Buttons, with the main one last. They fill a phone's width and align right on a wide screen. */
const ButtonRow = ({ children }) => {
    const isWide = useIsWide();

    return (
        <View style={[sharedStyles.wrappingRow, styles.row]}>
            {Children.map(
                children,
                (button) =>
                    button && <View style={isWide ? styles.wideCell : styles.cell}>{button}</View>,
            )}
        </View>
    );
};

export default ButtonRow;

const styles = StyleSheet.create({
    row: { justifyContent: "flex-end" },
    cell: { flexGrow: 1, maxWidth: "100%" },
    wideCell: { minWidth: 120 },
});
