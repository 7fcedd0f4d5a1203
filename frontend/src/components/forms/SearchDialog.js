import { StyleSheet } from "react-native";
import { useIsWide } from "../../hooks/useIsWide";
import ActionButton from "../common/ActionButton";
import ModalDialog from "../dialogs/ModalDialog";
import PagedList from "../layout/PagedList";
import SearchField from "./SearchField";

/**
 * A dialog for picking from a searchable PagedList. `children` appear above the search field.
 * `extraAction` is `{ label, onPress }` for a button beside Cancel. Other props are PagedList's.
 */
const SearchDialog = ({
    title,
    searchLabel,
    onSearch,
    extraAction,
    onClose,
    children,
    ...listProps
}) => {
    const isWide = useIsWide();

    return (
        <ModalDialog
            title={title}
            isScrollable={false}
            onClose={onClose}
            actions={[
                extraAction && <ActionButton key="extra" mode="text" {...extraAction} />,
                <ActionButton key="cancel" mode="outlined" label="Cancel" onPress={onClose} />,
            ]}
        >
            {children}
            <SearchField label={searchLabel} autoFocus={isWide} onSearch={onSearch} />
            <PagedList style={styles.list} contentStyle={styles.listContent} {...listProps} />
        </ModalDialog>
    );
};

export default SearchDialog;

const styles = StyleSheet.create({
    list: { height: 352 },
    listContent: { padding: 0 },
});
