import { bestFirst } from '../../../random';
import { nounPhraseAt } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasTag,
    isCue,
    isNegative,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    until,
    type Phrase,
    type Token,
} from '../words/token';
import { fitsHook, isHookLength } from './gist';
import { durationAt } from './span';
import { withArticle } from './thing';

const FEWEST_STRIKING = 10;
const MANY =
    /^(?:ten|eleven|twelve|\w+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty(?:-\w+)?|hundred|thousand)$/;
const SMALL_HOURS = /^[2-5](?:[:.]\d\d)?am$/;
/** A weight, a distance or a share, typed as one word. */
const AMOUNT = /^\d[\d.,]*(?:kg|lbs?|km|mi|%)$/;

function isMany({ low }: Token): boolean {
    const isYear = /^(?:19|20)\d\d$/.test(low);
    return (
        MANY.test(low) ||
        /^\d+k$/.test(low) ||
        (!isYear && Number(low.replace(/,/g, '')) >= FEWEST_STRIKING)
    );
}

/** "Ten years" with the "of night shifts" or "in the chair" that gives it its sense, if that fits. */
function withSequel(span: Phrase, after: Phrase): Phrase {
    const isLinked = isWord(first(after), 'of', 'without', 'in', 'on') && after.length > 1;
    const object = isLinked ? nounPhraseAt(after, isVerb(at(after, 1), 'ing') ? 2 : 1) : null;
    const isWhole = object && (object.end === after.length || at(after, object.end).isFinite);
    const longer = isWhole ? [...span, ...after.slice(0, object.end)] : span;
    return fitsHook(longer) ? longer : span;
}

function spanAt(words: Phrase, index: number): string | undefined {
    const span = durationAt(words, index);
    if (!span) return undefined;
    const [lead, after] = [at(words, index - 1), words.slice(index + span.length)];
    if (isWord(first(after), 'old', 'ago') || lead.low === 'at') return undefined;
    if (lead.low === 'every') return say([lead, ...span]);
    // "A day" and "one second" are mostly figures of speech.
    const isSingle = !last(span).isPlural && !/^\d/.test(first(span).low);
    if (isSingle && !(lead.low === 'for' && isWord(last(span), 'week', 'month', 'year')))
        return undefined;
    // Whoever "can't run for 5 minutes" has done nothing for that long.
    const denial = words.slice(0, index).find(isNegative);
    if (denial && !isWord(denial, "hasn't", "haven't", "hadn't", 'no')) return undefined;
    return say(
        withSequel(
            span,
            until(after, (token) => isTag(token, 'mark', 'conj')),
        ),
    );
}

/** "300 cupcakes", "only 12 guests", "a 14 hour shift", "a 5am alarm". */
function countAt(words: Phrase, index: number): string | undefined {
    const [token, next] = [at(words, index), at(words, index + 1)];
    if (token.tag !== 'num' || isTag(at(words, index - 1), 'noun', 'num')) return undefined;
    const noun = nounPhraseAt(words, index);
    if (SMALL_HOURS.test(token.low))
        return noun?.end === index + 2 && !noun.head.isPlural
            ? withArticle(say(noun.tokens))
            : token.text;
    if (AMOUNT.test(token.low) && !noun) return token.text;
    if (!noun || noun.head.isName) return undefined;
    if (!noun.head.isPlural) {
        const isLong =
            isWord(next, 'hour', 'mile', 'km') && noun.end === index + 3 && token.low !== '24';
        return isLong && isWord(at(words, index - 1), 'a', 'an', 'my', 'our', '')
            ? withArticle(say(noun.tokens))
            : undefined;
    }
    if (
        isCue(noun.head, 'unit', 'currency') ||
        (noun.head.low === 'steps' && at(words, index - 1).low === 'in' && !isMany(token))
    )
        return undefined;
    const isOnly =
        at(words, index - 1).low === 'only' ||
        (at(words, index - 2).low === 'only' && at(words, index - 1).tag === 'verb');
    if (isOnly) return `only ${say(noun.tokens)}`;
    return isMany(token) || isCue(noun.head, 'measure') ? say(noun.tokens) : undefined;
}

/** The idea's most telling number, with the words that make sense of it: "9 hours on a ladder". */
export function findStat(details: Phrase[], main: Phrase): string | undefined {
    const asides = details.filter(
        (words) =>
            (durationAt(words, 0)
                ? last(durationAt(words, 0) ?? []).isPlural
                : countAt(words, 0)) &&
            !words.some((token) => token.isFinite) &&
            !hasTag(words, 'price'),
    );
    const told = main.flatMap((_, index) => spanAt(main, index) ?? countAt(main, index) ?? []);
    const isFigure = (text: string): number => Number(!/^an? \w+$/.test(text));
    return [...asides.map(say), ...bestFirst(told.reverse(), isFigure)].find(isHookLength);
}
