import { findPackageById, pickChangedFields } from "@cuebrief/domain/briefForm";
import { createBriefFormSchema } from "@cuebrief/domain/schemas/briefForm";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useRef } from "react";
import { useDebouncedCallback } from "use-debounce";
import { useApiForm } from "../useApiForm";
import { BRIEF_STEPS } from "./useBriefSteps";

const DRAFT_DEBOUNCE_MS = 400;
const DRAFT_MAX_WAIT_MS = 3_000;

// These show an error as soon as they change. Other fields wait for Next or Save.
const LIVE_FIELD_NAMES = ["duration_days", "countries", "preferred_start_date"];

/** When the campaign reloads, shows its new values under the fields that were changed here. */
const useBaselineSync = ({ getValues, reset }, baseline) => {
    const baselineRef = useRef(baseline);
    useEffect(() => {
        if (baselineRef.current === baseline) return;
        reset({ ...baseline, ...pickChangedFields(getValues(), baselineRef.current) });
        baselineRef.current = baseline;
    }, [baseline, getValues, reset]);
};

/** Stores the form in its draft on each step, after a pause in typing, and on leaving. */
const useDraftSync = ({ getValues, subscribe }, baseline, stepIndex, updateDraft) => {
    const storeDraft = useCallback(
        (fields) =>
            updateDraft({
                stepIndex,
                changes: pickChangedFields(getValues(), baseline),
                ...fields,
            }),
        [baseline, getValues, stepIndex, updateDraft],
    );
    // Each write also persists the query cache, which is too much work for every keystroke.
    const storeDraftLater = useDebouncedCallback(storeDraft, DRAFT_DEBOUNCE_MS, {
        maxWait: DRAFT_MAX_WAIT_MS,
        flushOnExit: true,
    });

    useEffect(() => {
        storeDraft();
        return subscribe({ formState: { values: true }, callback: () => storeDraftLater() });
    }, [storeDraft, storeDraftLater, subscribe]);

    return { storeDraft, cancelPendingWrite: storeDraftLater.cancel };
};

// React Hook Form revalidates on change only after a submit, and Next is not one.
const useRevalidation = ({ getFieldState, subscribe, trigger }) => {
    useEffect(() => {
        const revalidateField = ({ name }) => {
            if (!name) return;
            if (LIVE_FIELD_NAMES.includes(name) || getFieldState(name).invalid) trigger(name);
        };
        return subscribe({ formState: { values: true }, callback: revalidateField });
    }, [getFieldState, subscribe, trigger]);
};

/**
 * The useApiForm of the brief, kept in `draft`. `sendBrief(values, idempotencyKey)` resolves to the
 * saved campaign. Adds `setFields(changes)`, and `submitStep`, which is both Next and Save.
 */
export const useBriefForm = ({
    baseline,
    draft,
    steps,
    packages,
    refetchPackages,
    sendBrief,
    onSaved,
}) => {
    const navigation = useNavigation();
    const schema = useMemo(() => createBriefFormSchema(packages), [packages]);

    const assertPriceIsCurrent = async (packageId) => {
        const { data: currentPackages } = await refetchPackages({ throwOnError: true });
        const shownCents = findPackageById(packages, packageId).ad_budget_cents;
        const currentPackage = findPackageById(currentPackages, packageId);
        if (currentPackage && currentPackage.ad_budget_cents !== shownCents) {
            throw new Error(
                "This package's price just changed. Check the new total and save again.",
            );
        }
    };

    const form = useApiForm({
        schema,
        defaultValues: { ...baseline, ...draft.changes },
        sendRequest: async (values) => {
            await storeDraft({ wasSent: true });
            await assertPriceIsCurrent(values.package_id);
            return sendBrief(values, draft.idempotencyKey).catch((error) => {
                steps.showInvalidField((name) => Boolean(error.errors?.[name]));
                throw error;
            });
        },
        onSuccess: ({ id }) => {
            cancelPendingWrite();
            draft.deleteDraft();
            if (navigation.isFocused()) onSaved(id);
        },
    });
    useBaselineSync(form, baseline);
    const { storeDraft, cancelPendingWrite } = useDraftSync(
        form,
        baseline,
        steps.index,
        draft.updateDraft,
    );
    useRevalidation(form);

    const setFields = (changes) => {
        for (const [name, value] of Object.entries(changes)) form.setValue(name, value);
    };

    const submitStep = async () => {
        const visitedSteps = BRIEF_STEPS.slice(0, steps.index + 1);
        const isValid = await form.trigger(visitedSteps.flatMap(({ fieldNames }) => fieldNames));
        if (!isValid) steps.showInvalidField((name) => form.getFieldState(name).invalid);
        else if (steps.isLast) form.submit();
        else steps.showNextStep();
    };

    return { ...form, setFields, submitStep };
};
