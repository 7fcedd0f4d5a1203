import { isAwaitingPayment } from "@cuebrief/domain/statuses";
import { sendEditedBrief } from "../../api/briefs";
import BriefLoader from "../../components/brief/BriefLoader";
import LockedBriefState from "../../components/brief/LockedBriefState";
import ScrollScreen from "../../components/layout/ScrollScreen";
import { useBriefSource } from "../../hooks/brief/useBriefSource";

const TITLE = "Edit campaign";

const EditCampaign = ({ navigation, route }) => {
    const { id } = route.params;
    const source = useBriefSource(id, "edit");
    const { campaign, baseline } = source;

    const openDetail = () => navigation.popTo("CampaignDetail", { id });

    if (campaign && !isAwaitingPayment(campaign)) {
        return (
            <ScrollScreen title={TITLE}>
                <LockedBriefState campaign={campaign} onOpenDetail={openDetail} />
            </ScrollScreen>
        );
    }

    return (
        <BriefLoader
            key={id}
            title={TITLE}
            draftName={`edit:${id}`}
            source={source}
            editedCampaign={campaign}
            sendBrief={(values) => sendEditedBrief(values, campaign, baseline.artwork)}
            onSaved={openDetail}
        />
    );
};

export default EditCampaign;
