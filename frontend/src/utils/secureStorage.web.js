// Browsers have no keychain, and expo-secure-store rejects there.
export { default as secureStorage } from "@react-native-async-storage/async-storage";

/** Calls `listener` when another browser tab changes `key`. Returns the unsubscribe function. */
export const addStorageListener = (key, listener) => {
    const handleEvent = (event) => {
        // A null `event.key` means that the storage was cleared.
        if (event.key === key || event.key === null) listener();
    };
    window.addEventListener("storage", handleEvent);
    return () => window.removeEventListener("storage", handleEvent);
};
