import { MAX_ARTWORK_BYTES, MAX_ARTWORK_COUNT } from "@cuebrief/domain/artwork";
import { MEGABYTE } from "@cuebrief/domain/uploads";
import { View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { sharedStyles } from "../../theme/sharedStyles";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import ProgressTrack from "../common/ProgressTrack";
import Notice from "../feedback/Notice";
import ListRow from "../layout/ListRow";

const LIMITS = `Up to ${MAX_ARTWORK_COUNT} images, ${MAX_ARTWORK_BYTES / MEGABYTE} MB each`;

// A file that is too large or unreadable would fail in the same way again.
const isRetryable = ({ asset, error }) =>
    !(asset.fileSize > MAX_ARTWORK_BYTES || error.status === 413 || error.status === 422);

const UploadStatus = ({ upload, uploader }) => {
    const fileName = upload.asset.fileName ?? "your image";

    if (upload.error) {
        return (
            <Notice tone="danger" title={`Couldn't add ${fileName}`} message={upload.error.message}>
                {isRetryable(upload) && (
                    <ActionButton
                        mode="outlined"
                        label="Retry"
                        needsConnection
                        onPress={() => uploader.sendUpload(upload)}
                    />
                )}
                <ActionButton
                    mode="outlined"
                    label="Dismiss"
                    onPress={() => uploader.removeUpload(upload.key)}
                />
            </Notice>
        );
    }

    const label = `${upload.progress < 1 ? "Uploading" : "Preparing"} ${fileName}`;
    return (
        <View style={sharedStyles.tightStack}>
            <Caption numberOfLines={1}>{label}</Caption>
            <ProgressTrack label={label} fraction={upload.progress} />
        </View>
    );
};

/** The unfinished uploads of a useArtworkUploader, and the button that adds to `images`. */
const ArtworkUploads = ({ images, uploader }) => {
    const isOnline = useIsOnline();

    return (
        <>
            {uploader.uploads.map((upload) => (
                <UploadStatus key={upload.key} upload={upload} uploader={uploader} />
            ))}
            {uploader.countFreeSlots(images) > 0 && (
                <ListRow
                    icon="image-plus-outline"
                    title="Add artwork"
                    description={isOnline ? LIMITS : "Reconnect to add images"}
                    disabled={!isOnline}
                    onPress={() => uploader.pickImages(images)}
                />
            )}
        </>
    );
};

export default ArtworkUploads;
