import { nounPhraseAt } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    isCue,
    isTag,
    isWord,
    last,
    say,
    until,
    type Phrase,
    type Token,
} from '../words/token';

export const DESCRIBED =
    /^(?:\w+[ -](?:washable|safe|friendly|resistant|proof|free)|(?:gift|hand|air|freeze|sun|cold|stone|wood|home|small)[ -]\w+(?:ed|made|sewn|grown|spun|batch)\b.*|(?:light|heavy)weight|all (?:\w+-\w+|vegan|natural|organic|handmade|homemade|recycled|thrifted)|made (?:to|in|by|from|with|of|on|fresh) .+)$/;

/** "Spotless", "slow but lovely", "baked at 6am", "solid oak". */
export function isDescription(words: Phrase): boolean {
    const head = until(words, (token) => token.tag === 'prep');
    const isAdjective = (token: Token): boolean =>
        !token.isName &&
        (token.tag === 'adj' || (token.classes.startsWith('a') && !token.isPlural));
    if (head.length === 0 || hasCue(words, 'mishap', 'superlative') || first(words).low === 'no')
        return false;
    return (
        (isAdjective(last(head)) &&
            head.every((token) => isAdjective(token) || isTag(token, 'adv', 'conj'))) ||
        DESCRIBED.test(say(words)) ||
        (isCue(first(words), 'passive') && isCue(at(words, 1), 'day')) ||
        (/^(?:very|super|really|quite|fully|always|so|totally)$/.test(first(words).low) &&
            words.length === 2 &&
            last(words).verb?.form !== 's') ||
        (isCue(last(head), 'passive') &&
            head
                .slice(0, -1)
                .every(
                    (token) => token.tag === 'adv' || isWord(token, 'hand', 'family', 'slow'),
                )) ||
        (isCue(last(words), 'material') && nounPhraseAt(words)?.core.length === words.length)
    );
}

/** "Folds flat" says what the thing does, where "punctures fixed" only looks as if it did. */
export function isPredicate(words: Phrase): boolean {
    const [verb, next] = [first(words), at(words, 1)];
    if (isWord(verb, "doesn't", "hasn't", "isn't", 'is', 'was', 'has')) return true;
    if (verb.verb?.form !== 's' || next.verb?.mayBePast || next.verb?.form === 'done') return false;
    // A noun before another is seldom plural, so "tracks invoices" has a verb.
    const hasObject =
        next.tag === 'noun' &&
        !next.isInCompound &&
        !verb.sense?.cast &&
        !isWord(verb, 'sports', 'sales', 'arts', 'drinks', 'seats', 'spaces', 'places');
    return (
        (hasObject && next.isPlural) ||
        (verb.tag === 'verb' && !isTag(next, 'conj', 'edge')) ||
        isWord(next, 'flat', 'fast', 'easily', 'quickly', 'like', 'well')
    );
}

/** A reviewer's "soggy chips" is said as "the chips are soggy". "Vegan options" passes no judgement. */
export function asJudgement(words: Phrase): string | undefined {
    const from = first(words).tag === 'adv' ? 2 : 1;
    const [quality, name] = [at(words, from - 1), words.slice(from)];
    const judges =
        isCue(quality, 'merit', 'extent', 'praise', 'drawback') &&
        (quality.classes.includes('a') || quality.classes === '' || isCue(quality, 'merit')) &&
        !quality.isInCompound &&
        !isCue(quality, 'superlative', 'negative');
    const isNamed =
        name.length <= 2 &&
        name.every((token) => token.tag === 'noun') &&
        !last(name).classes.startsWith('a');
    if (!judges || name.length === 0 || !isNamed) return undefined;
    const be = last(name).isPlural || last(name).low === 'staff' ? 'are' : 'is';
    return `the ${say(name)} ${be} ${say(words.slice(0, from))}`;
}
