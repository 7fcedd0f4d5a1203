import { formatCount, formatNumber } from "@cuebrief/domain/numbers";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/tokens";
import Caption from "../common/Caption";
import TintedChip from "../common/TintedChip";
import SearchField from "../forms/SearchField";
import SectionCard from "../layout/SectionCard";
import PlannedDraftRow from "./PlannedDraftRow";
import TruncatedList, { INITIAL_ITEM_COUNT } from "./TruncatedList";

const hasWarnings = ({ warnings }) => warnings.length > 0;

const PlannedDraftsCard = (rowProps) => {
    const [searchText = "", setSearchText] = useState();
    const { drafts } = rowProps.preview;
    const warningCount = drafts.filter(hasWarnings).length;
    const listedDrafts = drafts
        .filter(({ campaign: { reference, title } }) =>
            `${reference} ${title}`.toLowerCase().includes(searchText.toLowerCase()),
        )
        .sort((a, b) => hasWarnings(b) - hasWarnings(a) || b.spend - a.spend);

    return (
        <SectionCard
            title={`${formatCount(drafts.length, "campaign")} matched`}
            action={
                warningCount > 0 && (
                    <View style={styles.chip}>
                        <TintedChip
                            tone="warning"
                            label={`${formatNumber(warningCount)} to check`}
                        />
                    </View>
                )
            }
        >
            {(drafts.length > INITIAL_ITEM_COUNT || searchText !== "") && (
                <SearchField label="Search matches" debounceMs={50} onSearch={setSearchText} />
            )}
            <TruncatedList
                items={listedDrafts}
                renderItem={(draft) => (
                    <PlannedDraftRow key={draft.campaign.id} draft={draft} {...rowProps} />
                )}
            />
            {listedDrafts.length === 0 && (
                <Caption variant="bodyMedium">
                    {searchText
                        ? "Try another search."
                        : "Each campaign that you match gets a draft."}
                </Caption>
            )}
        </SectionCard>
    );
};

// Typing an amount renders the screen, and this list can be long.
export default memo(PlannedDraftsCard);

const styles = StyleSheet.create({
    chip: { marginRight: spacing.sm },
});
