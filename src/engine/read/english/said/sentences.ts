import type { FactKind } from '../../../brief';
import { OFFER_FORMS, type Draft } from '../forms/draft';
import { durationAt } from '../slots/span';
import { isCommand, readClause } from '../syntax/clause';
import { isAnimate, isOneOf, nounPhraseAt } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasTag,
    isCue,
    isTag,
    isVerb,
    last,
    say,
    skip,
    type Phrase,
} from '../words/token';
import { asArrangement, isCallToAct } from './arrangements';
import { asJudgement, DESCRIBED, isDescription, isPredicate } from './descriptions';
import { ANYWHERE, IN_REVIEW, ON_OFFER } from './factNotes';
import { ofSought } from './notices';
import { asHaving, asState, thereIs } from './nouns';
import { rewrite, withUnitsInFull } from './rewrite';

const SIZE_RANGE = /^(?:\d+|x*s|newborn) to \w+(?: months| years)?$/i;

/** The sentence for several things. What one of them "holds" is still said of one. */
function inPlural(said: string, words: Phrase): string {
    const verb = first(words);
    if (said === `it ${say(words)}` && verb.verb?.form === 's')
        return at(words, 1).tag === 'num' && verb.low !== 'lasts'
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
    const isNamed =
        !isCue(at(words, 1), 'day') &&
        (at(words, 1).tag === 'noun' || nounPhraseAt(words)?.end === words.length);
    // What a service has "delivered" or "collected" is not the service.
    if (form === 'service' && first(words).verb?.form === 'past' && !isNamed)
        return `it's all ${text}`;
    if (isPredicate(skip(words, (token) => token.tag === 'adv')))
        return thing?.head.isPlural && first(words).tag !== 'verb' ? undefined : `it ${text}`;
    const isPlaced =
        first(words).tag === 'prep' || /^(?:inside|outside|indoors|outdoors)\b/.test(text);
    const isDuration = durationAt(words, 0)?.length === words.length;
    return isDescription(words) || isPlaced || isDuration ? `it's ${text}` : undefined;
}

/** Notes leave out the article: "soup was cold", "winner gets a prize". */
function withItsThe(words: Phrase, { form }: Draft): string | undefined {
    const { subject = [], finite = first([]) } = readClause(words) ?? {};
    const isBare = subject.every(
        (token) => (token.tag === 'noun' && !token.isName) || token.low === 'first',
    );
    const isOne =
        !last(subject).isPlural && !isCue(last(subject), 'mass') && finite.verb?.form !== 'base';
    const needsThe =
        form === 'review'
            ? finite.verb?.form !== 'base' || finite.tag === 'be'
            : isOne && OFFER_FORMS.includes(form);
    return isBare && needsThe ? `the ${say(words)}` : undefined;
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
    if (worded) return worded;
    if (readClause(words)) return withItsThe(words, draft);
    // What a reviewer says was done, the staff did: "missed the wheels".
    if (
        isReview &&
        first(words).verb?.form === 'past' &&
        (isTag(at(words, 1), 'det', 'poss', 'pron') || first(words).low === 'kept')
    )
        return `they ${say(words)}`;
    if (
        form === 'notice' &&
        first(words).verb?.form === 'ing' &&
        !isTag(at(words, 1), 'noun', 'verb') &&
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
    if (readClause(words) && (hasTag(words, 'be', 'modal') || first(words).tag === 'pron'))
        return withItsThe(words, draft);
    const isOffer = OFFER_FORMS.includes(draft.form) || kind === 'terms';
    return (
        rewrite(ANYWHERE, say(words)) ??
        (isOffer ? onOffer(words, draft, kind) : ofUndertaking(words, draft))
    );
}

/** In a list of what is on, "tractor rides" is no sentence. */
function withPluralNoun(words: Phrase): Phrase {
    const [name, end] = [first(words), last(words)];
    const isPair = words.length === 2 && name.tag === 'noun' && isVerb(end, 's');
    return isPair && end.classes.includes('n') && !isCue(end, 'drawback')
        ? [name, { ...end, tag: 'noun', isFinite: false, isPlural: true }]
        : words;
}

/** A note as a sentence. One that is whole already, or has no sure reading, is spoken as typed. */
export function asSentence(note: Phrase, draft: Draft, kind: FactKind): string | undefined {
    const said = completed(
        OFFER_FORMS.includes(draft.form) ? withPluralNoun(note) : note,
        draft,
        kind,
    );
    return said && withUnitsInFull(said);
}
