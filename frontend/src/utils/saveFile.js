import { Directory, File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

const getDownloadDirectory = () => new Directory(Paths.cache, "downloads");

/**
 * Opens the share sheet, from which a phone previews, saves or sends a file. The file stays until
 * deleteSavedFiles, because an Android app can read it after the sheet has closed.
 */
export const saveFile = async ({ bytes, fileName, mimeType }) => {
    const file = new File(getDownloadDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await Sharing.shareAsync(file.uri, { mimeType });
};

export const deleteSavedFiles = async () => {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
};
