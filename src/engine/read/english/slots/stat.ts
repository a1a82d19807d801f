import { nounPhraseAt } from '../syntax/nounPhrase';
import { at, first, hasCue, isNegative, isTag, isWord, say, type Phrase } from '../words/token';
import { fitsHook } from './gist';
import { durationAt } from './span';

/** A count with what it counts, and as much after it as fits: "9 hours on a ladder". */
function countAt(phrase: Phrase, start: number): Phrase | undefined {
    const noun = nounPhraseAt(phrase, start);
    const counted = durationAt(phrase, start) ?? (noun?.head.isPlural ? noun.tokens : null);
    const isQualified = isWord(
        at(phrase, start - 1),
        'under',
        'over',
        'than',
        'to',
        'or',
        'about',
        'almost',
        'nearly',
        'every',
        'last',
        'first',
    );
    if (
        !counted ||
        isQualified ||
        hasCue(counted, 'currency') ||
        phrase.slice(0, start).some(isNegative)
    )
        return undefined;
    const whole = phrase.slice(start);
    const next = at(whole, counted.length);
    const goesOn =
        (start === 0 || isTag(next, 'prep', 'det', 'adv', 'adj')) &&
        !whole.some((token) => token.isFinite);
    if (goesOn && whole.length > counted.length && fitsHook(whole)) return whole;
    const isStriking =
        !isWord(first(counted), 'one', 'two', '1', '2') &&
        !isWord(next, 'ago', 'old', 'late', 'early', 'a');
    return isStriking && fitsHook(counted) ? counted : undefined;
}

/** The most telling count in some phrases: the one with the most words to make sense of it. */
export function findStat(phrases: Phrase[]): string | undefined {
    const counts = phrases.flatMap((phrase) =>
        phrase.flatMap((token, index) => {
            const count =
                token.tag === 'num' &&
                /^(?:[a-z]+|(?!(?:19|20)\d\d)[\d,]+)$/.test(token.low) &&
                countAt(phrase, index);
            return count ? [count] : [];
        }),
    );
    const [stat] = counts.sort((one, other) => other.length - one.length);
    return stat && say(stat);
}
