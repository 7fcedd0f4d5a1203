import { MAX_IMPORT_BYTES } from "@cuebrief/domain/imports";
import { importDetailsFormSchema } from "@cuebrief/domain/schemas/imports";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation, useQuery } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { useCallback, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useDebounce } from "use-debounce";
import { uploadFile } from "../api/upload";
import { useApiMutation } from "./useApiMutation";

// Each preview uploads the file, so quick successive choices share one request.
const PREVIEW_DEBOUNCE_MS = 300;

const EMPTY_DETAILS = {
    platform: null,
    period_start: null,
    period_end: null,
    conversion: "amount",
    spend_cents: "",
    rate: "",
};

const uploadExport = (path, asset, choices) =>
    uploadFile(path, asset, { maxBytes: MAX_IMPORT_BYTES, fields: { choices } });

const useImportPreview = (asset, choices, isEnabled) =>
    useQuery({
        queryKey: ["/staff/imports/preview", asset?.uri, choices],
        queryFn: () => uploadExport("/staff/imports/preview", asset, choices),
        enabled: isEnabled,
        placeholderData: (data, query) => (query?.queryKey[1] === asset?.uri ? data : undefined),
        staleTime: "static",
        gcTime: 0,
        meta: { isTransient: true },
    });

/**
 * The state of one import: the picked `asset`, the staff's choices, and their `preview`.
 * `matches` maps an ad campaign's key to a campaign id, or to null for a skip.
 */
export const useImport = (campaignId) => {
    const [asset, setAsset] = useState(null);
    const [matches, setMatches] = useState(new Map());
    const form = useForm({
        resolver: zodResolver(importDetailsFormSchema),
        defaultValues: EMPTY_DETAILS,
        mode: "onChange",
    });
    const details = importDetailsFormSchema.safeParse(useWatch({ control: form.control }));
    const choices = JSON.stringify({
        ...details.data,
        campaign_id: campaignId,
        matches: Array.from(matches, ([key, campaign_id]) => ({ key, campaign_id })),
    });
    const [debouncedChoices] = useDebounce(choices, PREVIEW_DEBOUNCE_MS);
    const preview = useImportPreview(
        asset,
        choices,
        Boolean(asset) && choices === debouncedChoices,
    );
    const confirmation = useApiMutation(() => uploadExport("/staff/imports", asset, choices));

    const filePicker = useMutation({
        // No type filter: devices disagree on a CSV's media type, and the server checks the content.
        mutationFn: () => getDocumentAsync({ base64: false }),
        onSuccess: ({ canceled, assets }) => {
            if (canceled) return;
            setAsset(assets[0]);
            setMatches(new Map());
            form.reset();
            confirmation.reset();
        },
    });

    /** Matches each of `keys` to `targetId`. Null skips them, and undefined undoes the choice. */
    const setMatch = useCallback((keys, targetId) => {
        setMatches((previous) => {
            const next = new Map([...previous, ...keys.map((key) => [key, targetId])]);
            return new Map([...next].filter(([, id]) => id !== undefined));
        });
    }, []);

    return {
        asset,
        filePicker,
        form,
        hasInvalidDetails: !details.success,
        hasChoices: form.formState.isDirty || matches.size > 0,
        matches,
        setMatch,
        preview,
        confirmation,
    };
};
