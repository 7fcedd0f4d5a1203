import AsyncStorage from "@react-native-async-storage/async-storage";
import { persistQueryClientSave } from "@tanstack/react-query-persist-client";
import { createPersistOptions, createQueryClient } from "../src/api/queryCache";

test("a response too large to store does not evict the other stored responses", async () => {
    const queryClient = createQueryClient();
    const persistOptions = createPersistOptions(AsyncStorage);
    queryClient.setQueryData(["small"], "a", { updatedAt: 1 });
    queryClient.setQueryData(["large"], "a".repeat(1_000_000), { updatedAt: 2 });

    await persistQueryClientSave({ queryClient, ...persistOptions });

    const { clientState } = await persistOptions.persister.restoreClient();
    expect(clientState.queries.map(({ queryKey }) => queryKey)).toEqual([["small"]]);
});
