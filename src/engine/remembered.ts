/** For the pack's own content, which is worked through on first use so that loading it stays cheap. */
export function remembered<Source, T>(derive: (source: Source) => T): (source: Source) => T {
    const derived = new Map<Source, T>();
    return (source) => {
        const known = derived.get(source);
        if (known !== undefined) return known;
        const result = derive(source);
        derived.set(source, result);
        return result;
    };
}
