import * as Clipboard from "expo-clipboard";
import { useToast } from "../../context/ToastContext";
import ActionButton from "../common/ActionButton";

const ReferenceButton = ({ reference, style }) => {
    const showToast = useToast();

    const copyReference = async () => {
        const isCopied = await Clipboard.setStringAsync(reference);
        showToast(isCopied ? `Copied ${reference}` : "This browser didn't allow copying.");
    };

    return (
        <ActionButton
            mode="text"
            icon="content-copy"
            label={reference}
            accessibilityLabel={`Copy reference ${reference}`}
            onPress={copyReference}
            style={style}
        />
    );
};

export default ReferenceButton;
