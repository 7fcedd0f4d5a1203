import { sendNewBrief } from "../../api/briefs";
import BriefLoader from "../../components/brief/BriefLoader";
import { useBriefSource } from "../../hooks/brief/useBriefSource";

/** With params `{ from, mode }`, the form starts as a copy of campaign `from`. */
const NewCampaign = ({ navigation, route }) => {
    const { from, mode } = route.params ?? {};
    const source = useBriefSource(from, mode);
    const draftName = from ? `copy:${mode}:${from}` : "new";

    return (
        <BriefLoader
            key={draftName}
            title="New campaign"
            draftName={draftName}
            source={source}
            copiedCampaign={source.campaign}
            sendBrief={sendNewBrief}
            onSaved={(id) => navigation.replace("CampaignDetail", { id })}
        />
    );
};

export default NewCampaign;
