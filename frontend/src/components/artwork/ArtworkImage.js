import { Image } from "expo-image";
import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { API_URL, getAuthHeaders } from "../../api/client";
import { useIsOnline } from "../../hooks/useIsOnline";
import { colors, radii } from "../../theme/tokens";
import Caption from "../common/Caption";
import Icon from "../common/Icon";

const RemoteImage = ({ path, ...imageProps }) => {
    const [hasFailed, setHasFailed] = useState(false);
    // On the web, expo-image fetches again for each new source object.
    const source = useMemo(() => ({ uri: API_URL + path, headers: getAuthHeaders() }), [path]);
    const isOnline = useIsOnline();

    useEffect(() => {
        if (isOnline) setHasFailed(false);
    }, [isOnline]);

    if (hasFailed) {
        return (
            <>
                <Icon name="image-off-outline" size={24} />
                <Caption>Didn't load</Caption>
            </>
        );
    }

    return (
        <Image
            source={source}
            // Unreleased artwork must not stay on the device after sign-out.
            cachePolicy="memory"
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
            {...imageProps}
        />
    );
};

/** The private image at the API's `path`. One that failed loads again on reconnecting. */
const ArtworkImage = ({ style, ...imageProps }) => (
    <View style={[styles.frame, style]}>
        <RemoteImage {...imageProps} />
    </View>
);

export default ArtworkImage;

const styles = StyleSheet.create({
    frame: {
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: radii.md,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surfaceMuted,
    },
});
