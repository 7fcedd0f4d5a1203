import { suggestNames } from "@cuebrief/domain/briefForm";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { sharedStyles } from "../../theme/sharedStyles";
import TextField from "../forms/TextField";
import ActionChip from "./ActionChip";

/** A text field that offers the values which field `name` has in `campaigns`. */
const NameField = ({ form, name, campaigns, ...fieldProps }) => {
    const text = useWatch({ control: form.control, name });
    const usedNames = campaigns.map((campaign) => campaign[name]);
    const suggestions = suggestNames(usedNames, text);

    return (
        <View style={sharedStyles.tightStack}>
            <TextField form={form} name={name} autoCorrect={false} {...fieldProps} />
            {suggestions.length > 0 && (
                <View style={sharedStyles.wrappingRow}>
                    {suggestions.map((suggestion) => (
                        <ActionChip
                            key={suggestion}
                            verb="Use"
                            label={suggestion}
                            icon="arrow-top-left"
                            onPress={() => form.setFields({ [name]: suggestion })}
                        />
                    ))}
                </View>
            )}
        </View>
    );
};

export default NameField;
