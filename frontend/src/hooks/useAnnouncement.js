import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader speak `message`. `role="alert"` does that only on the web. */
export const useAnnouncement = (message) => {
    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
};
