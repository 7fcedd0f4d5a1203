import { useMutation } from "@tanstack/react-query";
import { api } from "../../api/client";
import { useToast } from "../../context/ToastContext";
import { saveFile } from "../../utils/saveFile";
import ActionButton from "./ActionButton";

/** Fetches the file at the API's `path`, then shares it on a phone or downloads it on the web. */
const DownloadButton = ({ path, params, fileName, onError, ...buttonProps }) => {
    const showToast = useToast();
    const download = useMutation({
        mutationFn: async () => saveFile({ ...(await api.getFile(path, params)), fileName }),
        onError: onError ?? ((error) => showToast(error.message)),
    });

    return (
        <ActionButton
            mode="outlined"
            icon="tray-arrow-down"
            needsConnection
            isBusy={download.isPending}
            onPress={download.mutate}
            {...buttonProps}
        />
    );
};

export default DownloadButton;
