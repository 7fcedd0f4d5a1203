import * as WebBrowser from "expo-web-browser";

export const openLink = (url) =>
    WebBrowser.openBrowserAsync(url, { windowFeatures: { noopener: true } });
