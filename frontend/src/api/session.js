import { CACHE_KEY, createAccountStorage } from "../utils/accountStorage";
import { deleteSavedFiles } from "../utils/saveFile";
import { secureStorage } from "../utils/secureStorage";
import { api, setCredentials } from "./client";

export const SESSION_KEY = "session";

// Full or failing storage, or a lost connection, must not block signing in or out.
const ignoreError = () => {};

const storeSession = ({ token, user }) => {
    const write = token
        ? secureStorage.setItem(SESSION_KEY, JSON.stringify({ token, user }))
        : secureStorage.removeItem(SESSION_KEY);
    write.catch(ignoreError);
};

// The keystore can be unreadable, for example while locked or after a restore to another phone.
const loadSession = async () =>
    (await secureStorage.getItem(SESSION_KEY).then(JSON.parse).catch(ignoreError)) ?? {};

/** Deletes the data that came from the server. Drafts stay for the account's next session. */
const deleteServerData = (storage) =>
    Promise.allSettled([storage.purgeKeys(CACHE_KEY), deleteSavedFiles()]);

/**
 * Returns the functions that change the session. After each change, `onChange` receives
 * `{ token, user, storage }` or, signed out, `{ expiredUser? }`.
 */
export const createSessionActions = (onChange) => {
    let session = null;

    const switchSession = ({ token, user, expiredUser }) => {
        if (session?.storage) deleteServerData(session.storage);
        const onExpired = () => openSession({ expiredUser: session.user });
        setCredentials(token ? { token, onExpired } : null);
        session = token ? { token, user, storage: createAccountStorage(user.id) } : { expiredUser };
        onChange(session);
    };

    const openSession = (nextSession) => {
        switchSession(nextSession);
        storeSession(session);
    };

    const restoreSession = async () => {
        const storedSession = await loadSession();
        if (!session || storedSession.token !== session.token) switchSession(storedSession);
    };

    const updateUser = (user) => {
        if (session.user?.id !== user.id) return;
        session = { ...session, user };
        onChange(session);
        storeSession(session);
    };

    const signOut = () => {
        api.post("/auth/signout").catch(ignoreError);
        session.storage?.purgeKeys().catch(ignoreError);
        openSession({});
    };

    return { openSession, restoreSession, updateUser, signOut };
};
