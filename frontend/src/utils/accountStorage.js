import AsyncStorage from "@react-native-async-storage/async-storage";

export const CACHE_KEY = "cache";

/** AsyncStorage scoped to one account, so that no other account on the device reads its keys. */
export const createAccountStorage = (userId) => {
    const prefix = `account:${userId}:`;
    let isClosed = false;

    /** Deletes the keys that start with `keyPrefix`, and ignores throttled writes that land later. */
    const close = async (keyPrefix = "") => {
        isClosed = true;
        const keys = await AsyncStorage.getAllKeys();
        await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix + keyPrefix)));
    };

    return {
        getItem: (key) => AsyncStorage.getItem(prefix + key),
        setItem: async (key, value) => {
            if (!isClosed) await AsyncStorage.setItem(prefix + key, value);
        },
        removeItem: (key) => AsyncStorage.removeItem(prefix + key),
        close,
    };
};
