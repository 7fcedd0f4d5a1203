import { MAX_IMPORT_BYTES } from "@cuebrief/domain/imports";
import { MEGABYTE } from "@cuebrief/domain/uploads";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import EmptyState from "../feedback/EmptyState";
import OfflineHint from "../feedback/OfflineHint";
import ListRow from "../layout/ListRow";
import SectionCard from "../layout/SectionCard";

/** `campaign` is set when the import is for that campaign alone. */
const FilePrompt = ({ campaign, onChooseFile }) => (
    <>
        <SectionCard>
            <EmptyState
                icon="file-upload-outline"
                title="Start with an export"
                message={`A report from Meta, Google or TikTok Ads becomes a draft for ${campaign ? "this campaign" : "each campaign in it"}. You check it before anything is saved.`}
            >
                <ActionButton label="Choose file" needsConnection onPress={onChooseFile} />
                <Caption>CSV or XLSX, up to {MAX_IMPORT_BYTES / MEGABYTE} MB</Caption>
                <OfflineHint action="import a file" />
            </EmptyState>
        </SectionCard>
        <SectionCard title="For the best reports">
            <ListRow
                icon="tag-outline"
                title="Put the reference in the name"
                description={`An ad campaign named “${campaign?.reference ?? "CB-7K3M9"} Video views” matches by itself.`}
            />
            <ListRow
                icon="chart-line"
                title="Break it down by day and country"
                description="The artist then gets a chart and a ranking. Two files for the same dates make one draft."
            />
            <ListRow
                icon="calendar-range-outline"
                title="Export whole weeks or the whole run"
                description="Dates that partly overlap a published report would count spend twice."
            />
        </SectionCard>
    </>
);

export default FilePrompt;
