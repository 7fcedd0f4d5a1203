import { Text } from "react-native-paper";
import { useBusinessDetails } from "../../hooks/agency";
import { sharedStyles } from "../../theme/sharedStyles";
import QueryState from "../feedback/QueryState";
import DetailRow from "../layout/DetailRow";
import GradientCard from "../layout/GradientCard";
import ScrollScreen from "../layout/ScrollScreen";
import SectionCard from "../layout/SectionCard";

/** `sections` are `{ title, paragraphs }`. They stay readable if the business details don't load. */
const LegalDocument = ({ title, summary, sections, hasBudgetPolicy = false }) => (
    <ScrollScreen title={title}>
        <GradientCard>
            <Text variant="labelMedium" style={sharedStyles.onGradientText}>
                In short
            </Text>
            <Text variant="titleMedium" style={sharedStyles.onGradientText}>
                {summary}
            </Text>
        </GradientCard>
        <SectionCard title="Who we are">
            <QueryState query={useBusinessDetails()} isInline>
                {(business) => (
                    <>
                        <DetailRow isStacked label="This service is run by" value={business.name} />
                        <DetailRow isStacked label="Address" value={business.address} />
                        <DetailRow isStacked label="Tax ID" value={business.tax_id} />
                        <DetailRow isStacked label="Contact" value={business.support_email} />
                        {hasBudgetPolicy && (
                            <DetailRow
                                isStacked
                                label="Our policy on unspent budget"
                                value={business.unspent_budget_policy}
                            />
                        )}
                    </>
                )}
            </QueryState>
        </SectionCard>
        {sections.map((section) => (
            <SectionCard key={section.title} title={section.title}>
                {section.paragraphs.map((paragraph) => (
                    <Text key={paragraph} selectable variant="bodyMedium">
                        {paragraph}
                    </Text>
                ))}
            </SectionCard>
        ))}
    </ScrollScreen>
);

export default LegalDocument;
