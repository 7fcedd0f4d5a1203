import { SCREEN_PATHS } from "@cuebrief/domain/screenPaths";
import { getStateFromPath } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { SERVER_URL } from "../api/client";
import { getStackScreens, listTabs } from "./screens";

// Expo Go's links have a "/--" segment, which createURL omits for an empty path.
const listPrefixes = () => [createURL("/").replace(/\/$/, ""), SERVER_URL].filter(Boolean);

const pickPaths = (screenNames) =>
    Object.fromEntries(screenNames.map((name) => [name, SCREEN_PATHS[name]]));

const buildPathConfig = (user) => {
    const screens = pickPaths(Object.keys(getStackScreens(user)));
    if (!user) return { screens };
    const Tabs = { screens: pickPaths(listTabs(user).map(({ name }) => name)) };
    return { initialRouteName: "Tabs", screens: { Tabs, ...screens } };
};

export const buildLinking = (user) => ({ prefixes: listPrefixes(), config: buildPathConfig(user) });

/** Returns the navigation state for `url`, or undefined if it names no screen that `user` has. */
export const getStateFromUrl = (url, user) => {
    const prefix = listPrefixes().find((candidate) => url.startsWith(candidate));
    return prefix && getStateFromPath(url.slice(prefix.length), buildPathConfig(user));
};
