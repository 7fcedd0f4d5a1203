import { formatDate, formatPeriod } from "@cuebrief/domain/dates";
import { describeCorrection, describeReplacement } from "@cuebrief/domain/reportText";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import Notice from "../feedback/Notice";
import GradientCard from "../layout/GradientCard";

/** A report's title and period, and whatever a reader should know before its figures. */
const ReportHeader = ({ report }) => (
    <>
        <GradientCard>
            <Text
                role="heading"
                aria-level={2}
                variant="titleLarge"
                style={sharedStyles.onGradientText}
            >
                {report.title}
            </Text>
            <Text variant="bodyLarge" style={sharedStyles.onGradientText}>
                {formatPeriod(report.period_start, report.period_end)}
            </Text>
            {report.published_at && (
                <Text variant="bodySmall" style={sharedStyles.onGradientText}>
                    Published {formatDate(report.published_at)}
                </Text>
            )}
        </GradientCard>
        {report.status === "draft" && (
            <Notice
                tone="warning"
                icon="eye-off-outline"
                title={report.publish_error ? "This draft can't be published" : "Draft"}
                message={report.publish_error ?? "The artist sees this once you publish it."}
            />
        )}
        {report.corrected_at && (
            <Notice tone="info" icon="pencil-outline" message={describeCorrection(report)} />
        )}
        {report.replaced_by && (
            <Notice tone="neutral" message={describeReplacement(report.replaced_by)} />
        )}
    </>
);

export default ReportHeader;
