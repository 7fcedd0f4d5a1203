import { buildReportFileName } from "@cuebrief/domain/reportText";
import { useNavigation } from "@react-navigation/native";
import { useSession } from "../../context/SessionContext";
import ActionButton from "../common/ActionButton";
import DownloadButton from "../common/DownloadButton";
import OfflineHint from "../feedback/OfflineHint";
import ButtonRow from "../layout/ButtonRow";
import PublishButton from "./PublishButton";

const ReportActions = ({ report }) => {
    const navigation = useNavigation();
    const { isStaff } = useSession();
    const isDraft = report.status === "draft";

    return (
        <>
            <ButtonRow>
                {isStaff && (
                    <ActionButton
                        mode="outlined"
                        label={isDraft ? "Edit" : "Correct"}
                        needsConnection
                        onPress={() => navigation.navigate("EditReport", { id: report.id })}
                    />
                )}
                {isDraft ? (
                    <PublishButton
                        label="Publish"
                        reportIds={report.publish_error ? [] : [report.id]}
                    />
                ) : (
                    <DownloadButton
                        mode="contained"
                        label="Download PDF"
                        path={`/reports/${report.id}/pdf`}
                        fileName={buildReportFileName(report)}
                    />
                )}
            </ButtonRow>
            <OfflineHint action={isDraft ? "edit or publish" : "download"} />
        </>
    );
};

export default ReportActions;
