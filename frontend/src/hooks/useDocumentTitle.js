import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Names the browser tab while the calling screen is focused. */
export const useDocumentTitle = (title) => {
    const navigation = useNavigation();
    useEffect(() => navigation.setOptions({ title }), [navigation, title]);
};
