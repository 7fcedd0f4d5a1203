import { MAX_AUDIENCE_NOTES_LENGTH, MAX_TITLE_LENGTH } from "@cuebrief/domain/schemas/campaigns";
import { View } from "react-native";
import { useCampaigns } from "../../hooks/campaigns";
import { sharedStyles } from "../../theme/sharedStyles";
import Caption from "../common/Caption";
import TextField from "../forms/TextField";
import SectionCard from "../layout/SectionCard";
import CreativeSection from "./CreativeSection";
import NameField from "./NameField";

const NAME_FIELDS = [
    { name: "artist_name", label: "Artist name (optional)" },
    {
        name: "release_name",
        label: "Release name (optional)",
        hint: "Campaigns for one release are totalled together.",
    },
];

const DetailsStep = ({ form, uploader, registerField }) => {
    const { data: recentCampaigns = [] } = useCampaigns();

    return (
        <>
            <SectionCard title="About the campaign">
                <View ref={registerField("title")}>
                    <TextField
                        form={form}
                        name="title"
                        label="Title"
                        hint="Only you and the team see it."
                        characterLimit={MAX_TITLE_LENGTH}
                    />
                </View>
                <View ref={registerField("audience_notes")}>
                    <TextField
                        form={form}
                        name="audience_notes"
                        label="Audience notes (optional)"
                        placeholder="Who is this for? Name a genre, similar artists or an age range."
                        characterLimit={MAX_AUDIENCE_NOTES_LENGTH}
                        multiline
                    />
                </View>
                {NAME_FIELDS.map((fieldProps) => (
                    <View key={fieldProps.name} ref={registerField(fieldProps.name)}>
                        <NameField form={form} campaigns={recentCampaigns} {...fieldProps} />
                    </View>
                ))}
            </SectionCard>
            <CreativeSection form={form} uploader={uploader} registerField={registerField} />
            <Caption style={sharedStyles.centeredText}>
                Saving is free. You can edit until you pay.
            </Caption>
        </>
    );
};

export default DetailsStep;
