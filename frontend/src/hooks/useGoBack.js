import { useNavigation } from "@react-navigation/native";

/** Returns a function that goes back, or home if a deep link opened this screen first. */
export const useGoBack = () => {
    const navigation = useNavigation();
    return () => {
        if (navigation.canGoBack()) navigation.goBack();
        else navigation.replace(navigation.getState().routeNames[0]);
    };
};
