import { MAX_BATCH_SIZE } from "@cuebrief/domain/schemas/reports";
import { useCallback, useState } from "react";

const listIds = (reports) => reports.map(({ id }) => id);

/** Tracks which rows of the paged `drafts` query are selected. */
export const useReportSelection = (drafts) => {
    const [checkedIds, setCheckedIds] = useState([]);
    const reports = drafts.data ?? [];
    // A checked draft drops out once it is published or deleted.
    const selectedReports = reports.filter(({ id }) => checkedIds.includes(id));
    const batchSize = Math.min(reports.length, MAX_BATCH_SIZE);
    const isAllSelected = batchSize > 0 && selectedReports.length >= batchSize;

    const toggleReport = useCallback((id) => {
        setCheckedIds((ids) =>
            ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
        );
    }, []);

    const toggleAll = async () => {
        if (isAllSelected) return setCheckedIds([]);
        // A full batch spans two pages.
        const { data } = drafts.hasNextPage ? await drafts.fetchNextPage() : drafts;
        setCheckedIds(listIds(data).slice(0, MAX_BATCH_SIZE));
    };

    return {
        selectedIds: listIds(selectedReports),
        publishableIds: listIds(selectedReports.filter((report) => !report.publish_error)),
        isAllSelected,
        toggleReport,
        toggleAll,
    };
};
