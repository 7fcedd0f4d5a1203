import { getCountryName } from "@cuebrief/domain/countries";
import { COUNTRY_PRESETS } from "@cuebrief/domain/guidance";
import { formatCount } from "@cuebrief/domain/numbers";
import { MAX_COUNTRY_COUNT } from "@cuebrief/domain/schemas/campaigns";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { useDisclosure } from "../../hooks/useDisclosure";
import { sharedStyles } from "../../theme/sharedStyles";
import Caption from "../common/Caption";
import FieldFrame from "../forms/FieldFrame";
import PickerButton from "../forms/PickerButton";
import ActionChip from "./ActionChip";
import CountryDialog from "./CountryDialog";

const LABEL = "Target countries";
const MAX_CHIP_COUNT = 8;

const CountriesField = ({ form }) => {
    const { field, fieldState } = useController({ control: form.control, name: "countries" });
    const dialog = useDisclosure();
    const selectedCodes = field.value;
    const hasSelection = selectedCodes.length > 0;

    const isSelected = (code) => selectedCodes.includes(code);
    const mergeCodes = (codes) => [...new Set([...selectedCodes, ...codes])];
    const addCountries = (codes) => field.onChange(mergeCodes(codes));
    const removeCountry = (code) => field.onChange(selectedCodes.filter((other) => other !== code));
    const unusedPresets = COUNTRY_PRESETS.filter(
        ({ codes }) => !codes.every(isSelected) && mergeCodes(codes).length <= MAX_COUNTRY_COUNT,
    );

    return (
        <View style={sharedStyles.tightStack}>
            <FieldFrame label={LABEL} error={fieldState.error?.message}>
                <PickerButton
                    label={LABEL}
                    text={hasSelection && formatCount(selectedCodes.length, "country", "countries")}
                    placeholder="Search countries"
                    icon="magnify"
                    hasError={fieldState.invalid}
                    onPress={dialog.open}
                />
            </FieldFrame>
            {hasSelection && (
                <View style={sharedStyles.wrappingRow}>
                    {selectedCodes.slice(0, MAX_CHIP_COUNT).map((code) => (
                        <ActionChip
                            key={code}
                            verb="Remove"
                            label={getCountryName(code)}
                            icon="close"
                            tone="primary"
                            onPress={() => removeCountry(code)}
                        />
                    ))}
                    {selectedCodes.length > MAX_CHIP_COUNT && (
                        <ActionChip
                            verb="Show"
                            label={`${selectedCodes.length - MAX_CHIP_COUNT} more`}
                            icon="chevron-right"
                            tone="primary"
                            onPress={dialog.open}
                        />
                    )}
                </View>
            )}
            {unusedPresets.length > 0 && (
                <>
                    <Caption>Add a region in one tap</Caption>
                    <View style={sharedStyles.wrappingRow}>
                        {unusedPresets.map(({ label, codes }) => (
                            <ActionChip
                                key={label}
                                verb="Add"
                                label={label}
                                icon="plus"
                                onPress={() => addCountries(codes)}
                            />
                        ))}
                    </View>
                </>
            )}
            {dialog.isOpen && (
                <CountryDialog
                    title={LABEL}
                    selectedCodes={selectedCodes}
                    onToggle={(code) =>
                        isSelected(code) ? removeCountry(code) : addCountries([code])
                    }
                    onClose={dialog.close}
                />
            )}
        </View>
    );
};

export default CountriesField;
