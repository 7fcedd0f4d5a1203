import { MAX_PUBLISH_COUNT } from "@cuebrief/domain/schemas/reports";
import { useCallback, useState } from "react";

const listPublishableIds = (reports = []) =>
    reports.filter((report) => !report.publish_error).map(({ id }) => id);

/** Tracks which rows of the paged `drafts` query are selected for publishing. */
export const useReportSelection = (drafts) => {
    const [checkedIds, setCheckedIds] = useState([]);
    const publishableIds = listPublishableIds(drafts.data);
    // A checked draft drops out once it is published, deleted or blocked.
    const selectedIds = publishableIds.filter((id) => checkedIds.includes(id));
    const batchSize = Math.min(publishableIds.length, MAX_PUBLISH_COUNT);
    const isAllSelected = batchSize > 0 && selectedIds.length >= batchSize;

    const toggleReport = useCallback((id) => {
        setCheckedIds((ids) =>
            ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
        );
    }, []);

    const toggleAll = async () => {
        if (isAllSelected) return setCheckedIds([]);
        // A full batch spans two pages.
        const { data } = drafts.hasNextPage ? await drafts.fetchNextPage() : drafts;
        setCheckedIds(listPublishableIds(data).slice(0, MAX_PUBLISH_COUNT));
    };

    return { selectedIds, isAllSelected, toggleReport, toggleAll };
};
