import { formatNumber } from "@cuebrief/domain/numbers";
import { countCharacters } from "@cuebrief/domain/schemas/fields";
import { MAX_MESSAGE_LENGTH, messageSchema } from "@cuebrief/domain/schemas/messages";
import { useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { useSession } from "../../context/SessionContext";
import { useDraft } from "../../hooks/useDraft";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useIsWide } from "../../hooks/useIsWide";
import { colors } from "../../theme/tokens";
import IconAction from "../common/IconAction";
import FieldFrame from "../forms/FieldFrame";
import OutlinedInput from "../forms/OutlinedInput";
import SavedReplyPicker from "./SavedReplyPicker";

const DRAFT_DEBOUNCE_MS = 300;

/** Returns `[text, setText]`. The text is local state, and is copied to a draft when typing pauses. */
const useUnsentText = (campaignId) => {
    const [draft, saveDraft] = useDraft(`message:${campaignId}`);
    const [typedText, setTypedText] = useState();
    const scheduleSave = useDebouncedCallback(saveDraft, DRAFT_DEBOUNCE_MS, {
        flushOnExit: true,
    });

    const setText = (text) => {
        setTypedText(text);
        scheduleSave(text);
        // Text that was just sent must not return as a draft.
        if (text === "") scheduleSave.flush();
    };
    return [typedText ?? draft ?? "", setText];
};

const Composer = ({ conversation, onSend }) => {
    const { isStaff } = useSession();
    const isOnline = useIsOnline();
    const isDesktop = useIsWide() && Platform.OS === "web";
    const [text, setText] = useUnsentText(conversation.campaign_id);
    const inputRef = useRef(null);

    const characterCount = countCharacters(text);
    const { data: message, error } = messageSchema.safeParse({ body: text });
    const errorMessage = characterCount > 0 ? error?.issues[0].message : undefined;
    const canSend = isOnline && Boolean(message);

    const sendMessage = () => {
        if (!canSend) return;
        onSend(message.body);
        setText("");
        inputRef.current.focus();
    };

    // Only a browser reports modifier keys.
    const handleKeyPress = (event) => {
        const { key, ctrlKey, metaKey } = event.nativeEvent;
        if (key !== "Enter" || !(ctrlKey || metaKey)) return;
        event.preventDefault();
        sendMessage();
    };

    const appendText = (addition) => {
        setText(`${text.trimEnd()}\n\n${addition}`.trimStart());
        // The picker's dialog holds the focus until it has closed.
        requestAnimationFrame(() => inputRef.current?.focus());
    };

    return (
        <FieldFrame
            error={errorMessage}
            hint={isOnline ? isDesktop && "Ctrl or Cmd + Enter sends" : "Reconnect to send."}
            counter={`${formatNumber(characterCount)} / ${formatNumber(MAX_MESSAGE_LENGTH)}`}
        >
            <OutlinedInput
                ref={inputRef}
                multiline
                autoFocus={isDesktop}
                aria-label="Message"
                placeholder={isStaff ? "Write a reply" : "Write to the team"}
                hasError={Boolean(errorMessage)}
                value={text}
                onChangeText={setText}
                onKeyPress={handleKeyPress}
                inputStyle={styles.input}
                trailing={
                    <View style={styles.actions}>
                        {isStaff && (
                            <SavedReplyPicker conversation={conversation} onPick={appendText} />
                        )}
                        <IconAction
                            icon="send-outline"
                            label="Send"
                            color={colors.primary}
                            disabled={!canSend}
                            onPress={sendMessage}
                        />
                    </View>
                }
            />
        </FieldFrame>
    );
};

export default Composer;

const styles = StyleSheet.create({
    input: {
        minHeight: 46,
        maxHeight: 144,
        // A phone's multiline input grows with its text by default.
        ...Platform.select({ web: { fieldSizing: "content", lineHeight: 22 } }),
    },
    actions: { flexDirection: "row", alignSelf: "flex-end", padding: 1 },
});
