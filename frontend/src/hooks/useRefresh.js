import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

/** Reloads every query on the visible screen. Returns RefreshControl's props. */
export const useRefresh = () => {
    const queryClient = useQueryClient();
    const [refreshing, setRefreshing] = useState(false);

    const onRefresh = async () => {
        setRefreshing(true);
        await queryClient.refetchQueries({ type: "active" });
        setRefreshing(false);
    };
    return { refreshing, onRefresh };
};
