import { buildReportFormValues } from "@cuebrief/domain/schemas/reportForm";
import { hasVisibleData } from "../../components/feedback/QueryState";
import QueryScreen from "../../components/layout/QueryScreen";
import ReportEditor from "../../components/reports/ReportEditor";
import { useReport } from "../../hooks/reports";

const EditReport = ({ route }) => {
    const reportQuery = useReport(route.params.id);
    if (!hasVisibleData(reportQuery))
        return <QueryScreen title="Edit report" query={reportQuery} />;
    const { data: report } = reportQuery;
    const initialValues = buildReportFormValues(report);

    return (
        <ReportEditor
            // Remounts when a cached report turns out to be stale. Unsaved input is restored.
            key={JSON.stringify(initialValues)}
            title={report.status === "draft" ? "Edit report" : "Correct report"}
            campaign={report.campaign}
            report={report}
            initialValues={initialValues}
        />
    );
};

export default EditReport;
