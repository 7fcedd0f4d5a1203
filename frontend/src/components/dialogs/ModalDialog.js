import { KeyboardAvoidingView, Modal, View } from "react-native";
import { useFocusReturn } from "../../hooks/useFocusReturn";
import { sharedStyles } from "../../theme/sharedStyles";
import DialogFrame from "./DialogFrame";

/** A DialogFrame with a focus trap, Escape and Android's back button. Mount it to open it. */
const ModalDialog = ({ title, isDismissable = true, onClose, ...frameProps }) => {
    useFocusReturn();

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={() => isDismissable && onClose()}
        >
            <KeyboardAvoidingView behavior="padding" style={sharedStyles.fill}>
                <View style={sharedStyles.fill}>
                    <DialogFrame
                        title={title}
                        isDismissable={isDismissable}
                        onClose={onClose}
                        {...frameProps}
                    />
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
};

export default ModalDialog;
