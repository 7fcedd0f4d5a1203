import { RefreshControl, ScrollView, StyleSheet } from "react-native";
import { useRefresh } from "../../hooks/useRefresh";
import { sharedStyles } from "../../theme/sharedStyles";
import Screen from "./Screen";

/** A Screen whose content scrolls in one centred column. `isWide` makes room for Columns. */
const ScrollScreen = ({ isWide = false, scrollRef, children, ...screenProps }) => {
    const refreshProps = useRefresh();

    return (
        <Screen isWide={isWide} {...screenProps}>
            <ScrollView
                ref={scrollRef}
                // Lets a keyboard scroll a screen that has no controls.
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                refreshControl={screenProps.query && <RefreshControl {...refreshProps} />}
                contentContainerStyle={[
                    sharedStyles.contentColumn,
                    styles.content,
                    isWide && sharedStyles.wideContentColumn,
                ]}
            >
                {children}
            </ScrollView>
        </Screen>
    );
};

export default ScrollScreen;

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
});
