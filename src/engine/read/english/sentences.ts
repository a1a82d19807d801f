import { VENUE_KINDS, type FactKind, type Form } from '../../brief';
import { OFFER_FORMS, type Draft } from './forms/draft';
import { durationAt } from './slots/span';
import { articleFor, isMass } from './slots/thing';
import { isCommand, readClause } from './syntax/clause';
import {
    isAnimate,
    isOneOf,
    isSubstantial,
    nounPhraseAt,
    type NounPhrase,
} from './syntax/nounPhrase';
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
    skip,
    until,
    type Phrase,
    type Token,
} from './words/token';

/** A note with one natural reading, and the words that it leaves out. */
type Lead = [note: RegExp, lead: string];

const TERMS: Lead[] = [
    [/^(?:promo |discount )?code \w/, 'use'],
    [/^(?:\d+.(?:year|month|day)|lifetime) (?:money.back )?(?:guarantee|warranty)$/, "there's a"],
    [/^(?:closes|opens|starts|ends|launches) (?:at|on|in|this|next|[A-Z])/, 'it'],
    [/^ships (?:in|from|to|free|worldwide)\b/, 'it'],
    [/^(?:open|closed) (?:till|until|from|daily|late|every|all|on|\d|[A-Z]\w+days?)/, "it's"],
    [/^(?:cash|card|members|pickup) only$/, "it's"],
];

const ANYWHERE: Lead[] = [
    [/^(?:rained|snowed)\b/, 'it'],
    [/^(?:took|takes) (?:\S+ (?:sec|min|hour|day|week|month|year)|ages|forever)/, 'it'],
    [/^no(?:where|thing) to /, "there's"],
    [/^from some(?:one|body) /, "that's coming"],
    [/^(?:up|awake) since /, "I've been"],
];

const ON_OFFER: Lead[] = [
    [/^(?:holds|fits|lasts|makes|sleeps|seats|serves|feeds|weighs) (?:\d|an? |up to )/, 'it'],
    [/^fits (?:through|in|into|under|over|any|most|all) /, 'it'],
    [/^[\d.]+ ?(?:g|kg|oz|ml|cm|l|lb)$/, "it's"],
    [/^[\d.]+ ?(?:g|kg|oz|ml|l|lb) (?:jar|bottle|bag|tin|tube?|pouch|can|box)$/, 'it comes in a'],
    [/^[\d.]+ ?(?:g|kg|oz|ml|l|lb) (?:jar|bottle|bag|tin|tube?|can)s$|^sizes \d/, 'it comes in'],
    [/^(?:set|pack|box) of \d+$/, 'you get a'],
    [/^(?:lots|loads|plenty) of /, 'you get'],
    [/^(?:sold out|right next to|next to|(?:way |far )?too (?!many|much|few))/, "it's"],
    [/^ages \d/, "it's for"],
    [/^bit \w+$/, "it's a"],
    [/^with (?!more|less|fewer)/, 'it comes'],
];

const REVIEWER_DID = /^(?:waited|queued|paid|ordered|tried|got|spent|saw|bought|went|ate|slept) /;
const SIZE_RANGE = /^(?:\d+|x*s|newborn) to \w+(?: months| years)?$/i;

function leadIn(leads: Lead[], words: Phrase): string | undefined {
    const text = say(words);
    return leads.find(([note]) => note.test(text))?.[1].replace(/ a$/, ` ${articleFor(text)}`);
}

/** The lead for several things. What one of them "holds" is still said of one. */
function inPlural(lead: string, words: Phrase): string {
    if (lead === 'it') return at(words, 1).tag === 'num' ? 'each one' : lead;
    return lead
        .replace("it's", "they're")
        .replace('it has', 'they have')
        .replace('it comes', 'they come');
}

/** "Spotless", "slow but lovely", "baked at 6am", "solid oak". */
function isDescription(words: Phrase): boolean {
    const head = until(words, (token) => token.tag === 'prep');
    const isAdjective = (token: Token): boolean =>
        !token.isName &&
        (token.tag === 'adj' || (token.classes.startsWith('a') && !token.isPlural));
    if (head.length === 0 || hasCue(words, 'mishap', 'superlative') || first(words).low === 'no')
        return false;
    return (
        (isAdjective(last(head)) &&
            head.every((token) => isAdjective(token) || isTag(token, 'adv', 'conj'))) ||
        /^\w+ (?:washable|safe|friendly|resistant|proof|free)$/.test(say(words)) ||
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
function isPredicate(words: Phrase): boolean {
    const [verb, next] = [first(words), at(words, 1)];
    if (isWord(verb, "doesn't", "hasn't", "isn't", 'is', 'was', 'has')) return true;
    if (verb.verb?.form !== 's' || next.verb?.mayBePast || next.verb?.form === 'done') return false;
    return (
        (verb.tag === 'verb' && !isTag(next, 'conj', 'edge')) ||
        isWord(next, 'flat', 'fast', 'easily', 'quickly', 'like', 'well')
    );
}

/** The words that make a sentence of a noun phrase about something on offer. */
function featureLead(words: Phrase, thing: NounPhrase): string | undefined {
    const noun = nounPhraseAt(words);
    if (noun?.end !== words.length || hasTag(words, 'poss') || noun.head.isName) return undefined;
    const there = noun.head.isPlural ? 'there are' : "there's";
    if (first(words).low === 'no') return at(words, 1).low === 'more' ? undefined : there;
    if (!isSubstantial(noun) || noun.determiner.length > 0 || hasCue(words, 'superlative'))
        return undefined;
    const isCounted =
        /^(?:\d+|[a-z]+)$/.test(first(words).low) &&
        first(words).tag === 'num' &&
        noun.head.isPlural;
    if (isCounted && isOneOf(thing, VENUE_KINDS)) return there;
    if (isCounted && isCue(noun.head, 'variant')) return 'it comes in';
    const isPlace =
        isOneOf(thing, VENUE_KINDS, ['service', 'class']) || isWord(noun.head, 'queue', 'wait');
    if (!isCue(noun.head, 'feature')) return undefined;
    const has = isPlace ? there : 'it has';
    return noun.head.isPlural || isMass(noun) || first(words).low === 'one'
        ? has
        : `${has} ${articleFor(say(words))}`;
}

function offerLead(words: Phrase, thing: NounPhrase, form: Form): string | undefined {
    const lead = form === 'review' && REVIEWER_DID.test(say(words)) ? 'I' : leadIn(ON_OFFER, words);
    // What a service has "delivered" or "collected" is not the service.
    if (lead || (form === 'service' && first(words).verb?.form === 'past')) return lead;
    if (isOneOf(thing, ['clothing', 'shoes']) && SIZE_RANGE.test(say(words)))
        return 'sizes run from';
    if (isPredicate(skip(words, (token) => token.tag === 'adv')))
        return thing.head.isPlural ? undefined : 'it';
    if (isDescription(words) || (first(words).low === 'for' && !hasTag(words, 'num')))
        return "it's";
    return featureLead(words, thing);
}

function leadFor(words: Phrase, { form, thing }: Draft): string | undefined {
    const isDuration = durationAt(words, 0)?.length === words.length;
    if (form === 'change')
        return isDuration && last(words).singular !== 'year' ? 'it took' : undefined;
    if (form === 'howto') {
        if (/^with(?:out| no) /.test(say(words))) return 'you can do it';
        return isDuration ? 'it takes' : first(words).low === 'for' ? "it's" : undefined;
    }
    if (!thing || isAnimate(thing) || !OFFER_FORMS.includes(form) || form === 'notice')
        return undefined;
    const lead = offerLead(words, thing, form);
    return lead && thing.head.isPlural && !thing.head.isName ? inPlural(lead, words) : lead;
}

/** A reviewer's "soggy chips" is said as "the chips are soggy". "Vegan options" passes no judgement. */
function asJudgement(words: Phrase): string | undefined {
    const from = first(words).tag === 'adv' ? 2 : 1;
    const [quality, name] = [at(words, from - 1), words.slice(from)];
    const judges =
        isCue(quality, 'merit', 'extent', 'praise', 'drawback') &&
        (quality.classes.includes('a') || isCue(quality, 'merit')) &&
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

/** "Gloves provided", "breakfast included". */
function asExtra(words: Phrase): string | undefined {
    const extra = words.slice(0, -1);
    const isNamed =
        extra.length > 0 &&
        extra.every((token) => isTag(token, 'noun', 'adj', 'conj') || token.low === 'all');
    if (!isNamed || !isWord(last(words), 'included', 'provided')) return undefined;
    return `${say(extra)} ${last(extra).isPlural || hasTag(extra, 'conj') ? 'are' : 'is'} ${last(words).low}`;
}

/** A fragment as a sentence, when only one reading is natural. Any other is spoken as it was typed. */
export function asSentence(fragment: Phrase, draft: Draft, kind: FactKind): string | undefined {
    const after = (lead: string | undefined): string | undefined =>
        lead && `${lead} ${say(fragment)}`;
    if (kind === 'terms') return after(leadIn(TERMS, fragment));
    const isReview = draft.form === 'review';
    const reworded = asExtra(fragment) ?? (isReview ? asJudgement(fragment) : undefined);
    if (reworded) return reworded;
    const clause = readClause(fragment);
    // A reviewer's notes leave out the article: "soup was cold".
    const isNote =
        clause?.finite.tag === 'be' &&
        clause.subject.every((token) => token.tag === 'noun' && !token.isName);
    if (clause)
        return isReview && isNote && first(fragment).tag === 'noun' ? after('the') : undefined;
    return isCommand(fragment)
        ? undefined
        : after(leadIn(ANYWHERE, fragment) ?? leadFor(fragment, draft));
}
