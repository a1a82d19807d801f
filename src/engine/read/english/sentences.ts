import { VENUE_KINDS, type Fact } from '../../brief';
import type { Draft } from './forms/draft';
import { OFFER_FORMS } from './leftovers';
import { asJudgement, noteLead, priceSentence } from './shorthand';
import { durationAt } from './slots/span';
import { articleFor } from './slots/thing';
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
    hasWord,
    inGroup,
    isCue,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    skip,
    until,
    type Phrase,
    type Token,
} from './words/token';

function isDescription(words: Phrase): boolean {
    const head = until(words, (token) => isTag(token, 'prep', 'to'));
    const isAdjective = (token: Token): boolean =>
        token.tag === 'adj' ||
        isCue(token, 'colour') ||
        (token.classes.startsWith('a') && !token.isPlural);
    if (head.length === 0 || hasCue(words, 'mishap')) return false;
    return (
        (isAdjective(last(head)) &&
            head.every((token) => isAdjective(token) || isTag(token, 'adv', 'conj'))) ||
        (words.length === 2 &&
            first(words).tag === 'noun' &&
            isWord(last(words), 'washable', 'safe', 'friendly', 'resistant', 'proof', 'free')) ||
        (isWord(first(words), 'done', 'ready') && isTag(at(words, 1), 'prep', 'sub')) ||
        (isCue(last(head), 'passive') && head.length <= 2 && first(head).low !== 'no') ||
        (isCue(first(head), 'passive') &&
            at(words, 1).tag !== 'noun' &&
            !last(words).sense?.isListed) ||
        (isCue(last(words), 'material') && nounPhraseAt(words)?.core.length === words.length)
    );
}

/** The words that make a sentence of a noun phrase about something on offer. */
function featureLead(words: Phrase, thing: NounPhrase, isPlural: boolean): string | null {
    const noun = nounPhraseAt(words);
    if (!noun || hasTag(words, 'verb', 'pron', 'poss') || noun.head.isName) return null;
    if (noun.end < words.length && !isTag(at(words, noun.end), 'prep', 'conj')) return null;
    const there = noun.head.isPlural ? 'there are' : "there's";
    if (first(words).low === 'no') return at(words, 1).low === 'more' ? 'that means' : there;
    if (
        !isSubstantial(noun) ||
        isWord(first(words), 'the', 'all', 'every', 'each', 'this', 'lots') ||
        first(words).low.endsWith('/10') ||
        hasCue(noun.core, 'superlative')
    )
        return null;
    const isCounted =
        first(words).tag === 'num' && (noun.head.isPlural || isWord(first(words), 'one', '1'));
    if (isCounted && isCue(noun.head, 'variant')) return isPlural ? 'they come in' : 'it comes in';
    const isVenue = isOneOf(thing, VENUE_KINDS);
    if (isVenue && isCounted) return there;
    const isBare =
        noun.head.isPlural ||
        isCue(noun.head, 'mass') ||
        isWord(noun.head, 'staff', 'service', 'lighting') ||
        noun.determiner.length > 0 ||
        isCounted;
    const isPart =
        isCue(noun.head, 'feature') ||
        (isVenue && first(words).tag === 'adj' && isBare) ||
        (isBare && hasCue(words, 'praise', 'drawback')) ||
        first(words).low === 'extra';
    const isRating =
        first(words).tag === 'num' &&
        isCue(at(words, 1), 'unit', 'measure') &&
        noun.core.length > 2;
    if (!isPart && !isRating) {
        if (isCounted && !isAnimate(noun)) return 'you get';
        if (isVenue && words.length === 1 && isBare) return "let's talk";
        return isVenue &&
            noun.core.length > 1 &&
            isOneOf(noun, ['dish', 'bread', 'cake', 'drink']) &&
            isBare
            ? there
            : null;
    }
    const has = isOneOf(thing, ['service', 'class']) ? there : isPlural ? 'they have' : 'it has';
    return isBare ? has : `${has} ${articleFor(say(words))}`;
}

function leadFor(words: Phrase, { form, thing }: Draft): string | null {
    const opener = first(skip(words, (token) => token.tag === 'adv'));
    const isTimed =
        durationAt(words, 0) !== null &&
        !hasWord(words, 'ago', 'later', 'old', 'apart', 'after', 'left', 'from', 'since') &&
        last(words).tag !== 'prep';
    if (isWord(opener, 'rained', 'snowed', 'took', 'takes')) return 'it';
    if (isWord(first(words), 'nowhere', 'nothing') && at(words, 1).tag === 'to') return "there's";
    if (opener.low === 'from' && isWord(at(words, 1), 'someone', 'somebody'))
        return "that's coming";
    if (form === 'routine') {
        if (isWord(opener, 'up', 'awake') && at(words, 1).low === 'since') return "I've been";
        const isToday =
            opener.tag === 'num' &&
            nounPhraseAt(words) !== null &&
            !words.some((token) => ['year', 'month', 'week', 'day'].includes(token.singular));
        return isToday ? 'today means' : null;
    }
    if (isTimed)
        return form === 'change' && !hasWord(words, 'of', 'years')
            ? 'it took'
            : form === 'howto'
              ? 'it takes'
              : (form === 'service' || form === 'review') && words.length === 2
                ? 'you get'
                : null;
    if (form === 'howto' || form === 'change') {
        if (opener.low === 'for') return 'this is';
        if (isWord(opener, 'with', 'without')) return 'you can do it';
    }
    if (!thing || ![...OFFER_FORMS, 'change', 'howto'].includes(form) || thing.kind === 'person')
        return null;
    const isPlural = (thing.head.isPlural || thing.head.low === 'pair') && !thing.head.isName;
    if (/^\d+(?:g|mg|kg|oz|ml|cm|l|lb)$/.test(opener.low) && OFFER_FORMS.includes(form))
        return words.length > 1 ? 'you get' : isPlural ? "they're" : "it's";
    const isPredicate =
        isVerb(opener, 's') ||
        (opener.verb?.form === 's' &&
            !opener.sense?.isListed &&
            isWord(at(words, 1), 'flat', 'fast', 'easily', 'quickly', 'small', 'like', 'well')) ||
        isWord(opener, "doesn't", "hasn't", "isn't", 'is', 'was');
    if (isPredicate && !isPlural) return 'it';
    if (isPredicate) return at(words, 1).tag === 'num' ? 'each one' : null;
    if (opener.low === 'bit' && words.length === 2) return isPlural ? "they're a" : "it's a";
    if (
        isWord(opener, "won't", 'tasted', 'looked', 'felt', 'smelled', 'arrived', 'lasted') ||
        (isCue(opener, 'mishap') && at(words, 1).tag === 'prep')
    )
        return isPlural ? 'they' : 'it';
    if (
        form === 'review' &&
        isWord(opener, 'waited', 'queued', 'paid', 'ordered', 'tried', 'got', 'spent')
    )
        return 'I';
    if (
        isDescription(words) ||
        (opener.low === 'from' && at(words, 1).isName) ||
        (opener.low === 'for' && !durationAt(words, 1)) ||
        /^all over /.test(say(words))
    )
        return isPlural ? "they're" : "it's";
    if (
        form === 'change' &&
        opener.verb?.mayBePast &&
        inGroup(opener, 'changes') &&
        isTag(at(words, 1), 'prep', 'mark', 'conj')
    )
        return isPlural ? 'they were' : 'it was';
    if (
        form === 'change' &&
        isVerb(opener, 'past') &&
        at(words, words.indexOf(opener) + 1).low === 'the'
    )
        return 'I';
    if (form === 'notice' && say(words) === 'reward') return "there's a";
    if (form === 'notice' || !OFFER_FORMS.includes(form)) return null;
    if (isCue(opener, 'variant') && opener.isPlural && at(words, 1).tag === 'num')
        return isPlural ? 'they come in' : 'it comes in';
    if (opener.low === 'with') return isPlural ? 'they come' : 'it comes';
    return featureLead(words, thing, isPlural) ?? noteLead(words, thing, form === 'review');
}

/** A fragment as a sentence that contains it word for word, when only one reading is natural. */
export function asSentence(fragment: Phrase, draft: Draft): string | undefined {
    const judged = draft.form === 'review' ? asJudgement(fragment) : undefined;
    if (judged) return judged;
    const extra =
        last(fragment).low === 'included' && !hasTag(fragment, 'be') ? fragment.slice(0, -1) : [];
    if (extra.length > 0 && OFFER_FORMS.includes(draft.form))
        return `${say(extra)} ${last(extra).isPlural || hasTag(extra, 'conj') ? 'are' : 'is'} included`;
    const clause = readClause(fragment);
    // A reviewer's notes leave out the article: "soup was cold".
    const isNote =
        draft.form === 'review' &&
        clause?.actor?.tokens.length === 1 &&
        (clause.finite.tag === 'be' ||
            isWord(first(fragment), 'owner', 'chef', 'waiter', 'staff')) &&
        first(fragment).tag === 'noun' &&
        !first(fragment).isName;
    const lead = isNote ? 'the' : clause || isCommand(fragment) ? null : leadFor(fragment, draft);
    return lead ? `${lead} ${say(fragment)}` : undefined;
}

export function priceFact(words: Phrase, draft: Draft): Fact {
    const said = priceSentence(words, draft);
    return { kind: 'price', text: say(words), ...(said && { said }) };
}
