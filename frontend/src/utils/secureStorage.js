import * as SecureStore from "expo-secure-store";

export const secureStorage = {
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
};

/** A phone runs one instance of the app, so no other writer exists. See the web implementation. */
export const addStorageListener = () => {};
