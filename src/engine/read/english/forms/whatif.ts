import type { Idea } from '../idea';
import { findThing } from '../slots/thing';
import { isPast, readClause } from '../syntax/clause';
import { first, hasTag, isWord, say, skip, until } from '../words/token';
import type { Draft } from './draft';

/** "If houseplants could text", "what if…", "imagine…". */
export function readWhatIf({ main }: Idea): Draft | null {
    const opener = first(main);
    const words = skip(main, (token) => isWord(token, 'what', 'imagine'));
    if (!isWord(first(words), 'if') && opener.low !== 'imagine') return null;
    const supposed = until(
        skip(words, (token) => token.low === 'if'),
        (token) => token.tag === 'mark',
    );
    const clause = readClause(supposed);
    if (!clause) return null;
    const isUnreal = isPast(clause) || isWord(clause.finite, 'could', 'would');
    if (
        opener.low === 'if' &&
        !isUnreal &&
        (hasTag(main, 'mark') || isWord(first(supposed), 'you', 'your'))
    )
        return null;
    return {
        form: 'whatif',
        slots: { claim: say(supposed) },
        clause,
        thing: findThing(supposed),
        topic: clause.actor?.head.isPlural ? clause.actor.tokens : undefined,
        isAsked: opener.low === 'what',
    };
}
