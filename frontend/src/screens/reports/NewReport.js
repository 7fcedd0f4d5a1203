import { buildNewReportFormValues } from "@cuebrief/domain/schemas/reportForm";
import { hasVisibleData } from "../../components/feedback/QueryState";
import QueryScreen from "../../components/layout/QueryScreen";
import ReportEditor from "../../components/reports/ReportEditor";
import { useCampaign } from "../../hooks/campaigns";

const NewReport = ({ route }) => {
    const campaignQuery = useCampaign(route.params.id);
    if (!hasVisibleData(campaignQuery))
        return <QueryScreen title="New report" query={campaignQuery} />;
    const { data: campaign } = campaignQuery;

    return (
        <ReportEditor
            title="New report"
            campaign={campaign}
            initialValues={buildNewReportFormValues(campaign)}
        />
    );
};

export default NewReport;
