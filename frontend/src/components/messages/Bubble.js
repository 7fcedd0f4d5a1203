import { splitByLinks } from "@cuebrief/domain/messageText";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { colors, radii, spacing, tones } from "../../theme/tokens";
import { openLink } from "../../utils/openLink";

const APPEARANCES = {
    incoming: { background: colors.surface, text: colors.text },
    outgoing: { background: colors.primary, text: colors.onPrimary },
    failed: tones.danger,
};

const InlineLink = ({ text, url, color }) => (
    <Text role="link" onPress={() => openLink(url)} style={[styles.link, { color }]}>
        {text}
    </Text>
);

/** A message's `body` with its links. `kind` is "incoming", "outgoing" or "failed". */
const Bubble = ({ body, kind }) => {
    const { background, text: color } = APPEARANCES[kind];

    return (
        <View
            style={[
                styles.bubble,
                kind === "incoming" ? styles.incoming : styles.outgoing,
                { backgroundColor: background },
            ]}
        >
            <Text selectable variant="bodyLarge" style={{ color }}>
                {splitByLinks(body).map(({ text, url }, index) =>
                    // biome-ignore lint/suspicious/noArrayIndexKey: the segments of a body never change
                    url ? <InlineLink key={index} text={text} url={url} color={color} /> : text,
                )}
            </Text>
        </View>
    );
};

export default Bubble;

const styles = StyleSheet.create({
    bubble: {
        maxWidth: "86%",
        paddingHorizontal: spacing.sm + spacing.xs,
        paddingVertical: spacing.sm,
        borderRadius: radii.lg,
    },
    incoming: {
        alignSelf: "flex-start",
        borderTopLeftRadius: spacing.xs,
        borderColor: colors.border,
        borderWidth: 1,
    },
    outgoing: { alignSelf: "flex-end", borderTopRightRadius: spacing.xs },
    link: { textDecorationLine: "underline" },
});
