import { File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

/** Opens the share sheet, from which a phone previews, saves or sends a file. */
export const saveFile = async ({ bytes, fileName, mimeType }) => {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await Sharing.shareAsync(file.uri, { mimeType });
};
