import { useState } from "react";
import Notice from "../feedback/Notice";
import Columns from "../layout/Columns";
import FigureSourcesCard from "./FigureSourcesCard";
import LeftOutCard from "./LeftOutCard";
import MatchDialog from "./MatchDialog";
import MissingDetails from "./MissingDetails";
import PlannedDraftsCard from "./PlannedDraftsCard";
import SkippedCard from "./SkippedCard";
import UnmatchedCard from "./UnmatchedCard";

/** A file's `preview`, with what needs a decision first. */
const ImportReview = ({ preview, form, matches, setMatch, campaignId }) => {
    const [searchedAdCampaign, setSearchedAdCampaign] = useState(null);
    const cardProps = { preview, campaignId, setMatch, onSearch: setSearchedAdCampaign };

    return (
        <>
            {preview.warnings.map((warning) => (
                <Notice
                    key={warning}
                    tone="warning"
                    title="Spend may count twice"
                    message={warning}
                />
            ))}
            <Columns
                left={
                    <>
                        <MissingDetails preview={preview} form={form} />
                        <UnmatchedCard {...cardProps} matches={matches} />
                        <PlannedDraftsCard {...cardProps} />
                    </>
                }
                right={
                    <>
                        <FigureSourcesCard preview={preview} />
                        <SkippedCard {...cardProps} />
                        <LeftOutCard preview={preview} />
                    </>
                }
            />
            {searchedAdCampaign && (
                <MatchDialog
                    adCampaign={searchedAdCampaign}
                    onSelect={(id) => setMatch([searchedAdCampaign.key], id)}
                    onClose={() => setSearchedAdCampaign(null)}
                />
            )}
        </>
    );
};

export default ImportReview;
