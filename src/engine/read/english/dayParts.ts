import { VENUE_KINDS } from '../../brief';
import { lacksArticle, withArticle } from './slots/thing';
import { isOneOf, nounPhraseAt } from './syntax/nounPhrase';
import { first, isCue, isWord, last, say, type Phrase } from './words/token';

/** One goes for a swim, but takes the subway. */
const OUTINGS = `nap swim walk run ride hike bath shower picnic workout surf quiz lie-in test exam
    meeting call lesson experiment session sale game match appointment shift film movie puzzle party
    break interview lecture tantrum meltdown delivery visit`.split(/\s+/);
const FIXTURES =
    `subway metro bus train tram ferry commute dentist doctor vet matinee park lab beach
    office market pool playground laundry rush`.split(/\s+/);

/** A day is jotted down without articles: "library, long walk" is said "the library, a long walk". */
export function asPartOfDay(entry: Phrase): string {
    const words = say(entry);
    const isBare = entry.every(
        (token) => /^[a-z-]+$/.test(token.text) && !token.closed && token.tag !== 'num',
    );
    if (!isBare || entry.length > 3) return words;
    if (words === 'school run' || isWord(last(entry), ...FIXTURES)) return `the ${words}`;
    if (isWord(last(entry), ...OUTINGS)) return withArticle(words);
    const noun = nounPhraseAt(entry);
    if (noun?.end !== entry.length || noun.head.isPlural || /^(?:church|school|home)$/.test(words))
        return words;
    if (isOneOf(noun, VENUE_KINDS, ['room'])) return `the ${words}`;
    const isCounted =
        noun.head.sense?.isListed &&
        noun.kind !== 'furniture' &&
        lacksArticle(noun) &&
        (entry.length > 1 || !noun.head.verb);
    const isStretch = first(entry).tag === 'adj' && isCue(noun.head, 'stint');
    return isCounted || isStretch ? withArticle(words) : words;
}
