import { formatCents } from "@cuebrief/domain/money";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../theme/tokens";
import DetailRow from "../layout/DetailRow";

/** The fee and total of `price`, or dashes if there is none. `children` are rows above them. */
const PackagePrice = ({ price, children }) => (
    <View style={styles.price}>
        {children}
        <DetailRow label="Management fee" value={price ? formatCents(price.fee_cents) : "–"} />
        <DetailRow
            isTotal
            label="Artist pays"
            value={price ? formatCents(price.total_cents) : "–"}
        />
    </View>
);

export default PackagePrice;

const styles = StyleSheet.create({
    price: {
        gap: spacing.xs,
        padding: spacing.sm + spacing.xs,
        borderRadius: radii.md,
        backgroundColor: colors.surfaceMuted,
    },
});
