import { MAX_AD_TEXT_LENGTH, MAX_CLIP_COUNT } from "@cuebrief/domain/schemas/campaigns";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { sharedStyles } from "../../theme/sharedStyles";
import ArtworkGrid from "../artwork/ArtworkGrid";
import ArtworkUploads from "../artwork/ArtworkUploads";
import Caption from "../common/Caption";
import TextField from "../forms/TextField";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";
import ClipsField from "./ClipsField";

// Reduced to what the layout needs, so that typing in a field does not render the section.
const summarizeCreative = ({ destination, artwork, clip_urls, ad_text }) => ({
    isSpotify: destination === "spotify",
    artwork,
    clipCount: clip_urls.length,
    hasAdText: ad_text !== "",
});

const CreativeSection = ({ form, uploader, registerField }) => {
    const { isSpotify, artwork, clipCount, hasAdText } = useWatch({
        control: form.control,
        compute: summarizeCreative,
    });
    const [isAdTextShown, setIsAdTextShown] = useState(false);
    if (hasAdText && !isAdTextShown) setIsAdTextShown(true);

    const addClip = () => form.setFields({ clip_urls: [...form.getValues("clip_urls"), ""] });
    const removeImage = (image) =>
        form.setFields({ artwork: artwork.filter(({ id }) => id !== image.id) });

    return (
        <SectionCard title="Creative material (optional)">
            <Caption variant="bodyMedium">
                {isSpotify
                    ? "A Spotify link isn't an ad yet. Artwork or a short clip gives the team something to build one from."
                    : "Anything you'd like the team to use in your ads."}
            </Caption>
            <ArtworkGrid images={artwork} onRemove={removeImage} />
            <ArtworkUploads images={artwork} uploader={uploader} />
            {clipCount > 0 && (
                <View ref={registerField("clip_urls")} style={sharedStyles.stack}>
                    <ClipsField form={form} />
                </View>
            )}
            {clipCount < MAX_CLIP_COUNT && (
                <ListRow icon="movie-open-outline" title="Add a clip link" onPress={addClip} />
            )}
            {isAdTextShown ? (
                <View ref={registerField("ad_text")}>
                    <TextField
                        form={form}
                        name="ad_text"
                        label="Suggested ad text"
                        hint="The team may adapt it to each platform."
                        characterLimit={MAX_AD_TEXT_LENGTH}
                        autoFocus={!hasAdText}
                        multiline
                    />
                </View>
            ) : (
                <ListRow
                    icon="text-box-outline"
                    title="Add ad text"
                    onPress={() => setIsAdTextShown(true)}
                />
            )}
        </SectionCard>
    );
};

export default CreativeSection;
