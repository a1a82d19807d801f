import type { Idea } from '../idea';
import { findThing } from '../slots/findThing';
import { articleFor } from '../slots/thing';
import { isPast, readClause } from '../syntax/clause';
import { nounPhraseAt } from '../syntax/nounPhrase';
import { at, first, hasTag, isCue, isWord, say, skip, until } from '../words/token';
import type { Draft } from './draft';

/** "The school run but it's a heist" supposes that one thing is another. */
function fromMashUp({ main, lex }: Idea): Draft | null {
    const subject = until(main, (token) => token.low === 'but');
    const guise = main.slice(subject.length + 3);
    const isRecast =
        at(main, subject.length + 1).low === 'it' && at(main, subject.length + 2).tag === 'be';
    if (
        !isRecast ||
        subject.length === 0 ||
        subject.some((token) => token.isFinite) ||
        !isWord(first(guise), 'a', 'an', 'the', 'my', 'me', 'our')
    )
        return null;
    const noun = nounPhraseAt(subject);
    // In "a heist film but it's my gran", the real thing comes second.
    const isReversed = first(guise).tag !== 'det';
    const isBare =
        noun?.determiner.length === 0 &&
        !noun.head.isPlural &&
        !noun.head.isName &&
        !isCue(noun.head, 'mass');
    const named = [
        ...lex(isBare ? (isReversed ? articleFor(say(subject)) : 'the') : ''),
        ...subject,
    ];
    const [topic, genre] = isReversed ? [guise, named] : [named, guise];
    return { form: 'whatif', slots: { claim: say([...topic, ...lex('were'), ...genre]) }, topic };
}

/** "If houseplants could text", "what if…", "imagine…". */
export function readWhatIf(idea: Idea): Draft | null {
    const { main } = idea;
    const opener = first(main);
    const words = skip(main, (token) => isWord(token, 'what', 'imagine'));
    if (!isWord(first(words), 'if') && opener.low !== 'imagine') return fromMashUp(idea);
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
        topic: clause.actor?.tokens,
        isAsked: opener.low === 'what',
    };
}
