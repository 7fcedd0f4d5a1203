import { formatNumber } from "@cuebrief/domain/numbers";
import { StyleSheet } from "react-native";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import DownloadButton from "../common/DownloadButton";
import ModalDialog from "../dialogs/ModalDialog";
import ArtworkImage from "./ArtworkImage";

/** Shows `image` at full size. Its download is named `fileStem` plus the format's extension. */
const ArtworkDialog = ({ image, title, fileStem, onClose }) => {
    const path = `/artwork/${image.id}`;
    const format = image.content_type.replace("image/", "");

    return (
        <ModalDialog
            title={title}
            onClose={onClose}
            actions={[
                <DownloadButton
                    key="download"
                    label="Download"
                    path={path}
                    fileName={`${fileStem}.${format}`}
                />,
                <ActionButton key="close" label="Close" onPress={onClose} />,
            ]}
        >
            <ArtworkImage
                path={path}
                accessibilityLabel={title}
                contentFit="contain"
                style={styles.image}
            />
            <Caption>
                {format.toUpperCase()}, {formatNumber(image.width)} × {formatNumber(image.height)}{" "}
                pixels
            </Caption>
        </ModalDialog>
    );
};

export default ArtworkDialog;

const styles = StyleSheet.create({
    image: { width: "100%", aspectRatio: 1 },
});
