import { formatNumber } from "@cuebrief/domain/numbers";
import { useState } from "react";
import ActionButton from "../common/ActionButton";

export const INITIAL_ITEM_COUNT = 8;
const ITEM_COUNT_STEP = 100;

/** Renders the first few `items`, and more on request. */
const TruncatedList = ({ items, renderItem }) => {
    const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
    const nextCount = Math.min(ITEM_COUNT_STEP, items.length - visibleCount);

    return (
        <>
            {items.slice(0, visibleCount).map(renderItem)}
            {nextCount > 0 && (
                <ActionButton
                    mode="text"
                    label={`Show ${formatNumber(nextCount)} more`}
                    onPress={() => setVisibleCount(visibleCount + nextCount)}
                />
            )}
        </>
    );
};

export default TruncatedList;
