import { formatNumber } from "@cuebrief/domain/numbers";
import { useState } from "react";
import { StyleSheet } from "react-native";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import DownloadButton from "../common/DownloadButton";
import ModalDialog from "../dialogs/ModalDialog";
import ErrorNotice from "../feedback/ErrorNotice";
import ArtworkImage from "./ArtworkImage";

/** Shows `image` at full size. Its download is named `fileStem` plus the format's extension. */
const ArtworkDialog = ({ image, title, fileStem, onClose }) => {
    // Shown here, because a toast would be behind the dialog.
    const [downloadError, setDownloadError] = useState(null);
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
                    onError={setDownloadError}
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
            <ErrorNotice error={downloadError} />
        </ModalDialog>
    );
};

export default ArtworkDialog;

const styles = StyleSheet.create({
    image: { width: "100%", aspectRatio: 1 },
});
