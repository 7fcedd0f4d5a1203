import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
    require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("@stripe/stripe-react-native", () => require("@stripe/stripe-react-native/jest/mock"));
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-linking", () => ({ createURL: jest.fn((path) => `cuebrief://${path}`) }));
jest.mock("expo-secure-store", () => {
    const values = new Map();
    return {
        getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
        setItemAsync: async (key, value) => values.set(key, value),
        deleteItemAsync: async (key) => values.delete(key),
    };
});

jest.useFakeTimers();
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.clearAllTimers());
