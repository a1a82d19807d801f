import { HANDHELD_KINDS, type Fact } from '../../brief';
import { OFFER_FORMS, type Draft } from './forms/draft';
import { rewrite, withUnitsInFull, type Rewrite } from './said/rewrite';
import { articleFor, withArticle } from './slots/thing';
import { isOneOf, nounPhraseAt } from './syntax/nounPhrase';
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

/** Prices typed beside what they are for, which is no dish or ware. */
const LABELLED: Rewrite[] = [
    [
        /^(everything|all \w+[^s]|entry|admission|delivery|shipping|parking) (?=(?:from |under )?[$£€])/,
        '$1 is ',
    ],
    [/^([$£€][\d.]+) (entry|admission|delivery|shipping|parking)$/, '$2 is $1'],
    [/^([$£€][\d.]+) drop.in$/, "it's $1 to drop in"],
    [
        /^([$£€][\d.]+) (box|bag|bowl|plate|slice|pint|ticket|jar|bottle|cup|session|class)$/,
        "it's $1 a $2",
    ],
    [
        /^(\d+.(?:bed\w*|hour|min\w*|day|week|inch|tier|seater) \w+[^s]) (?:for )?(?=(?:from )?[$£€])/,
        '{a} $1 is ',
    ],
    [/^([\d.]+ ?(?:g|kg|ml|oz|lb)) (?:for )?([$£€]\S+)$/, "it's $2 for $1"],
    [/^(all.you.can.eat) (?:for )?(?=[$£€])/, "it's $1 for "],
    [/^(?:first|second|goal|target|deposit)\b[\w ]*(?:'s| is) /, 'the $&'],
    [/^((?:first|second) \w+|goal|target|deposit) (?=[$£€])/, 'the $1 is '],
];

/** "2 bed flat" and "100g bag" are one thing, and "one hour" is counted already. */
function isOneThing(name: Phrase): boolean {
    return !isWord(first(name), 'one', '1') || name.length > 2;
}

/** "Waffles $6" and "two tyres for $90" name what the price buys. */
function namedPrice(words: Phrase): string | undefined {
    const sum = words.findIndex((token) => token.tag === 'price');
    const joint = isWord(at(words, sum - 1), 'for', 'from') ? sum - 1 : sum;
    const name = words.slice(0, Math.max(0, joint));
    const noun = nounPhraseAt(name);
    const isWhole =
        noun?.end === name.length || /^for (?:one|two|\d)$/.test(say(name.slice(noun?.end)));
    if (!noun || !isWhole || hasTag(words.slice(sum + 1), 'price')) return undefined;
    const cost = say(words.slice(at(words, joint).low === 'from' ? joint : sum));
    if (first(name).tag === 'num')
        return noun.head.isPlural || !isOneThing(name)
            ? `it's ${cost} for ${say(name)}`
            : `${withArticle(say(name))} is ${cost}`;
    if (noun.head.isPlural) return `${say(name)} are ${cost}`;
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
        !isWord(next, 'total', 'each', 'plus', 'pp', 'all', '/')
    ) {
        const dish = form === 'review' && first(words).tag === 'price' ? nounPhraseAt(words) : null;
        if (!dish)
            return OFFER_FORMS.includes(form) && first(sum).tag === 'price' ? "it's" : undefined;
        if (!dish.head.isPlural)
            return `there's ${articleFor(first(words).low.replace(/^\D/, ''))}`;
        return isOneOf(dish, HANDHELD_KINDS) ? 'they do' : 'there are';
    }
    if (form === 'change') return 'it cost';
    if (!OFFER_FORMS.includes(form)) return undefined;
    return thing?.head.isPlural && form !== 'notice' ? "they're" : "it's";
}

function priceSentence(words: Phrase, draft: Draft): string | undefined {
    const labelled = rewrite(LABELLED, say(words));
    if (labelled || words.slice(1).some((token) => token.isFinite)) return labelled;
    const named = OFFER_FORMS.includes(draft.form) ? namedPrice(words) : undefined;
    const lead = priceLead(words, draft);
    return named ?? (lead && `${lead} ${say(words)}`);
}

export function priceFact(words: Phrase, draft: Draft): Fact {
    const said = priceSentence(words, draft);
    return { kind: 'price', text: say(words), ...(said && { said: withUnitsInFull(said) }) };
}
