import { StyleSheet, View } from "react-native";
import { useIsWide } from "../../hooks/useIsWide";
import { sharedStyles } from "../../theme/sharedStyles";
import { colors, spacing } from "../../theme/tokens";
import PagedList from "./PagedList";

/**
 * A PagedList that, on a wide screen, has its `filters` above it and the selected row's `detail`
 * beside it. `placeholder` shows until a row is selected. Other props are PagedList's.
 * `hasNoRecords` means that the unfiltered list is empty, so it has no filters and no detail.
 */
const SplitView = ({ label, header, filters, detail, placeholder, hasNoRecords, ...listProps }) => {
    const isWide = useIsWide();
    const isSplit = isWide && !hasNoRecords;
    const hasRows = listProps.query.data?.length > 0;
    const inlineFilters = !isWide && !hasNoRecords && filters;
    const listHeader = (header || inlineFilters) && (
        <>
            {header}
            {inlineFilters}
        </>
    );

    return (
        <>
            {isSplit && filters && <View style={styles.toolbar}>{filters}</View>}
            <View style={styles.panes}>
                <View
                    role="region"
                    aria-label={label}
                    style={isSplit ? styles.listPane : sharedStyles.fill}
                >
                    <PagedList header={listHeader} {...listProps} />
                </View>
                {isSplit && (
                    <View style={sharedStyles.fill}>{detail || (hasRows && placeholder)}</View>
                )}
            </View>
        </>
    );
};

export default SplitView;

const styles = StyleSheet.create({
    toolbar: {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderBottomColor: colors.border,
        borderBottomWidth: 1,
    },
    panes: { flex: 1, flexDirection: "row" },
    listPane: { width: "42%", maxWidth: 400, borderRightColor: colors.border, borderRightWidth: 1 },
});
