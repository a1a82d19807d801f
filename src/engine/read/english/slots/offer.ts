import type { BriefSlots, Fact, Trait } from '../../../brief';
import { findPrice } from '../facts';
import type { Draft } from '../forms/draft';
import type { Idea } from '../idea';
import { OFFER_FORMS } from '../leftovers';
import { isAnimate, isOneOf, nounPhraseAt, nounPhrasesIn } from '../syntax/nounPhrase';
import { sayToCreator } from '../syntax/secondPerson';
import { findTraits, traitsThatHold } from '../traits';
import {
    at,
    first,
    hasCue,
    hasTag,
    hasWord,
    isNegative,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    skip,
    trim,
    type Phrase,
} from '../words/token';
import { spokenLetters } from './gist';
import { keepsAngle } from './qualifier';
import { thingSlots, withArticle } from './thing';

const SAYS_HOW_TO_ORDER =
    /\b(?:dm|link|code|pick[ -]?up|call|text|message|online|whatsapp|email|in store|walk-ins?|etsy|wishlist)\b/i;
const SETTING_WORDS = ['with', 'behind', 'in', 'inside', 'on', 'under', 'from'];
const REGIONS = 'world country state county city town village area neighborhood'.split(' ');
const MADE_BY_SPEAKER =
    /^(?:that )?(?:i|we) (?:hand ?)?(?:make|pour|bake|sew|knit|crochet|paint|carve|grow|roast|design|sell|build|print)\b/i;
/** No demonstration can show these. */
const STATES = ['last', 'smell', 'taste', 'look', 'feel', 'cost'];
/** More letters than this leave a 15-second opening no room for a lead-in. */
const LONGEST_NAME = 33;
/** Parts of a meal, which nobody orders by that name. */
const NOT_ORDERS = 'food meal lunch dinner side portion plate bowl broth sauce chutney'.split(' ');

/** The first thought after the thing's own name. */
function afterThing({ main }: Idea, { form, thing }: Draft): Phrase {
    const end = main.indexOf(last(thing?.tokens ?? [])) + 1;
    return end > 0 && OFFER_FORMS.includes(form) ? trim(main.slice(end)) : [];
}

/** What the thing does, as it follows "it" or "that": "stays cold all night". */
function featIn(after: Phrase, { form }: Draft): Phrase {
    const words = skip(after, (token) => isWord(token, 'that', 'which', 'who'));
    const verb = first(skip(words, (token) => token.tag === 'adv'));
    if (verb.tag === 'be' || STATES.includes(verb.verb?.base ?? '')) return [];
    if (verb.verb?.base === 'have' && at(words, 1).tag === 'num') return [];
    // What a place is or has is nothing that a camera can catch it doing.
    if (
        form === 'review' &&
        (verb.tag === 'modal' || isNegative(verb) || verb.verb?.base === 'have')
    )
        return [];
    return verb.isFinite && !verb.isGlued ? words : [];
}

/** What follows the name and sets it apart: "in a lighthouse", "I keep in the car". */
function angleIn(after: Phrase, { lex }: Idea, { form }: Draft): Phrase {
    if (form === 'review' && first(after).low === 'has' && at(after, 1).tag === 'det')
        return [...lex('with'), ...after.slice(1)];
    const opens =
        isTag(first(after), 'prep', 'wh', 'num', 'pron', 'poss', 'sub') ||
        isWord(first(after), 'that');
    const isPrice = after.length === 2 && hasTag(after, 'price');
    return opens && after.length > 1 && !isPrice && !hasCue(after, 'review', 'verdict')
        ? after
        : [];
}

/** "A slide to the bar" is "the slide to the bar" once it has been mentioned. */
function featureIn(words: Phrase): string | undefined {
    const opener = first(words);
    if (isNegative(opener) || isTag(opener, 'adv', 'num') || opener.low === 'way') return undefined;
    if (hasTag(words, 'conj')) return undefined;
    if (opener.isName) return words.length > 1 ? say(words) : undefined;
    return `the ${say(skip(words, (token) => token.tag === 'det'))}`;
}

/** The angle as an echo that stands alone: "Free refills?", "Inside a windmill?". */
function echoOf(angle: Phrase, sight: string | undefined): string | undefined {
    if (isWord(first(angle), 'with', 'where'))
        return hasWord(angle, 'my', 'our') ? undefined : say(angle.slice(1));
    if (at(angle, 1).tag === 'be') return say(angle.slice(2));
    return sight && say(angle);
}

/** What there is to film of an angle: "in a lighthouse" gives "the lighthouse". */
function sightIn(angle: Phrase, { form }: Draft): string | undefined {
    if (hasTag(angle, 'price') || (angle.length <= 3 && isWord(last(angle), ...REGIONS)))
        return undefined;
    if (first(angle).low === 'with' && !hasTag(angle, 'poss', 'pron'))
        return featureIn(angle.slice(1));
    const noun = isWord(first(angle), ...SETTING_WORDS) ? nounPhraseAt(angle, 1) : null;
    if (!noun || noun.head.isName || noun.tokens.some(isNegative) || hasCue(noun.core, 'time'))
        return undefined;
    if (noun.determiner.length === 0 && first(angle).low !== 'with') return undefined;
    if (noun.determiner.every((token) => token.tag === 'det')) return `the ${say(noun.core)}`;
    // What a reviewer owns is no part of the place.
    return form === 'review' && hasWord(noun.determiner, 'my', 'our')
        ? undefined
        : sayToCreator(noun.tokens);
}

/** "For night nurses", but not "for weddings" or "for my aunt". */
function audienceIn(angle: Phrase): string | undefined {
    const noun = first(angle).low === 'for' ? nounPhraseAt(angle, 1) : null;
    const isGroup =
        noun?.determiner.length === 0 && (isAnimate(noun) || /(?:ers|people)$/.test(noun.head.low));
    return isGroup ? say(angle.slice(1)) : undefined;
}

/** The case that a question is about: "any good in winter" gives "in winter". */
function caseIn(asked: Phrase): string | undefined {
    const start = asked.findIndex((token) =>
        isWord(token, 'for', 'if', 'with', 'without', 'when', 'in'),
    );
    return start > 0 && !hasTag(asked, 'price') && !at(asked, start + 1).isName
        ? say(asked.slice(start))
        : undefined;
}

/** What a question asks of its thing, past any words that only place it: "to the coast any good". */
function askedOf(after: Phrase): Phrase {
    const isPlaced =
        (isTag(first(after), 'prep', 'to', 'wh', 'noun') ||
            (first(after).low === 'the' && hasWord(after, 'worth'))) &&
        !first(after).cues.verdict;
    return isPlaced
        ? skip(after, (token) => !token.cues.verdict && !isWord(token, 'really', 'actually'))
        : after;
}

/** The dish or drink that a review names, beside the place that serves it. */
function orderIn({ opening }: Idea, { thing }: Draft): string | undefined {
    const dish = nounPhrasesIn(opening).find(
        (noun) =>
            noun.head !== thing?.head &&
            !NOT_ORDERS.includes(noun.head.singular) &&
            !noun.tokens.some(isNegative) &&
            isOneOf(noun, ['dish', 'bread', 'cake', 'snack', 'drink']),
    );
    if (!dish || !thing || !isOneOf(thing, ['eatery', 'cafe'])) return undefined;
    const name = skip(
        dish.core.slice(
            dish.core.findLastIndex((token) => isWord(token, 'having', 'trying', 'eating')) + 1,
        ),
        (token) =>
            isTag(token, 'price', 'num') || hasCue([token], 'praise', 'drawback', 'superlative'),
    );
    return name.length > 0 ? `the ${say(name)}` : undefined;
}

/** The whole first thought in a noun's place: "a tea room inside a windmill", "our oak stools". */
function fullName(idea: Idea, draft: Draft, after: Phrase, facts: Fact[]): string | undefined {
    const { thing, form } = draft;
    if (!thing || !keepsAngle(idea) || !OFFER_FORMS.includes(form)) return undefined;
    const tail =
        idea.clause || draft.slots?.question || hasCue(after, 'review', 'verdict')
            ? []
            : (findPrice([thing.head, ...after])?.others.slice(1) ?? after);
    const isLinked =
        !isTag(first(tail), 'noun', 'mark') &&
        !isWord(first(tail), 'ranked', 'rated', 'reviewed', 'tested');
    const joint =
        isTag(first(tail), 'adj', 'adv') || first(tail).low === 'only' ? idea.lex("that's") : [];
    const words = say([...thing.tokens, ...(isLinked ? [...joint, ...tail] : [])]);
    if (thing.determiner.length > 0) return words;
    if (hasWord(tail, 'i', 'my', 'our') && !thing.head.isName && first(tail).low !== 'for')
        return `the ${words}`;
    if (findTraits(idea, draft, facts).includes('owner') && !thing.head.isName)
        return `our ${words}`;
    const forms = thingSlots(thing);
    if (!forms['thing.the']?.startsWith('the ')) return words;
    if (
        form === 'review' &&
        !hasWord(thing.core, 'only') &&
        !/est$/.test(first(thing.core).low) &&
        !hasCue(thing.core, 'superlative') &&
        !thing.head.isPlural &&
        at(tail, 1).tag !== 'num'
    )
        return `this ${words}`;
    if (hasCue(thing.core, 'superlative')) return `the ${words}`;
    if (tail.length === 0 || !isLinked) return `${thing.head.isPlural ? 'these' : 'this'} ${words}`;
    return /^an? /.test(forms['thing.a'] ?? '') ? withArticle(words) : words;
}

/** What a pitch or a review says about its thing. */
export function readOffer(
    idea: Idea,
    draft: Draft,
    facts: Fact[],
): { slots: BriefSlots; traits: Trait[] } {
    const { main } = idea;
    const after = afterThing(idea, draft);
    const isQuestion = draft.slots?.question !== undefined;
    const isYesNo = isQuestion && first(main).tag !== 'wh' && !hasWord(main, 'or');
    const asked = askedOf(after);
    const isAboutIt =
        isQuestion &&
        first(main).tag !== 'wh' &&
        at(main, 1) === first(draft.thing?.tokens ?? []) &&
        asked.length > 0;
    const [feat, angle] = isQuestion
        ? [[], []]
        : [featIn(after, draft), angleIn(after, idea, draft)];
    const isOwnWork = MADE_BY_SPEAKER.test(say(after));
    const sight = isWord(first(feat), 'has', 'have')
        ? featureIn(feat.slice(1))
        : sightIn(angle, draft);
    const pronoun = isWord(first(main), 'are', 'do', 'were') ? 'they' : 'it';
    return {
        slots: {
            topic: fullName(idea, draft, after, facts),
            audience: keepsAngle(idea) ? audienceIn(angle) : undefined,
            proviso: isAboutIt && keepsAngle(idea) ? caseIn(asked) : undefined,
            feat: say(feat),
            angle: say(angle),
            'angle.you': sayToCreator(angle),
            'angle.object': sight,
            lure: keepsAngle(idea) ? echoOf(angle, sight) : undefined,
            order: draft.form === 'review' ? orderIn(idea, draft) : undefined,
            'question.short': isAboutIt ? `${first(main).low} ${pronoun} ${say(asked)}` : undefined,
        },
        traits: traitsThatHold({
            yesno: isYesNo,
            wordy:
                spokenLetters([...(draft.thing?.tokens ?? []), ...(isQuestion ? [] : after)]) >
                LONGEST_NAME,
            owner: isOwnWork,
            personal:
                /^(?:i|i'\w+|my)$/.test(first(after).low) ||
                hasWord(feat, 'i', 'me', 'my') ||
                feat.some((word) => word.isFinite && isVerb(word, 'past')),
            reach: facts.some(({ kind, text }) => kind === 'terms' && SAYS_HOW_TO_ORDER.test(text)),
        }),
    };
}
