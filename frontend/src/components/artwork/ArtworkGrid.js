import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useDisclosure } from "../../hooks/useDisclosure";
import { colors, radii, sizes, spacing } from "../../theme/tokens";
import Caption from "../common/Caption";
import Icon from "../common/Icon";
import ArtworkDialog from "./ArtworkDialog";
import ArtworkImage from "./ArtworkImage";

const TILE_SIZE = 100;

const ArtworkTile = ({ image, number, filePrefix, onRemove }) => {
    const dialog = useDisclosure();

    return (
        <View style={styles.tile}>
            <TouchableRipple
                role="button"
                aria-label={`View image ${number}`}
                borderless
                onPress={dialog.open}
                style={styles.thumbnail}
            >
                <ArtworkImage
                    path={`/artwork/${image.id}/thumbnail`}
                    accessibilityLabel=""
                    style={styles.thumbnail}
                />
            </TouchableRipple>
            {onRemove && (
                <TouchableRipple
                    role="button"
                    aria-label={`Remove image ${number}`}
                    borderless
                    onPress={() => onRemove(image)}
                    style={styles.removeButton}
                >
                    <View style={styles.removeBadge}>
                        <Icon name="close" size={16} color={colors.text} />
                    </View>
                </TouchableRipple>
            )}
            {image.added_after_payment && <Caption>After payment</Caption>}
            {dialog.isOpen && (
                <ArtworkDialog
                    image={image}
                    title={`Image ${number}`}
                    fileStem={`${filePrefix}-${number}`}
                    onClose={dialog.close}
                />
            )}
        </View>
    );
};

/** Thumbnails that open at full size. Each image that satisfies `canRemove` has a remove button. */
const ArtworkGrid = ({ images, filePrefix = "artwork", canRemove = () => true, onRemove }) =>
    images.length > 0 && (
        <View style={styles.grid}>
            {images.map((image, index) => (
                <ArtworkTile
                    key={image.id}
                    image={image}
                    number={index + 1}
                    filePrefix={filePrefix}
                    onRemove={canRemove(image) ? onRemove : undefined}
                />
            ))}
        </View>
    );

export default ArtworkGrid;

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    tile: { width: TILE_SIZE, gap: spacing.xs },
    thumbnail: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.md },
    removeButton: {
        position: "absolute",
        top: 0,
        right: 0,
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: "flex-end",
        padding: spacing.xs,
        borderRadius: radii.md,
    },
    removeBadge: {
        padding: spacing.xs,
        borderRadius: radii.round,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
});
