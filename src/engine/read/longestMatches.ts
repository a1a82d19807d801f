interface Span {
    start: number;
    end: number;
}

function liesInside(inner: Span, outer: Span): boolean {
    const isLonger = outer.end - outer.start > inner.end - inner.start;
    return isLonger && outer.start <= inner.start && inner.end <= outer.end;
}

/** The "apple" of "apple watch" is no match of its own. */
export function longestMatches<Match extends Span>(matches: readonly Match[]): Match[] {
    return matches.filter((match) => !matches.some((other) => liesInside(match, other)));
}
