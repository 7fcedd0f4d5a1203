import { summarizeMeasures } from "@cuebrief/domain/reportText";
import { MAX_REPORT_NOTES_LENGTH } from "@cuebrief/domain/schemas/reports";
import { useReportNotesForm } from "../../hooks/reports";
import FormDialog from "../dialogs/FormDialog";
import TextField from "../forms/TextField";
import ListRow from "../layout/ListRow";

const DraftNotesDialog = ({ report, onClose }) => {
    const form = useReportNotesForm(report, onClose);

    return (
        <FormDialog title="Report notes" form={form} onClose={onClose}>
            <ListRow title={report.campaign.title} description={summarizeMeasures(report)} />
            <TextField
                form={form}
                name="notes"
                label="Notes for the artist"
                multiline
                autoFocus
                characterLimit={MAX_REPORT_NOTES_LENGTH}
            />
        </FormDialog>
    );
};

export default DraftNotesDialog;
