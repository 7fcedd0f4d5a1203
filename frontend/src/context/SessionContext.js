import { createContext, use, useEffect, useMemo, useState } from "react";
import { createSessionActions, SESSION_KEY } from "../api/session";
import { addStorageListener } from "../utils/secureStorage";

const SessionContext = createContext(null);

export const SessionProvider = ({ children }) => {
    // null until the stored session has loaded.
    const [session, setSession] = useState(null);
    const [actions] = useState(() => createSessionActions(setSession));

    useEffect(() => {
        actions.restoreSession();
        return addStorageListener(SESSION_KEY, actions.restoreSession);
    }, [actions]);

    const value = useMemo(
        () => ({ ...session, ...actions, isStaff: session?.user?.role === "staff" }),
        [session, actions],
    );

    return session && <SessionContext value={value}>{children}</SessionContext>;
};

export const useSession = () => use(SessionContext);
