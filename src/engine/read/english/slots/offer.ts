import type { BriefSlots, Fact, Trait } from '../../../brief';
import { findPrice } from '../facts';
import { OFFER_FORMS, type Draft } from '../forms/draft';
import type { Idea } from '../idea';
import { isCommand, isPast, isSpeakers } from '../syntax/clause';
import { isAnimate, isOneOf, nounPhraseAt, nounPhrasesIn } from '../syntax/nounPhrase';
import { findTraits, traitsThatHold } from '../traits';
import {
    at,
    first,
    hasCue,
    hasTag,
    hasWord,
    isCue,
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
import { keepsAngle } from './qualifier';
import { angleIn, audienceIn, featIn, partIn, sightIn, splitBenefit } from './sellingPoint';
import { thingSlots, withArticle } from './thing';

const SAYS_HOW_TO_ORDER =
    /\b(?:dm|link|code|pick[ -]?up|call|text|message|online|whatsapp|email|in store|walk-ins?|etsy|wishlist)\b/i;
const MADE_BY_SPEAKER =
    /^(?:that )?(?:i|we) (?:hand ?)?(?:make|pour|bake|sew|knit|crochet|paint|carve|grow|roast|design|sell|build|print)\b/i;
/** Parts of a meal, which nobody orders by that name. */
const NOT_ORDERS = 'food meal lunch dinner side portion plate bowl broth sauce gravy'.split(' ');

/** The first thought after the thing's own name. */
function afterThing({ main }: Idea, { form, thing }: Draft): Phrase {
    const end = main.indexOf(last(thing?.tokens ?? [])) + 1;
    const after = end > 0 && OFFER_FORMS.includes(form) ? trim(main.slice(end)) : [];
    // These are said of the whole sentence.
    return /^(?:until|before|if|so|because|for the first time)\b/.test(say(after)) ? [] : after;
}

/** The case that a question is about: "any good in winter" gives "in winter". */
function caseIn(asked: Phrase): string | undefined {
    const start = asked.findIndex((token) =>
        isWord(token, 'for', 'if', 'with', 'without', 'when', 'in'),
    );
    const hasCase = start > 0 && start < asked.length - 1;
    return hasCase && !hasTag(asked, 'price') && !at(asked, start + 1).isName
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
            at(opening, noun.start - 1).tag !== 'price' &&
            at(opening, noun.end).low !== 'included' &&
            !NOT_ORDERS.includes(noun.head.singular) &&
            !noun.tokens.some((token) => isNegative(token) || token.low === 'free') &&
            isOneOf(noun, ['dish', 'bread', 'cake', 'snack', 'drink']),
    );
    if (!dish || !thing || !isOneOf(thing, ['eatery', 'cafe'])) return undefined;
    const name = skip(
        dish.core.slice(
            dish.core.findLastIndex((token) => isWord(token, 'having', 'trying', 'eating')) + 1,
        ),
        (token) =>
            isTag(token, 'price', 'num') ||
            hasCue([token], 'praise', 'merit', 'extent', 'drawback', 'superlative'),
    );
    return name.length > 0 ? `the ${say(name)}` : undefined;
}

/** The whole first thought in a noun's place: "a tea room inside a windmill", "our oak stools". */
function fullName(idea: Idea, draft: Draft, after: Phrase, facts: Fact[]): string | undefined {
    const { thing, form } = draft;
    if (!thing || !keepsAngle(idea) || !OFFER_FORMS.includes(form)) return undefined;
    const tail =
        idea.clause ||
        isCommand(idea.main) ||
        draft.slots?.question ||
        hasCue(after, 'review', 'verdict')
            ? []
            : (findPrice([thing.head, ...after])?.others.slice(1) ?? after);
    const isLinked =
        !isTag(first(tail), 'noun', 'mark') &&
        !isWord(first(tail), 'ranked', 'rated', 'reviewed', 'tested');
    const words = say([...thing.tokens, ...(isLinked ? tail : [])]);
    if (thing.determiner.length > 0 || hasWord(thing.core, "'s")) return words;
    if (hasWord(tail, 'i', 'my', 'our') && !thing.head.isName && first(tail).low !== 'for')
        return `the ${words}`;
    if (findTraits(idea, draft, facts).includes('owner') && !thing.head.isName)
        return `our ${words}`;
    const forms = thingSlots(thing);
    if (!forms['thing.the']?.startsWith('the ')) return words;
    if (hasCue(thing.core, 'superlative') || /est$/.test(first(thing.core).low))
        return `the ${words}`;
    if (form === 'review' && !thing.head.isPlural) return `this ${words}`;
    if (tail.length === 0 || !isLinked) return `${thing.head.isPlural ? 'these' : 'this'} ${words}`;
    return /^an? /.test(forms['thing.a'] ?? '') ? withArticle(words) : words;
}

/** A seller says what "my app" does for you. A customer says what it did for them. */
function pitchesOwn({ template, clause, main, opening }: Idea, { form }: Draft): boolean {
    if (template !== 'product-seeding' || !clause || !OFFER_FORMS.includes(form)) return false;
    if (isSpeakers(clause))
        return isWord(clause.finite, 'built', 'made', 'designed', 'created', 'invented');
    const mine = opening.filter((token) => isWord(token, 'i', 'me', 'my'));
    return (
        first(clause.subject).low === 'my' &&
        mine.length === 1 &&
        !isPast(clause) &&
        !hasCue(main, 'praise') &&
        !hasTag(clause.subject, 'price')
    );
}

/** "We make bags with deep pockets" says that they have them. */
function madeWith({ clause, lex }: Idea, { thing }: Draft, after: Phrase): Phrase | undefined {
    if (!clause || !isSpeakers(clause) || clause.finite.meaning !== 'makes') return undefined;
    const [has, is] = thing?.head.isPlural ? ['have', 'are'] : ['has', 'is'];
    const part = first(after).low === 'with' ? nounPhraseAt(after, 1) : null;
    if (part && (isAnimate(part) || hasTag(part.tokens, 'poss'))) return undefined;
    if (part && (part.determiner.length > 0 || isCue(part.head, 'feature')))
        return [...lex(has), ...after.slice(1)];
    const isMaterial = part || /^(?:from|out of) (?!home|my|our|scratch|[$£€A-Z])/.test(say(after));
    return isMaterial ? [...lex(`${is} made`), ...after] : undefined;
}

/** What a pitch or a review says about its thing. */
export function readOffer(
    idea: Idea,
    draft: Draft,
    facts: Fact[],
): { slots: BriefSlots; traits: Trait[] } {
    const { main } = idea;
    const { point: after, benefit } = splitBenefit(afterThing(idea, draft), idea.rest[0]?.tokens);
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
        : [madeWith(idea, draft, after) ?? featIn(after, draft), angleIn(after)];
    const isOwnWork = MADE_BY_SPEAKER.test(say(after)) || pitchesOwn(idea, draft);
    const sight = partIn(isWord(first(after), 'has', 'have') ? after : feat) ?? sightIn(angle);
    const pronoun = isWord(first(main), 'are', 'do', 'were') ? 'they' : 'it';
    return {
        slots: {
            topic: fullName(idea, draft, after, facts),
            audience: keepsAngle(idea) ? audienceIn(angle) : undefined,
            proviso: isAboutIt && keepsAngle(idea) ? caseIn(asked) : undefined,
            feat: say(feat),
            benefit: isQuestion ? undefined : say(benefit),
            angle: say(angle),
            'angle.object': sight,
            order: draft.form === 'review' ? orderIn(idea, draft) : undefined,
            'question.short': isAboutIt ? `${first(main).low} ${pronoun} ${say(asked)}` : undefined,
        },
        traits: traitsThatHold({
            yesno: isYesNo,
            owner: isOwnWork,
            personal:
                /^(?:i|i'\w+|my)$/.test(first(after).low) ||
                hasWord(feat, 'i', 'me', 'my') ||
                feat.some((word) => word.isFinite && isVerb(word, 'past')),
            reach: facts.some(({ kind, text }) => kind === 'terms' && SAYS_HOW_TO_ORDER.test(text)),
        }),
    };
}
