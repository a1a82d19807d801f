import type { Draft } from './forms/draft';
import { OFFER_FORMS } from './leftovers';
import { articleFor, lacksArticle } from './slots/thing';
import { isOneOf, isSubstantial, nounPhraseAt, type NounPhrase } from './syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    hasTag,
    isCue,
    isTag,
    isWord,
    last,
    say,
    type Phrase,
} from './words/token';

/** Adjectives that only say which or how much. */
const NO_JUDGEMENT =
    'no zero extra double full open live outdoor indoor own only same real late'.split(' ');
const SIZE_RANGE = /^(?:\d+|x*s|newborn) to \w+(?: months| years)?$/i;

/** The words that a seller's or a reviewer's note leaves out: "you get" before "a warm welcome". */
export function noteLead(words: Phrase, thing: NounPhrase, isReview: boolean): string | null {
    const opener = first(words);
    const its = thing.head.isPlural ? "they're" : "it's";
    if (
        isWord(
            opener,
            'saw',
            'got',
            'bought',
            'went',
            'left',
            'came',
            'ate',
            'slept',
            'missed',
            'found',
            'had',
        )
    )
        return 'I';
    if (isReview && isWord(opener, 'explained', 'gave', 'remembered', 'forgot', 'offered'))
        return 'they';
    if (isOneOf(thing, ['clothing', 'shoes']) && SIZE_RANGE.test(say(words)))
        return 'sizes run from';
    if (
        isWord(opener, 'holds', 'fits', 'lasts', 'makes', 'sleeps', 'seats', 'serves', 'feeds') &&
        isTag(at(words, 1), 'num', 'det')
    )
        return thing.head.isPlural ? 'each one' : 'it';
    if (isWord(opener, 'lots', 'loads', 'plenty')) return 'you get';
    const isArea = /^[A-Z][a-z]+(?: [A-Z][a-z]+| area| only| \w+side)?$/.test(say(words));
    if (isArea && opener.isName && thing.kind === 'service' && !isReview) return 'we cover';
    if (/^(?:set|pack|box) of \d/.test(say(words))) return 'you get a';
    if (/^(?:always|sold out|right next|next to)\b/.test(say(words))) return "it's";
    if (
        /^(?:way |far )?too |^\d+ years old$|^better than |^\d+ (?:hours?|min\w*) from /.test(
            say(words),
        )
    )
        return "it's";
    if (/^\w+ (?:years|months) since /.test(say(words))) return "it's been";
    if (opener.low === 'ages') return `${its} for`;
    if (words.length === 1 && isCue(opener, 'drawback', 'praise') && opener.low.endsWith('ing'))
        return its;
    if (opener.low === 'any') return 'you can have';
    if (opener.low === 'max') return "it's";
    if (opener.low === 'the' && isWord(at(words, 1), 'only', 'best')) return its;
    if (opener.low === 'best') return isReview ? 'it has the' : `${its} the`;
    if (isWord(last(words), 'beginners', 'adults', 'seniors') && !hasTag(words, 'prep', 'det'))
        return `${its} for`;
    const noun = nounPhraseAt(words);
    const isDescribed =
        noun?.end === words.length &&
        words.length > 1 &&
        opener.classes.includes('a') &&
        !opener.isName &&
        !hasCue(words, 'superlative');
    if (!noun || !isDescribed || !(isReview || isOneOf(thing, ['service', 'class']))) return null;
    return lacksArticle(noun) ? `you get ${articleFor(say(words))}` : 'you get';
}

/** A reviewer's "soggy chips" is said as "the chips are soggy". */
export function asJudgement(words: Phrase): string | undefined {
    const from = first(words).tag === 'adv' ? 2 : 1;
    const [quality, name] = [at(words, from - 1), words.slice(from)];
    const isQuality =
        (quality.tag === 'adj' ||
            quality.classes.startsWith('a') ||
            quality.low === 'fun' ||
            isCue(quality, 'praise')) &&
        !isTag(quality, 'det', 'num') &&
        (quality.tag !== 'verb' || last(words).low === 'everything') &&
        !quality.isName &&
        !quality.isInCompound &&
        !isCue(quality, 'superlative') &&
        !isWord(quality, ...NO_JUDGEMENT);
    if (!isQuality || name.length === 0 || name.length > 2) return undefined;
    const said = say(words.slice(0, from));
    if (say(name) === 'everything') return `everything is ${said}`;
    if (
        (!last(name).classes.includes('n') && last(name).tag !== 'noun') ||
        hasTag(name, 'prep', 'num', 'det', 'conj', 'adj')
    )
        return undefined;
    return `the ${say(name)} ${last(name).isPlural || last(name).low === 'staff' ? 'are' : 'is'} ${said}`;
}

/** "Waffles $6" and "two tyres for $90" name what the price buys. */
function namedPrice(words: Phrase): string | undefined {
    const sum = words.findIndex((token) => token.tag === 'price');
    const joint = isWord(at(words, sum - 1), 'for', 'from') ? sum - 1 : sum;
    const name = words.slice(0, Math.max(0, joint));
    const isNamed = hasTag(name, 'noun') || last(name).isName || last(name).classes.startsWith('n');
    if (!isNamed || isWord(first(name), 'cost', 'costs', 'starts')) return undefined;
    if (
        isTag(last(name), 'prep', 'adv', 'conj') ||
        (name.length > 1 && isTag(first(name), 'prep', 'verb'))
    )
        return undefined;
    const cost = say(words.slice(at(words, joint).low === 'from' ? joint : sum));
    if (first(name).tag === 'num' && last(name).isPlural) return `it's ${cost} for ${say(name)}`;
    if (isWord(last(name), 'midweek', 'weekdays', 'weekends', 'off-peak'))
        return `it's ${cost} ${say(name)}`;
    if (last(name).isPlural) return `${say(name)} are ${cost}`;
    return `${isTag(first(name), 'det', 'poss') ? '' : 'the '}${say(name)} is ${cost}`;
}

function priceLead(words: Phrase, { form, thing }: Draft): string | null {
    const opener = first(words);
    if (opener.low === 'from') return OFFER_FORMS.includes(form) ? 'prices start' : null;
    if (!isTag(opener, 'price', 'num') && !isWord(opener, 'under', 'only', 'just', 'about'))
        return null;
    if (form === 'change' || form === 'experiment') return 'it cost';
    const item = nounPhraseAt(words);
    // "$6 waffles" is something on the menu, and not what the place costs.
    if (item && isSubstantial(item) && item.head.sense?.isListed)
        return form === 'review' && opener.tag === 'price'
            ? `they do${item.head.isPlural ? '' : ' a'}`
            : null;
    return thing?.head.isPlural && form !== 'notice' ? "they're" : "it's";
}

/** A price as it would be said aloud. */
export function priceSentence(words: Phrase, draft: Draft): string | undefined {
    if (words.slice(1).some((token) => token.isFinite)) return undefined;
    const named = OFFER_FORMS.includes(draft.form) ? namedPrice(words) : undefined;
    const lead = priceLead(words, draft);
    return named ?? (lead ? `${lead} ${say(words)}` : undefined);
}
