import { getCountryName, searchCountries } from "@cuebrief/domain/countries";
import { MAX_COUNTRY_COUNT } from "@cuebrief/domain/schemas/campaigns";
import { useMemo, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import ModalDialog from "../dialogs/ModalDialog";
import OptionRow from "../forms/OptionRow";
import SearchField from "../forms/SearchField";

/** A searchable list of countries. Those selected when it opens are listed first. */
const CountryDialog = ({ title, selectedCodes, onToggle, onClose }) => {
    const [searchText, setSearchText] = useState();
    const [allCodes] = useState(() => [...new Set([...selectedCodes, ...searchCountries("")])]);
    const codes = useMemo(
        () => (searchText ? searchCountries(searchText) : allCodes),
        [searchText, allCodes],
    );
    const isFull = selectedCodes.length >= MAX_COUNTRY_COUNT;

    const renderCountry = ({ item: code }) => (
        <OptionRow
            role="checkbox"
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
            <Caption role="status">
                {selectedCodes.length} of up to {MAX_COUNTRY_COUNT} selected
            </Caption>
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
