import fc from "fast-check";
import { expect, test } from "vitest";
import { buildMetrics, FIGURE_IDS, findFigureId, readFigures } from "../figures.js";

test("readFigures inverts buildMetrics", () => {
    fc.assert(
        fc.property(fc.dictionary(fc.constantFrom(...FIGURE_IDS), fc.nat()), (figures) => {
            expect(readFigures(buildMetrics(figures))).toEqual(figures);
        }),
        { seed: 1 },
    );
});

test("buildMetrics keeps a zero and omits an absent figure", () => {
    expect(buildMetrics({ views: 0, reach: null })).toEqual([{ label: "Views", value: 0 }]);
});

test.each([
    [{ label: "VIEWS" }, "views"],
    [{ label: "Clicks", unit: "clicks" }, "clicks"],
    [{ label: "reach", unit: "People" }, "reach"],
    [{ label: "Engagement", unit: "%" }, undefined],
    [{ label: "Saves" }, undefined],
])("findFigureId reads %j as %s", (metric, expectedId) => {
    expect(findFigureId(metric)).toBe(expectedId);
});

test("a figure's own label takes precedence over an alias, in either order", () => {
    const metrics = [
        { label: "Link clicks", value: 40 },
        { label: "Clicks", value: 95 },
    ];

    expect(readFigures(metrics)).toEqual({ clicks: 40 });
    expect(readFigures(metrics.toReversed())).toEqual({ clicks: 40 });
});
