import { DESTINATIONS } from "@cuebrief/domain/destinations";
import { checkLink, detectDestination } from "@cuebrief/domain/links";
import * as Clipboard from "expo-clipboard";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useToast } from "../../context/ToastContext";
import LinkRow from "../campaigns/LinkRow";
import ActionButton from "../common/ActionButton";
import FieldFrame from "../forms/FieldFrame";
import LinkInput from "./LinkInput";

const LABEL = "Content link";

const describeExpectedLink = (destination) => {
    if (!destination) return "Paste a link and we'll select its destination.";
    const { label, acceptsAnyHost } = DESTINATIONS[destination];
    return acceptsAnyHost
        ? `A ${label} link, or a smart link to your release.`
        : `In ${label}, tap Share, then Copy link.`;
};

const FixButton = (buttonProps) => (
    <ActionButton mode="contained-tonal" style={styles.fixButton} {...buttonProps} />
);

const ContentLinkField = ({ form, destination, onChangeDestination }) => {
    const { field, fieldState } = useController({ control: form.control, name: "content_url" });
    const showToast = useToast();
    const result = field.value.trim() ? checkLink(field.value, destination) : {};
    const { url, suggestedUrl, suggestedDestination } = result;
    const destinationError =
        url && !destination ? "Choose this link's destination above." : undefined;
    const error = result.error ?? destinationError ?? fieldState.error?.message;

    const changeText = (text) => {
        field.onChange(text);
        const detectedDestination = !destination && detectDestination(text);
        if (detectedDestination) onChangeDestination(detectedDestination);
    };

    const pasteText = async () => {
        // A browser rejects if the user denies access; iOS returns an empty string.
        const text = await Clipboard.getStringAsync().catch(() => "");
        if (text) changeText(text);
        else showToast("Nothing to paste. Copy the link, and allow pasting if asked.");
    };

    return (
        <>
            <FieldFrame
                label={LABEL}
                error={error}
                hint={url ? undefined : describeExpectedLink(destination)}
            >
                <LinkInput
                    aria-label={LABEL}
                    hasError={Boolean(error)}
                    value={field.value}
                    onChangeText={changeText}
                    trailing={<ActionButton mode="text" label="Paste" onPress={pasteText} />}
                />
            </FieldFrame>
            {suggestedUrl && (
                <FixButton
                    icon="lock-outline"
                    label="Use https"
                    onPress={() => changeText(suggestedUrl)}
                />
            )}
            {suggestedDestination && (
                <FixButton
                    icon="swap-horizontal"
                    label={`Switch to ${DESTINATIONS[suggestedDestination].label}`}
                    onPress={() => onChangeDestination(suggestedDestination)}
                />
            )}
            {url && !error && <LinkRow label="The link we'll promote" url={url} />}
        </>
    );
};

export default ContentLinkField;

const styles = StyleSheet.create({
    fixButton: { alignSelf: "flex-start" },
});
