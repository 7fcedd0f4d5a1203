import { MAX_ARTWORK_BYTES, MAX_ARTWORK_COUNT, TOO_MANY_IMAGES } from "@cuebrief/domain/artwork";
import { randomUUID } from "expo-crypto";
import {
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { useState } from "react";
import { uploadFile } from "../../api/upload";
import { useToast } from "../../context/ToastContext";

/**
 * Picks images and posts each to `path`. `uploads` holds the unfinished ones, as
 * `{ key, asset, progress, error }`. Each finished one is passed to `onUploaded(image)`.
 */
export const useArtworkUploader = (path, onUploaded) => {
    const [uploads, setUploads] = useState([]);
    const showToast = useToast();

    const updateUpload = (key, changes) =>
        setUploads((current) =>
            current.map((upload) => (upload.key === key ? { ...upload, ...changes } : upload)),
        );

    const removeUpload = (key) =>
        setUploads((current) => current.filter((upload) => upload.key !== key));

    const sendUpload = async ({ key, asset, earlierImages }) => {
        updateUpload(key, { progress: 0, error: null });
        try {
            const image = await uploadFile(path, asset, {
                maxBytes: MAX_ARTWORK_BYTES,
                onProgress: (progress) => updateUpload(key, { progress }),
            });
            if (earlierImages.some(({ id }) => id === image.id)) {
                showToast("You've already added that image.");
            }
            await onUploaded(image);
            removeUpload(key);
        } catch (error) {
            updateUpload(key, { error });
        }
    };

    const countFreeSlots = (images) => MAX_ARTWORK_COUNT - images.length - uploads.length;

    /** `images` are the ones already uploaded. */
    const pickImages = async (images) => {
        const selectionLimit = countFreeSlots(images);
        const { assets } = await launchImageLibraryAsync({
            mediaTypes: ["images"],
            allowsMultipleSelection: selectionLimit > 1,
            selectionLimit,
            // iOS then converts HEIC to JPEG itself, which keeps the photo's colour profile.
            preferredAssetRepresentationMode:
                UIImagePickerPreferredAssetRepresentationMode.Compatible,
        }).catch(() => {
            showToast("We couldn't open that file as an image.");
            return { assets: null };
        });
        if (!assets) return;

        // Browsers and older Android pickers ignore selectionLimit.
        if (assets.length > selectionLimit) showToast(TOO_MANY_IMAGES);
        for (const asset of assets.slice(0, selectionLimit)) {
            const upload = { key: randomUUID(), asset, earlierImages: images };
            setUploads((current) => [...current, upload]);
            sendUpload(upload);
        }
    };

    const isUploading = uploads.some(({ error }) => !error);
    return { uploads, isUploading, countFreeSlots, pickImages, sendUpload, removeUpload };
};
