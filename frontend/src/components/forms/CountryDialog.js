import { getCountryName, searchCountries } from "@cuebrief/domain/countries";
import { useMemo, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import ModalDialog from "../dialogs/ModalDialog";
import OptionRow from "./OptionRow";
import SearchField from "./SearchField";

/** A searchable list of countries. With a `maxCount` above 1 it is a multiple choice. */
const CountryDialog = ({ title, selectedCodes, maxCount = 1, onToggle, onClose }) => {
    const [searchText = "", setSearchText] = useState();
    const codes = useMemo(() => searchCountries(searchText), [searchText]);
    const isMultiple = maxCount > 1;
    const isFull = isMultiple && selectedCodes.length >= maxCount;

    const renderCountry = ({ item: code }) => (
        <OptionRow
            role={isMultiple ? "checkbox" : "radio"}
            label={getCountryName(code)}
            isSelected={selectedCodes.includes(code)}
            disabled={isFull && !selectedCodes.includes(code)}
            onPress={() => onToggle(code)}
        />
    );

    return (
        <ModalDialog
            title={title}
            isScrollable={false}
            onClose={onClose}
            actions={<ActionButton label="Done" onPress={onClose} />}
        >
            <SearchField label="Search countries" debounceMs={50} onSearch={setSearchText} />
            {isMultiple && (
                <Caption role="status">
                    {selectedCodes.length} of up to {maxCount} selected
                </Caption>
            )}
            <FlatList
                data={codes}
                keyExtractor={(code) => code}
                renderItem={renderCountry}
                ListEmptyComponent={<Caption>No country matches that search.</Caption>}
                keyboardShouldPersistTaps="handled"
                windowSize={5}
                style={styles.list}
            />
        </ModalDialog>
    );
};

export default CountryDialog;

const styles = StyleSheet.create({
    list: { height: 352 },
});
