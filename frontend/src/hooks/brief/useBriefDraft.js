import { randomUUID } from "expo-crypto";
import { useMemo, useState } from "react";
import { useDraft } from "../useDraft";

// `changes` holds only the fields that differ from the form's baseline, so that restoring a draft
// never undoes what another device has changed since.
const createDraft = () => ({
    changes: {},
    stepIndex: 0,
    idempotencyKey: randomUUID(),
    wasSent: false,
});

// A draft that was sent is kept even without changes, because a retry needs its key.
const hasContent = ({ changes, wasSent }) => wasSent || Object.keys(changes).length > 0;

/**
 * Returns the brief draft `name` as it was when the form opened, with the functions that change
 * it, or undefined while it loads. The result keeps its identity until `startOver`.
 */
export const useBriefDraft = (name) => {
    const [storedDraft, saveDraft] = useDraft(`brief:${name}`);
    const [initialDraft, setInitialDraft] = useState();
    if (!initialDraft && storedDraft !== undefined) setInitialDraft(storedDraft ?? createDraft());

    return useMemo(() => {
        if (!initialDraft) return undefined;

        const updateDraft = (fields) =>
            saveDraft((current) => {
                const draft = { ...initialDraft, ...current, ...fields };
                return hasContent(draft) ? draft : null;
            });
        const deleteDraft = () => saveDraft(null);
        const startOver = () => {
            deleteDraft();
            setInitialDraft(createDraft());
        };
        const isRestored = hasContent(initialDraft);
        return { ...initialDraft, isRestored, updateDraft, deleteDraft, startOver };
    }, [initialDraft, saveDraft]);
};
