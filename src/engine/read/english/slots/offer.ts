import type { BriefSlots, Fact, Trait } from '../../../brief';
import { buildOf } from '../build';
import type { Draft } from '../forms/draft';
import type { Idea } from '../idea';
import { OFFER_FORMS } from '../leftovers';
import { isOneOf, nounPhrasesIn } from '../syntax/nounPhrase';
import { sayToCreator } from '../syntax/secondPerson';
import { traitsThatHold } from '../traits';
import {
    at,
    first,
    hasCue,
    hasWord,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    skip,
    trim,
    type Phrase,
} from '../words/token';
import { thingSlots } from './thing';

const SAYS_HOW_TO_ORDER =
    /\b(?:dm|link|code|pick[ -]?up|call|text|message|online|whatsapp|email|in store|walk-ins?|etsy)\b/i;

/** The first thought after the thing's own name. */
function afterThing({ main }: Idea, { form, thing }: Draft): Phrase {
    const end = main.indexOf(last(thing?.tokens ?? [])) + 1;
    return end > 0 && OFFER_FORMS.includes(form) ? trim(main.slice(end)) : [];
}

/** What the thing does, as it follows "it" or "that": "stays cold all night". */
function featIn(after: Phrase): Phrase {
    const words = skip(after, (token) => isWord(token, 'that', 'which'));
    const verb = first(skip(words, (token) => token.tag === 'adv'));
    return verb.isFinite && !verb.isGlued ? words : [];
}

/** What follows the name and sets it apart: "in a lighthouse", "I keep in the car". */
function angleIn(after: Phrase): Phrase {
    const opens = isTag(first(after), 'prep', 'wh', 'num', 'pron') || isWord(first(after), 'that');
    return opens && after.length > 1 && !hasCue(after, 'review', 'verdict') ? after : [];
}

/** The dish or drink that a review names, beside the place that serves it. */
function orderIn({ opening }: Idea, { thing }: Draft): string | undefined {
    const dish = nounPhrasesIn(opening).find(
        (noun) =>
            noun.head !== thing?.head &&
            !isWord(noun.head, 'food', 'meal', 'lunch', 'dinner') &&
            isOneOf(noun, ['dish', 'bread', 'cake', 'snack', 'drink']),
    );
    return dish && thingSlots({ ...dish, determiner: [] })['thing.the'];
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
    const isAboutIt =
        isYesNo && at(main, 1) === first(draft.thing?.tokens ?? []) && after.length > 0;
    const [feat, angle] = isQuestion ? [[], []] : [featIn(after), angleIn(after)];
    const pronoun = isWord(first(main), 'are', 'do', 'were') ? 'they' : 'it';
    return {
        slots: {
            feat: say(feat),
            angle: say(angle),
            'angle.you': sayToCreator(angle),
            'angle.object': buildOf(feat.length > 0 ? feat : angle).object,
            order: draft.form === 'review' ? orderIn(idea, draft) : undefined,
            'question.short': isAboutIt ? `${first(main).low} ${pronoun} ${say(after)}` : undefined,
        },
        traits: traitsThatHold({
            yesno: isYesNo,
            personal:
                hasWord(after, 'i', 'me', 'my') ||
                feat.some((word) => word.isFinite && isVerb(word, 'past')),
            reach: facts.some(({ kind, text }) => kind === 'terms' && SAYS_HOW_TO_ORDER.test(text)),
        }),
    };
}
