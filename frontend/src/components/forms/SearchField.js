import { MAX_SEARCH_LENGTH } from "@cuebrief/domain/schemas/fields";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { colors } from "../../theme/tokens";
import Icon from "../common/Icon";
import IconAction from "../common/IconAction";
import OutlinedInput from "./OutlinedInput";

const DEBOUNCE_MS = 250;

/** Holds its own text, so that typing does not render the list. `onSearch` gets undefined if empty. */
const SearchField = ({ label, onSearch, debounceMs = DEBOUNCE_MS, ...inputProps }) => {
    const [text, setText] = useState("");
    const emitSearch = useDebouncedCallback(
        (value) => onSearch(value.trim() || undefined),
        debounceMs,
    );

    const changeText = (value) => {
        setText(value);
        emitSearch(value);
    };

    return (
        <OutlinedInput
            role="searchbox"
            aria-label={label}
            placeholder={label}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={MAX_SEARCH_LENGTH}
            value={text}
            onChangeText={changeText}
            leading={<Icon name="magnify" size={22} />}
            trailing={
                text !== "" && (
                    <IconAction icon="close" label="Clear search" onPress={() => changeText("")} />
                )
            }
            style={styles.outline}
            {...inputProps}
        />
    );
};

export default SearchField;

const styles = StyleSheet.create({
    outline: { borderColor: colors.border },
});
