import { createContext, use, useCallback, useEffect, useMemo, useState } from "react";
import { api, setCredentials } from "../api/client";
import { CACHE_KEY, createAccountStorage } from "../utils/accountStorage";
import { secureStorage } from "../utils/secureStorage";

const SESSION_KEY = "session";

const SessionContext = createContext(null);

const storeSession = ({ token, user }) =>
    token
        ? secureStorage.setItem(SESSION_KEY, JSON.stringify({ token, user }))
        : secureStorage.removeItem(SESSION_KEY);

// The keystore can become unreadable, for example after a restore to another phone.
const loadSession = () =>
    secureStorage
        .getItem(SESSION_KEY)
        .then(JSON.parse)
        .catch(() => null);

export const SessionProvider = ({ children }) => {
    // null while loading, then `{ token, user, storage }` or, signed out, `{ expiredUser? }`.
    const [session, setSession] = useState(null);

    const openSession = useCallback(({ token, user }) => {
        const storage = createAccountStorage(user.id);
        const expireSession = async () => {
            setCredentials(null);
            await storage.close(CACHE_KEY);
            setSession({ expiredUser: user });
        };
        setCredentials({ token, onExpired: expireSession });
        setSession({ token, user, storage });
    }, []);

    useEffect(() => {
        loadSession().then((stored) => (stored ? openSession(stored) : setSession({})));
    }, [openSession]);

    useEffect(() => {
        if (session) storeSession(session);
    }, [session]);

    const updateUser = useCallback((user) => {
        setSession((current) => (current.user?.id === user.id ? { ...current, user } : current));
    }, []);

    const value = useMemo(() => {
        const signOut = async () => {
            // Signing out must work offline too. The token is then forgotten here and expires later.
            api.post("/auth/signout").catch(() => {});
            setCredentials(null);
            await session.storage.close();
            setSession({});
        };
        const isStaff = session?.user?.role === "staff";
        return { ...session, isStaff, openSession, updateUser, signOut };
    }, [session, openSession, updateUser]);

    return session && <SessionContext value={value}>{children}</SessionContext>;
};

export const useSession = () => use(SessionContext);
