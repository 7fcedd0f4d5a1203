import AsyncStorage from "@react-native-async-storage/async-storage";

export const CACHE_KEY = "cache";

/** AsyncStorage scoped to one account, so that no other account on the device reads its keys. */
export const createAccountStorage = (userId) => {
    const namespace = `account:${userId}:`;
    const purgedPrefixes = [];

    /** Deletes the keys that start with `prefix`, and ignores throttled writes to them afterwards. */
    const purgeKeys = async (prefix = "") => {
        purgedPrefixes.push(prefix);
        const keys = await AsyncStorage.getAllKeys();
        await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(namespace + prefix)));
    };

    return {
        getItem: (key) => AsyncStorage.getItem(namespace + key),
        setItem: async (key, value) => {
            const isPurged = purgedPrefixes.some((prefix) => key.startsWith(prefix));
            if (!isPurged) await AsyncStorage.setItem(namespace + key, value);
        },
        removeItem: (key) => AsyncStorage.removeItem(namespace + key),
        purgeKeys,
    };
};
