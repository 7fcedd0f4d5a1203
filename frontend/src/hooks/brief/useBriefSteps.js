import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { spacing } from "../../theme/tokens";

/** Each step's fields are in screen order. */
export const BRIEF_STEPS = [
    { label: "Link", fieldNames: ["destination", "content_url"] },
    {
        label: "Plan",
        fieldNames: ["goal", "package_id", "duration_days", "countries", "preferred_start_date"],
    },
    {
        label: "Details",
        fieldNames: [
            "title",
            "audience_notes",
            "artist_name",
            "release_name",
            "clip_urls",
            "ad_text",
        ],
    },
];

/** Tracks the form's step and scroll position. `registerField(name)` is a ref for a field's view. */
export const useBriefSteps = (initialIndex) => {
    const [position, setPosition] = useState({ index: initialIndex, isInitial: true });
    const scrollRef = useRef(null);
    const fieldViews = useRef({}).current;
    const { index, isInitial = false } = position;

    useEffect(() => {
        const scrollView = scrollRef.current;
        const fieldView = fieldViews[position.fieldName];
        if (fieldView) {
            fieldView.measureLayout(scrollView.getInnerViewRef(), (_x, y) =>
                scrollView.scrollTo({ y: y - spacing.md }),
            );
        } else {
            scrollView.scrollTo({ y: 0, animated: false });
        }
    }, [fieldViews, position]);

    const showPreviousStep = useCallback(() => setPosition({ index: index - 1 }), [index]);

    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== "android" || index === 0) return;
            const listener = BackHandler.addEventListener("hardwareBackPress", () => {
                showPreviousStep();
                return true;
            });
            return () => listener.remove();
        }, [index, showPreviousStep]),
    );

    /** Moves to the first field whose name satisfies `isInvalid`, if there is one. */
    const showInvalidField = (isInvalid) => {
        const stepIndex = BRIEF_STEPS.findIndex(({ fieldNames }) => fieldNames.some(isInvalid));
        if (stepIndex === -1) return;
        const fieldName = BRIEF_STEPS[stepIndex].fieldNames.find(isInvalid);
        setPosition({ index: stepIndex, fieldName });
    };

    return {
        index,
        isInitial,
        isLast: index === BRIEF_STEPS.length - 1,
        scrollRef,
        registerField: (name) => (view) => {
            fieldViews[name] = view;
        },
        showNextStep: () => setPosition({ index: index + 1 }),
        showPreviousStep,
        showInvalidField,
    };
};
