import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";
import { observeDeviceState } from "../api/connectivity";
import { createPersistOptions, createQueryClient } from "../api/queryCache";
import { useSession } from "./SessionContext";

observeDeviceState();

/** Holds one session's server data. Mount it with a key that changes with the session. */
const QueryProvider = ({ children }) => {
    const { storage } = useSession();
    const [queryClient] = useState(createQueryClient);
    const [persistOptions] = useState(() => createPersistOptions(storage));

    useEffect(() => () => queryClient.clear(), [queryClient]);

    return (
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            {children}
        </PersistQueryClientProvider>
    );
};

export default QueryProvider;
