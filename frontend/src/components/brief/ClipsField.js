import { useController } from "react-hook-form";
import IconAction from "../common/IconAction";
import FieldFrame from "../forms/FieldFrame";
import LinkInput from "./LinkInput";

const ClipsField = ({ form }) => {
    const { field, fieldState } = useController({ control: form.control, name: "clip_urls" });
    const texts = field.value;

    const changeClip = (clipIndex, newText) =>
        field.onChange(texts.map((text, index) => (index === clipIndex ? newText : text)));
    const removeClip = (clipIndex) =>
        field.onChange(texts.filter((_, index) => index !== clipIndex));

    return texts.map((text, index) => {
        const label = `Clip link ${index + 1}`;
        // The schema reports an error for each clip, and the server one for the whole list.
        const error = (fieldState.error?.[index] ?? fieldState.error)?.message;
        return (
            <FieldFrame
                key={label}
                label={label}
                error={error}
                hint={text ? undefined : "A video that anyone with the link can open."}
            >
                <LinkInput
                    aria-label={label}
                    hasError={Boolean(error)}
                    value={text}
                    onChangeText={(newText) => changeClip(index, newText)}
                    trailing={
                        <IconAction
                            icon="close"
                            label={`Remove clip link ${index + 1}`}
                            onPress={() => removeClip(index)}
                        />
                    }
                />
            </FieldFrame>
        );
    });
};

export default ClipsField;
