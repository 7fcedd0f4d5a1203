import { describeOversizedFile } from "@cuebrief/domain/uploads";
import { api, FILE_TRANSFER_TIMEOUT_MS } from "./client";

/**
 * Posts an `asset` from Expo's document or image picker as the multipart field `file`.
 * `fields` are strings to send with it. `onProgress` receives a fraction from 0 to 1.
 */
export const uploadFile = async (path, asset, { maxBytes, fields = {}, headers, onProgress }) => {
    if ((asset.size ?? asset.fileSize) > maxBytes) throw new Error(describeOversizedFile(maxBytes));

    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    // Browsers provide a File. React Native streams from the URI, and the server checks the content.
    body.append(
        "file",
        asset.file ?? { uri: asset.uri, name: "upload", type: "application/octet-stream" },
    );

    return api.post(path, body, {
        headers: { ...headers, "Content-Type": "multipart/form-data" },
        timeout: FILE_TRANSFER_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
};
