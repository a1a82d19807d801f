import {
    isAmong,
    PHYSICAL_KINDS,
    VENUE_KINDS,
    type FactKind,
    type ObjectKind,
} from '../../../brief';
import type { Draft } from '../forms/draft';
import { isMass, withArticle } from '../slots/thing';
import { isOneOf, nounPhraseAt, type NounPhrase } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasTag,
    hasWord,
    isCue,
    isTag,
    isWord,
    last,
    say,
    until,
    type Phrase,
    type Token,
} from '../words/token';

/** Notes about a shop or a service use these without "a". */
const UNCOUNTED = new Set(
    `delivery shipping postage entry admission access stock setup pickup collection signal service
    legroom seating shade staff room installation assembly packaging aftercare cover pay experience
    reception aircon light noise wrap cancellation removal prosecco fizz produce value vinyl`.split(
        /\s+/,
    ),
);
const FLAVOURED: ObjectKind[] = ['scent', 'cosmetic', 'dish', 'snack', 'drink', 'cake', 'bread'];
const SOURCED = /^(?:all |100% )?(?:real|organic|local|natural|fresh|recycled|reclaimed|pure|raw) /;
const CLIENTELE =
    /^(?:[a-z]+ )?(?:beginners|kids|adults|teens|students|seniors|families|couples|businesses|charities|landlords|freelancers|startups|dogs|cats|breeds|puppies)$/;
/** What a note says of a noun with the "is" left out: "dogs allowed", "first class free". */
const STATE =
    /^(.+?) ((?:(?:not|still|always|all|now|also) )?(?:included|provided|supplied|allowed|welcome|needed|required|available|accepted|essential|optional|recommended|guaranteed|encouraged|open|closed|extra|half[ -]price|different|unique|listed|given|broken|unaffected|covered|refunded)\b.*|(?:way |far |a bit |kinda )?(?:too|still|very|really|kinda|a bit|not(?= (?:great|good|clean|fresh|hot|cheap))|always) (?!many|much|few)\w+)$/;

function isSeveral(name: Phrase): boolean {
    const head = last(until(name, (token) => token.tag === 'prep'));
    return head.isPlural || head.low === 'staff' || hasWord(name, 'and');
}

/** "Gift box" is said "a gift box", and "free delivery" as it is. */
export function counted(words: Phrase): string {
    const noun = nounPhraseAt(words);
    if (!noun) return say(words);
    const head = last(until(noun.core, (token) => token.low === 'of'));
    const isBare =
        noun.determiner.length > 0 ||
        head.isPlural ||
        (head.isName && first(words).isName) ||
        (isMass({ ...noun, head }) && head.low !== 'option') ||
        (UNCOUNTED.has(head.low) && head.nounLength === 1 && at(words, noun.end).low !== 'of') ||
        isWord(first(words), 'one', '1', 'zero', 'more', 'less', 'unlimited', 'plenty') ||
        hasWord(words.slice(0, noun.end + 1), 'and') ||
        isCue(head, 'material');
    return isBare ? say(words) : withArticle(say(words));
}

export function thereIs(words: Phrase): string {
    const noun = nounPhraseAt(words);
    const head = last(until(noun?.core ?? words, (token) => token.low === 'of'));
    return `${head.isPlural ? 'there are' : "there's"} ${counted(words)}`;
}

/** "Gloves provided", "bunk too short", "first month free". */
export function asState(words: Phrase, isReview: boolean): string | undefined {
    const text = say(words);
    const [, named, state] =
        STATE.exec(text) ?? /^((?:first|second|\w+s) ?\w*) (free\b.*)$/.exec(text) ?? [];
    const name = until(words, (_, index) => say(words.slice(0, index)) === named);
    const isName = (token: Token): boolean =>
        !isTag(token, 'be', 'modal', 'adv', 'prep', 'to', 'sub', 'wh', 'mark') &&
        (token.tag !== 'verb' || token.classes.includes('n'));
    const isOtherwise = /^(?:costs?|way|far|bit)$/.test(last(name).low);
    if (!named || isOtherwise || !name.every(isName) || last(name).classes.startsWith('a'))
        return undefined;
    if (first(name).low === 'no') return `${thereIs(name)} ${state}`;
    const isJudged = /^(?:way|far|a bit|kinda|too|still (?!open|avail)|very|really)/.test(
        state ?? '',
    );
    const isDefinite =
        /^(?:first|second) /.test(named) ||
        (isReview && isJudged && !isTag(first(name), 'det', 'poss', 'pron'));
    const subject = isDefinite ? `the ${named}` : counted(name);
    return `${subject} ${isSeveral(name) ? 'are' : 'is'} ${state}`;
}

/** "Cedar and orange" is what a candle is, and "GCSE and A level" what a tutor covers. */
function pairLead(words: Phrase, thing: NounPhrase): string | undefined {
    const isPair =
        hasWord(words, 'and', 'or', '&') &&
        !hasTag(words, 'prep', 'num', 'particle') &&
        !isCue(last(words), 'feature');
    if (!isPair || isOneOf(thing, VENUE_KINDS)) return undefined;
    if (isOneOf(thing, ['service', 'class', 'skill', 'software'])) return 'it covers';
    if (hasWord(words, 'or')) return 'you can have';
    if (isOneOf(thing, FLAVOURED) || isAmong(FLAVOURED, first(words).sense?.kind)) return "it's";
    return /\b(?:weddings|parties|events|birthdays|kids|adults)\b/.test(say(words))
        ? "it's for"
        : undefined;
}

/** "Free range", "north London" and "ginger lime" say what sort it is, and name no part of it. */
function isLabel(words: Phrase, noun: NounPhrase): boolean {
    const { head } = noun;
    if (head.isPlural || noun.end < words.length || first(words).tag === 'num') return false;
    return (
        head.isName ||
        isCue(head, 'material', 'colour') ||
        (!head.classes.startsWith('n') &&
            head.classes !== '' &&
            head.verb?.form !== 'base' &&
            head.verb?.form !== 'ing') ||
        /^(?:free.range|single.origin|small.batch|low \w+|high \w+|\w+ style|\w+ly)$/.test(
            say(words),
        ) ||
        words.every((word) => isAmong(['produce'], word.sense?.kind) || word.low === 'ginger')
    );
}

function ofGoods(words: Phrase, noun: NounPhrase, kind: FactKind): string {
    const text = say(words);
    if (isCue(noun.head, 'variant') && (first(words).tag === 'num' || noun.head.isPlural))
        return `it comes in ${text}`;
    if (SOURCED.test(text) && kind === 'detail' && !isCue(noun.head, 'feature'))
        return `${noun.kind === 'pet' || noun.head.singular === 'farm' ? 'it comes from' : "it's made with"} ${text}`;
    if (words.length === 1 && !noun.head.isPlural && !isCue(noun.head, 'feature'))
        return `it's ${text}`;
    const isPart =
        kind === 'detail' && !hasTag(words, 'prep') && !hasWord(words, 'free', 'instant');
    return `${isPart ? 'it has' : 'you get'} ${counted(words)}`;
}

/** A bare noun phrase about something on offer: a place has it there, and a customer gets it. */
export function asHaving(
    words: Phrase,
    { form, thing, traits }: Draft,
    kind: FactKind,
): string | undefined {
    const text = say(words);
    const pair = thing && form !== 'review' && form !== 'notice' && pairLead(words, thing);
    if (pair) return `${pair} ${text}`;
    const noun = nounPhraseAt(words);
    if (!noun) return undefined;
    const [opener, next] = [first(words), at(words, noun.end)];
    // "Collect Saturdays" and "bake in 5 mins" tell the customer what to do.
    const tellsWhen =
        (words.length === 2 && isCue(last(words), 'day')) || /^\w+ (?:in|for) \d/.test(text);
    if (opener.verb?.form === 'base' && tellsWhen && form !== 'review' && form !== 'notice')
        return undefined;
    if (/^no (?:appointment|booking|experience|reservation)s?$/.test(text))
        return `${thereIs(words)} needed`;
    if (isWord(opener, 'no', 'zero'))
        return at(words, 1).low === 'more' ? undefined : thereIs(words);
    if (form === 'review' && isWord(opener, 'best', 'worst')) return `they have the ${text}`;
    if (opener.low === 'any') return `you can have ${text}`;
    if (opener.low === 'the' || opener.tag === 'poss') return `it's ${text}`;
    if (isWord(noun.head, 'groups', 'pairs', 'batches')) return `it's in ${text}`;
    if (isWord(noun.head, 'recipe', 'business')) return `it's ${counted(words)}`;
    if (isCue(opener, 'day') && noun.head.low === 'market') return `it's at the ${text}`;
    const isWhere =
        form === 'notice' &&
        next.tag === 'edge' &&
        !isCue(opener, 'day') &&
        /^(?:\d+ )?[A-Z][a-z]/.test(text);
    if (traits?.includes('notice:hiring') && noun.kind === 'person' && next.tag === 'edge')
        return `we need ${counted(words)}`;
    if (isWhere) return `it's at ${text}`;
    const isThere =
        form === 'review' ||
        form === 'notice' ||
        /^(?:option|minimum|limit|fee|deposit|discount|queue|wait|waitlist|restock|sale|turnaround|delivery|booking|warranty|guarantee|space|yard|garden)$/.test(
            noun.head.singular,
        ) ||
        (!!thing && isOneOf(thing, VENUE_KINDS));
    // "Heels mended at your door" is something that a customer gets done.
    const isDone = next.verb?.form === 'past' || next.verb?.form === 'done';
    if (isDone) return form === 'review' || form === 'notice' ? undefined : `you get ${text}`;
    if (isThere) return thereIs(words);
    if (thing && isWord(thing.head, 'kit', 'bundle', 'hamper') && !isLabel(words, noun))
        return `you get ${counted(words)}`;
    if (isLabel(words, noun)) return `it's ${text}`;
    if (CLIENTELE.test(text)) return `it's for ${text}`;
    return thing && isOneOf(thing, PHYSICAL_KINDS) && form === 'thing'
        ? ofGoods(words, noun, kind)
        : `you get ${counted(words)}`;
}
