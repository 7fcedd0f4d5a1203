import { Text } from "react-native-paper";
import EmailField from "../forms/EmailField";
import PasswordField from "../forms/PasswordField";

/** The inputs for useEmailChangeForm's `form`. */
const EmailChangeFields = ({ form }) => (
    <>
        <Text variant="bodyMedium">
            You'll sign in with the new email from now on. We'll send it a code to confirm it.
        </Text>
        <EmailField form={form} label="New email" autoFocus />
        <PasswordField
            form={form}
            name="current_password"
            label="Current password"
            onSubmitEditing={form.submit}
        />
    </>
);

export default EmailChangeFields;
