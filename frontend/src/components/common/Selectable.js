import { TouchableRipple } from "react-native-paper";

/** A pressable whose `role` is "radio" or "checkbox". */
const Selectable = ({ role = "radio", isSelected, onPress, ...rippleProps }) => {
    // react-native-web maps the space bar to a press only for buttons.
    const handleKeyDown = (event) => {
        if (event.key !== " ") return;
        event.preventDefault();
        onPress();
    };

    return (
        <TouchableRipple
            role={role}
            aria-checked={isSelected}
            borderless
            onPress={() => onPress()}
            onKeyDown={handleKeyDown}
            {...rippleProps}
        />
    );
};

export default Selectable;
