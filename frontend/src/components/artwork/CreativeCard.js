import { canAddArtwork, canRemoveArtwork } from "@cuebrief/domain/artwork";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useSession } from "../../context/SessionContext";
import { useCampaignArtwork, useRemoveArtwork } from "../../hooks/artwork";
import { useArtworkUploader } from "../../hooks/brief/useArtworkUploader";
import LinkRow from "../campaigns/LinkRow";
import Caption from "../common/Caption";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import QueryState from "../feedback/QueryState";
import DetailRow from "../layout/DetailRow";
import SectionCard from "../layout/SectionCard";
import ArtworkGrid from "./ArtworkGrid";
import ArtworkUploads from "./ArtworkUploads";

const CampaignArtwork = ({ campaign, images, isEditable }) => {
    const queryClient = useQueryClient();
    const [imageToRemove, setImageToRemove] = useState(null);
    const removal = useRemoveArtwork(campaign.id, imageToRemove?.id);
    const uploader = useArtworkUploader(`/campaigns/${campaign.id}/artwork`, () =>
        queryClient.invalidateQueries(),
    );

    return (
        <>
            <ArtworkGrid
                images={images}
                filePrefix={`${campaign.reference}-artwork`}
                canRemove={(image) => isEditable && canRemoveArtwork(campaign, image)}
                onRemove={setImageToRemove}
            />
            {isEditable && <ArtworkUploads images={images} uploader={uploader} />}
            {imageToRemove && (
                <ConfirmDialog
                    title="Remove this image?"
                    message="The team will no longer see it in this campaign."
                    submitLabel="Remove"
                    isDestructive
                    mutation={removal}
                    onClose={() => setImageToRemove(null)}
                />
            )}
        </>
    );
};

/** A campaign's artwork, clip links and ad text, for its owner and for staff. */
const CreativeCard = ({ campaign }) => {
    const { isStaff } = useSession();
    const artwork = useCampaignArtwork(campaign.id, { isPolling: true });
    const isEditable = !isStaff && canAddArtwork(campaign);
    const clipUrls = [...new Set(campaign.clip_urls)];
    const isEmpty = artwork.data?.length === 0 && clipUrls.length === 0 && !campaign.ad_text;
    if (isEmpty && !isEditable && !isStaff) return null;

    return (
        <SectionCard title="Creative material">
            {isEmpty && isStaff && (
                <Caption variant="bodyMedium">This brief has no artwork, clips or ad text.</Caption>
            )}
            <QueryState query={artwork} isInline>
                {(images) => (
                    <CampaignArtwork campaign={campaign} images={images} isEditable={isEditable} />
                )}
            </QueryState>
            {clipUrls.map((url, index) => (
                <LinkRow key={url} label={`Clip ${index + 1}`} url={url} />
            ))}
            <DetailRow isStacked label="Suggested ad text" value={campaign.ad_text} />
        </SectionCard>
    );
};

export default CreativeCard;
