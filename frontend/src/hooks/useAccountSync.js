import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useSession } from "../context/SessionContext";
import { buildQueryOptions } from "./useApiQuery";

/** Keeps the session's `user` equal to the server's, after any write or a return to the app. */
export const useAccountSync = () => {
    const { user, updateUser } = useSession();
    const { data: serverUser } = useQuery(
        buildQueryOptions("/account", { enabled: Boolean(user), meta: { isTransient: true } }),
    );

    useEffect(() => {
        if (serverUser) updateUser(serverUser);
    }, [serverUser, updateUser]);
};
