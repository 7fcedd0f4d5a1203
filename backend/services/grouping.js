/** Returns a Map from each `getKey(item)` to its items. Node 20 has no Map.groupBy. */
export const groupItems = (items, getKey) => {
    const groups = new Map();
    for (const item of items) {
        const key = getKey(item);
        if (groups.has(key)) groups.get(key).push(item);
        else groups.set(key, [item]);
    }
    return groups;
};
