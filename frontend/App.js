import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import Icon from "./src/components/common/Icon";
import { PaymentSheetContext } from "./src/context/PaymentSheetContext";
import { SessionProvider } from "./src/context/SessionContext";
import { ToastProvider } from "./src/context/ToastContext";
import RootNavigation from "./src/navigation/RootNavigation";
import { FONT_FILES } from "./src/theme/fontFiles";
import { paperTheme } from "./src/theme/libraryThemes";

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

// RootNavigation hides it once the fonts and the stored session have loaded.
SplashScreen.preventAutoHideAsync();

const App = ({ PaymentSheet }) => {
    const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
    if (!areFontsLoaded && !fontError) return null;

    return (
        <SafeAreaProvider>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                <PaymentSheetContext value={PaymentSheet}>
                    <ToastProvider>
                        <SessionProvider>
                            <StatusBar style="dark" />
                            <RootNavigation />
                        </SessionProvider>
                    </ToastProvider>
                </PaymentSheetContext>
            </PaperProvider>
        </SafeAreaProvider>
    );
};

export default App;
