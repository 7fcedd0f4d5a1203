import { useNavigation, useRoute } from "@react-navigation/native";
import { useCallback } from "react";
import { useIsWide } from "../useIsWide";

/**
 * The campaign selected in a SplitView. It is a route param, so that a reload keeps it.
 * A narrow screen has no selection: `openCampaign` navigates to `screenName` instead.
 */
export const useCampaignSelection = (screenName) => {
    const navigation = useNavigation();
    const { params } = useRoute();
    const isWide = useIsWide();

    const openCampaign = useCallback(
        (id) => {
            if (isWide) navigation.setParams({ campaign: id });
            else navigation.navigate(screenName, { id });
        },
        [isWide, navigation, screenName],
    );

    return { selectedId: isWide ? params?.campaign : undefined, openCampaign };
};
