import { HANDHELD_KINDS, type Fact } from '../../brief';
import { OFFER_FORMS, type Draft } from './forms/draft';
import { articleFor } from './slots/thing';
import { isOneOf, isSubstantial, nounPhraseAt } from './syntax/nounPhrase';
import {
    at,
    first,
    hasTag,
    isCue,
    isTag,
    isWord,
    last,
    say,
    skip,
    type Phrase,
} from './words/token';

const CHARGES = 'reward cover deposit fee charge minimum'.split(' ');

/** "Waffles $6" and "two tyres for $90" name what the price buys. */
function namedPrice(words: Phrase): string | undefined {
    const sum = words.findIndex((token) => token.tag === 'price');
    const joint = isWord(at(words, sum - 1), 'for', 'from') ? sum - 1 : sum;
    const name = words.slice(0, Math.max(0, joint));
    const noun = nounPhraseAt(name);
    const isWhole =
        noun?.end === name.length || /^for (?:one|two|\d)$/.test(say(name.slice(noun?.end)));
    if (!noun || !isWhole || !isSubstantial(noun) || hasTag(words.slice(sum + 1), 'price'))
        return undefined;
    const cost = say(words.slice(at(words, joint).low === 'from' ? joint : sum));
    if (first(name).tag === 'num')
        return noun.head.isPlural ? `it's ${cost} for ${say(name)}` : undefined;
    if (noun.head.isPlural) return `${say(name)} are ${cost}`;
    if (!noun.head.sense?.isListed || noun.kind === 'abstract') return undefined;
    return `${noun.determiner.length > 0 ? '' : 'the '}${say(name)} is ${cost}`;
}

function priceLead(words: Phrase, { form, thing }: Draft): string | undefined {
    if (first(words).low === 'from')
        return OFFER_FORMS.includes(form) && !hasTag(words, 'to') ? 'prices start' : undefined;
    const sum = skip(words, (token) => isWord(token, 'under', 'only', 'just', 'about'));
    if (!isTag(first(sum), 'price', 'num')) return undefined;
    const next = at(sum, 1);
    if (words.length <= 3 && isWord(last(words), ...CHARGES))
        return `there's ${articleFor(first(words).low.replace(/^\D/, ''))}`;
    // "$6 waffles" is something on the menu, and not what the place costs.
    if (
        !isTag(next, 'edge', 'det', 'prep', 'conj') &&
        !isCue(next, 'currency') &&
        next.low !== 'total'
    ) {
        const dish = form === 'review' && first(words).tag === 'price' ? nounPhraseAt(words) : null;
        return dish?.head.isPlural && isOneOf(dish, HANDHELD_KINDS) ? 'they do' : undefined;
    }
    if (form === 'change') return 'it cost';
    if (!OFFER_FORMS.includes(form)) return undefined;
    return thing?.head.isPlural && form !== 'notice' ? "they're" : "it's";
}

function priceSentence(words: Phrase, draft: Draft): string | undefined {
    if (words.slice(1).some((token) => token.isFinite)) return undefined;
    const named = OFFER_FORMS.includes(draft.form) ? namedPrice(words) : undefined;
    const lead = priceLead(words, draft);
    return named ?? (lead && `${lead} ${say(words)}`);
}

export function priceFact(words: Phrase, draft: Draft): Fact {
    const said = priceSentence(words, draft);
    return { kind: 'price', text: say(words), ...(said && { said }) };
}
