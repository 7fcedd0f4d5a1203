import { getCountryName, searchCountries } from "@cuebrief/domain/countries";
import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import Caption from "../common/Caption";
import FieldFrame from "../forms/FieldFrame";
import OptionRow from "../forms/OptionRow";
import PickerButton from "../forms/PickerButton";
import SearchField from "../forms/SearchField";

const MAX_MATCH_COUNT = 4;

const CountrySearch = ({ selectedCode, onSelect }) => {
    const [searchText, setSearchText] = useState();
    const codes = searchText
        ? searchCountries(searchText).slice(0, MAX_MATCH_COUNT)
        : [selectedCode].filter(Boolean);

    return (
        <>
            <SearchField
                autoFocus
                label="Search countries"
                debounceMs={0}
                onSearch={setSearchText}
            />
            {searchText && codes.length === 0 && <Caption>No country matches that search.</Caption>}
            <View>
                {codes.map((code) => (
                    <OptionRow
                        key={code}
                        label={getCountryName(code)}
                        isSelected={code === selectedCode}
                        onPress={() => onSelect(code)}
                    />
                ))}
            </View>
        </>
    );
};

/** Picks one code for the field `country` of `form`. It opens inline, so that a dialog can hold it. */
const CountryField = ({ form }) => {
    const { field, fieldState } = useController({ control: form.control, name: "country" });
    const search = useDisclosure();

    const selectCountry = (code) => {
        field.onChange(code);
        search.close();
    };

    return (
        <FieldFrame label="Country" error={fieldState.error?.message}>
            {search.isOpen ? (
                <CountrySearch selectedCode={field.value} onSelect={selectCountry} />
            ) : (
                <PickerButton
                    label="Country"
                    text={field.value && getCountryName(field.value)}
                    placeholder="Choose a country"
                    icon="magnify"
                    hasError={fieldState.invalid}
                    onPress={search.open}
                />
            )}
        </FieldFrame>
    );
};

export default CountryField;
