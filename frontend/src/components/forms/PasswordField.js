import { MIN_PASSWORD_LENGTH } from "@cuebrief/domain/schemas/auth";
import { useState } from "react";
import IconAction from "../common/IconAction";
import TextField from "./TextField";

const PasswordField = ({ isNew = false, ...fieldProps }) => {
    const [isVisible, setIsVisible] = useState(false);

    return (
        <TextField
            name="password"
            label="Password"
            hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
            autoComplete={isNew ? "new-password" : "current-password"}
            autoCapitalize="none"
            autoCorrect={false}
            secureTextEntry={!isVisible}
            trailing={
                <IconAction
                    icon={isVisible ? "eye-off-outline" : "eye-outline"}
                    label={isVisible ? "Hide characters" : "Show characters"}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...fieldProps}
        />
    );
};

export default PasswordField;
