import type { FactKind } from '../../../brief';
import { OFFER_FORMS, type Draft } from '../forms/draft';
import { durationAt } from '../slots/span';
import { isCommand, readClause } from '../syntax/clause';
import { isAnimate, isOneOf, nounPhraseAt } from '../syntax/nounPhrase';
import { at, first, hasTag, last, say, skip, type Phrase } from '../words/token';
import { asArrangement, isCallToAct } from './arrangements';
import { asJudgement, DESCRIBED, isDescription, isPredicate } from './descriptions';
import { ofSought } from './notices';
import { asHaving, asState, thereIs } from './nouns';
import { rewrite, withUnitsInFull, type Rewrite } from './rewrite';

const ANYWHERE: Rewrite[] = [
    [/^(?:rained|snowed)\b/, 'it $&'],
    [/^(?:took|takes) (?:\S+ (?:sec|min|hour|day|week|month|year)|ages|forever)/, 'it $&'],
    [/^no(?:where|thing) to /, "there's $&"],
    [/^from (?:some(?:one|body)|an? (?!photo|kit))/, "that's coming $&"],
    [/^(?:up|awake) since /, "I've been $&"],
];

const ON_OFFER: Rewrite[] = [
    [/^(?:holds|fits|lasts|makes|sleeps|seats|serves|feeds|weighs) (?:\d|an? |up to )/, 'it $&'],
    [/^fits (?:through|in|into|under|over|any|most|all) /, 'it $&'],
    [
        /^(?:(?:re)?opens|closes|shuts|starts|ends|launches|ships|drops|runs|arrives|sells out|comes|includes) (?!and\b)/,
        'it $&',
    ],
    [/^last (?:about|for|up to|\d|an? |all )/, 'they $&'],
    [/^(?:[\d.]+ ?(?:g|kg|oz|ml|cm|l|lb)|A\d|one size)$/, "it's $&"],
    [
        /^[\d.]+ ?(?:g|kg|oz|ml|l|lb) (?:jar|bottle|bag|tin|tube?|pouch|can|box)$/,
        'it comes in {a} $&',
    ],
    [/^[\d.]+ ?(?:g|kg|oz|ml|l|lb) (?:jar|bottle|bag|tin|tube?|can)s$|^sizes \d/, 'it comes in $&'],
    [/^(?:set|pack|box) of \d+$/, 'you get a $&'],
    [/^(?:lots|loads|plenty) of |^\d+ (?:in an?|per|to an?) /, 'you get $&'],
    [
        /^(?:sold out|right next to|next to|worth|not worth|(?:way |far )?too (?!many|much|few))/,
        "it's $&",
    ],
    [/^(?:too many|not enough \w+s$)/, 'there are $&'],
    [/^(?:too much|not enough|not much) /, "there's $&"],
    [
        /^(?:hard|easy|impossible|quick|simple|safe|ready|good|great|perfect|ideal|suitable) (?:to|for|in|with) /,
        "it's $&",
    ],
    [
        /^\d+ (?:min\w*|miles?|km|hours?|steps|blocks)(?: walk| drive)? (?:from|to|away)\b/,
        "it's $&",
    ],
    [/^ages \d/, "it's for $&"],
    [/^bit \w+$/, "it's a $&"],
    [/^with (?!more|less|fewer)/, 'it comes $&'],
    [/^from (?:your|an?) (?:own )?(?:photo|picture|drawing)/, "it's made $&"],
];

const IN_REVIEW: Rewrite[] = [
    [
        /^(?:waited|queued|paid|ordered|tried|got|spent|saw|bought|went|ate|slept|had|loved|liked|hated|stayed|found|felt|would|wouldn't|won't|couldn't|will|can't) (?!like |busy|cold)/,
        'I $&',
    ],
    [
        /^(?:left|arrived|landed|departed|ran|came|started|smelled|smelt|tasted|looked|lasted|broke) (?!my |me )/,
        'it $&',
    ],
];

const SIZE_RANGE = /^(?:\d+|x*s|newborn) to \w+(?: months| years)?$/i;

/** The sentence for several things. What one of them "holds" is still said of one. */
function inPlural(said: string, words: Phrase): string {
    const verb = first(words);
    if (said === `it ${say(words)}` && verb.verb?.form === 's')
        return at(words, 1).tag === 'num'
            ? `each one ${say(words)}`
            : `they ${verb.verb.base} ${say(words.slice(1))}`;
    return said
        .replace(/^it's/, "they're")
        .replace(/^it has/, 'they have')
        .replace(/^it (come|cover)s/, 'they $1');
}

/** What is said of the thing itself, with "it" left out. */
function ofThing(words: Phrase, draft: Draft): string | undefined {
    const { form, thing } = draft;
    const text = say(words);
    const known = rewrite(ON_OFFER, text);
    if (known) return known;
    if (thing && isOneOf(thing, ['clothing', 'shoes']) && SIZE_RANGE.test(text))
        return `sizes run from ${text}`;
    // What a service has "delivered" or "collected" is not the service.
    if (form === 'service' && first(words).verb?.form === 'past' && at(words, 1).tag !== 'noun')
        return `it's all ${text}`;
    if (isPredicate(skip(words, (token) => token.tag === 'adv')))
        return thing?.head.isPlural && first(words).tag !== 'verb' ? undefined : `it ${text}`;
    const isPlaced =
        first(words).tag === 'prep' || /^(?:inside|outside|indoors|outdoors)\b/.test(text);
    const isDuration = durationAt(words, 0)?.length === words.length;
    return isDescription(words) || isPlaced || isDuration ? `it's ${text}` : undefined;
}

function onOffer(words: Phrase, draft: Draft, kind: FactKind): string | undefined {
    const { form, thing, traits } = draft;
    const isReview = form === 'review';
    const isSought = !!thing && traits?.includes('notice:appeal');
    const worded =
        asArrangement(words, draft) ??
        (isCallToAct(words) ? say(words) : undefined) ??
        (isReview ? (rewrite(IN_REVIEW, say(words)) ?? asJudgement(words)) : undefined) ??
        asState(words, isReview);
    if (worded || readClause(words)) return worded;
    if (
        form === 'notice' &&
        first(words).verb?.form === 'ing' &&
        at(words, 1).tag !== 'noun' &&
        !isSought
    )
        return `${traits?.includes('owner') ? "we're" : "I'm"} ${say(words)}`;
    const described = isSought && !isDescription(words) ? ofSought(words) : undefined;
    const said =
        described ??
        ofThing(words, draft) ??
        (isCommand(words) ? undefined : asHaving(words, draft, kind));
    const isSeveral = thing?.head.isPlural && !thing.head.isName && !isAnimate(thing);
    return said && isSeveral && form !== 'notice' ? inPlural(said, words) : said;
}

/** A note beside a makeover, a how-to or a day. */
function ofUndertaking(words: Phrase, { form }: Draft): string | undefined {
    const text = say(words);
    const isDuration = durationAt(words, 0)?.length === words.length;
    const isNoun = nounPhraseAt(words)?.end === words.length;
    if (form === 'routine')
        return isNoun && /^\d+ \w+s$/.test(text) ? `we're talking ${text}` : undefined;
    if (form !== 'change' && form !== 'howto') return undefined;
    if (/^no (?!more)\w+(?: \w+)?$/.test(text)) return asState(words, false) ?? thereIs(words);
    if (DESCRIBED.test(text)) return `it's ${text}`;
    if (form === 'change')
        return isDuration && last(words).singular !== 'year' ? `it took ${text}` : undefined;
    if (/^with(?:out| no) /.test(text)) return `you can do it ${text}`;
    if (isNoun && /^(?:\d+|two|three|four|five) ingredients$/.test(text)) return `it takes ${text}`;
    return isDuration
        ? `it takes ${text}`
        : first(words).low === 'for'
          ? `it's ${text}`
          : undefined;
}

function completed(words: Phrase, draft: Draft, kind: FactKind): string | undefined {
    const clause = readClause(words);
    if (clause && (hasTag(words, 'be', 'modal') || first(words).tag === 'pron')) {
        // A reviewer's notes leave out the article: "soup was cold".
        const isNote = clause.subject.every((token) => token.tag === 'noun' && !token.isName);
        return draft.form === 'review' && isNote ? `the ${say(words)}` : undefined;
    }
    const isOffer = OFFER_FORMS.includes(draft.form) || kind === 'terms';
    return (
        rewrite(ANYWHERE, say(words)) ??
        (isOffer ? onOffer(words, draft, kind) : ofUndertaking(words, draft))
    );
}

/** A note as a sentence. One that is whole already, or has no sure reading, is spoken as typed. */
export function asSentence(note: Phrase, draft: Draft, kind: FactKind): string | undefined {
    const said = completed(note, draft, kind);
    return said && withUnitsInFull(said);
}
