import type { Fact, Meaning, Trait } from '../../brief';
import { OFFER_FORMS, type Draft } from './forms/draft';
import { frameTraits } from './frames';
import type { Idea } from './idea';
import type { Cue } from './lexicon';
import { actionOf, innerAction, isPast, isSpeakers, readClause } from './syntax/clause';
import { nounPhrasesIn } from './syntax/nounPhrase';
import {
    at,
    findCue,
    first,
    hasCue,
    hasWord,
    isCue,
    isNegative,
    isVerb,
    isWord,
    type Phrase,
} from './words/token';

const INVITES_CUSTOM =
    /\b(?:free|off|book|order|dm|code|shipping|ships|apply|sign up|link|left|launch)/i;

export function traitsThatHold(holds: Partial<Record<Trait, boolean | null>>): Trait[] {
    return (Object.keys(holds) as Trait[]).filter((trait) => holds[trait]);
}

function affirms(phrase: Phrase, cue: Cue): boolean {
    return phrase.some(
        (token, index) =>
            token.cues[cue] &&
            !token.isName &&
            !phrase.slice(Math.max(0, index - 4), index).some(isNegative),
    );
}

function isOwner({ opening }: Idea, { form, thing }: Draft, facts: Fact[]): boolean {
    const ownsBusiness = nounPhrasesIn(opening).some(
        (noun) =>
            (noun.determiner.length === 1 || hasWord(noun.determiner, 'family')) &&
            hasWord(noun.determiner, 'my', 'our') &&
            isCue(noun.head, 'business') &&
            !hasCue(noun.core, 'praise') &&
            !hasWord(noun.core, 'local', 'order'),
    );
    if (form !== 'thing' && form !== 'service') return ownsBusiness;
    const hasOffer = facts.some(
        ({ kind, text }) => kind === 'terms' && (form === 'service' || INVITES_CUSTOM.test(text)),
    );
    const isPriced = facts.some(({ kind }) => kind === 'price');
    const isShopBrief =
        isPriced &&
        !hasWord(opening, 'i', 'than') &&
        !(first(opening).low === 'the' && at(opening, 1).tag === 'price') &&
        !facts.some(({ kind }) => kind === 'drawback') &&
        (facts.length > 1 || form === 'service');
    return (
        ownsBusiness ||
        hasWord(opening, 'our', 'we') ||
        hasOffer ||
        isShopBrief ||
        (form === 'service' && hasWord(thing?.determiner ?? [], 'my') && facts.length > 0)
    );
}

/** A phone can die without anyone grieving. */
function tellsOfDeath(phrase: Phrase): boolean {
    return phrase.some((token, index) => {
        const isMourned = (near: number): boolean =>
            at(phrase, near).sense?.cast !== undefined ||
            isWord(at(phrase, near), 'he', 'she', 'who');
        if (token.verb?.base === 'die' || token.low === 'dead')
            return [index - 2, index - 1, index + 1].some(
                (near) =>
                    (isMourned(near) && at(phrase, near + 1).low !== "'s") ||
                    (isMourned(near) && near > index),
            );
        if (token.low === 'down' && at(phrase, index - 3).low === 'put')
            return at(phrase, index - 1).sense?.cast === 'pet';
        return (
            token.verb?.base === 'lose' &&
            (['family', 'partner'].includes(at(phrase, index + 2).sense?.cast ?? '') ||
                (token.low === 'losing' &&
                    ['pet', 'child'].includes(at(phrase, index + 2).sense?.cast ?? '') &&
                    at(phrase, index + 1).low === 'a')) &&
            at(phrase, index + 3).low !== "'s"
        );
    });
}

/** Without such phrases as "death metal", which only sound grave. */
function withoutHarmless(phrase: Phrase): Phrase {
    const cue = findCue(phrase, 'harmless');
    return cue ? [...phrase.slice(0, cue.start), ...phrase.slice(cue.end)] : phrase;
}

/** A death in a made-up story is only its plot. */
function isSensitive({ opening, twist }: Idea, { form }: Draft): boolean {
    const told = withoutHarmless(form === 'plot' ? opening : [...opening, ...twist]);
    const isMadeUp =
        (form === 'plot' || form === 'whatif') && !hasWord(told, 'i', 'my', 'we', 'our');
    return isMadeUp ? hasCue(told, 'harrowing') : hasCue(told, 'sensitive') || tellsOfDeath(told);
}

/** In a review, "the cafe is overpriced" faults a part, and passes no verdict on the whole. */
function verdictsIn({ main, rest }: Idea): Phrase {
    const isOfPart = (tokens: Phrase): boolean => Boolean(readClause(tokens)?.actor);
    return [...main, ...rest.flatMap(({ tokens }) => (isOfPart(tokens) ? [] : tokens))];
}

export function findTraits(idea: Idea, draft: Draft, facts: Fact[]): Trait[] {
    const { main, opening } = idea;
    const { clause, thing, form } = draft;
    // A story's characters may love or hate things without its teller taking a side.
    const isStory = form === 'plot' || form === 'situation';
    const isAgainst =
        !isStory &&
        form !== 'list' &&
        !draft.isAsked &&
        form !== 'howto' &&
        affirms(form === 'review' ? verdictsIn(idea) : opening, 'against');
    const traits = traitsThatHold({
        owner: isOwner(idea, draft, facts),
        me: clause ? isSpeakers(clause) : hasWord(main, 'i'),
        you: clause && isWord(first(clause.subject), 'you'),
        past: clause && form !== 'whatif' && isPast(clause),
        future:
            hasCue(clause ? clause.predicate.slice(0, 2) : [], 'future') ||
            (main.some(
                (token, index) =>
                    token.cues.future && token.tag !== 'modal' && at(main, index - 1).low !== 'too',
            ) &&
                !(clause && isPast(clause)) &&
                form !== 'situation'),
        habit:
            hasCue(main, 'habit') ||
            (clause && first(clause.predicate).low === 'never' && !isPast(clause)) ||
            main.some(
                (token, index) =>
                    (token.verb?.base === 'keep' && isVerb(at(main, index + 1), 'ing')) ||
                    (token.low === 'every' && isCue(at(main, index + 1), 'day', 'time')),
            ),
        secret: hasCue(opening, 'secret'),
        against: isAgainst,
        praise:
            !isAgainst &&
            !isStory &&
            !draft.traits?.includes('against') &&
            !draft.isAsked &&
            affirms(
                opening.filter(
                    (_, index) =>
                        !['friend', 'man', 'way'].includes(at(opening, index + 1).singular),
                ),
                'praise',
            ),
        sensitive: isSensitive(idea, draft),
        advice: idea.hint === 'advice',
        new: affirms(
            OFFER_FORMS.includes(form) && thing
                ? main.slice(0, main.indexOf(thing.head) + 1)
                : (thing?.core ?? []),
            'new',
        ),
        plural: thing?.head.isPlural && !(thing.head.isName && !thing.head.sense),
    });
    return [...traits, ...frameTraits(idea)];
}

const OCCASIONS: [Cue, Meaning][] = [
    ['diet', 'eats'],
    ['beginning', 'starts'],
    ['celebration', 'celebrates'],
    ['journey', 'travels'],
];

/** "Remove a stain", "get wax off a table". */
function removesDirt(task: Phrase): boolean {
    const verb = first(task).verb?.base;
    const isSpilt =
        verb === 'get' &&
        hasWord(task, 'off', 'out') &&
        ['clothing', 'shoes', 'furniture', 'fixture', 'decor'].includes(
            nounPhrasesIn(task)[1]?.kind ?? '',
        ) &&
        !at(task, 2).sense?.cast;
    return isSpilt || ((verb === 'remove' || verb === 'get') && hasCue(task, 'dirt'));
}

export function findMeaning({ main }: Idea, draft: Draft): Meaning | null {
    if (removesDirt(draft.task ?? [])) return 'cleans';
    const isOccasion =
        draft.form === 'routine' || (draft.form === 'thing' && draft.thing?.kind === 'abstract');
    const occasion = isOccasion ? OCCASIONS.find(([cue]) => hasCue(main, cue)) : undefined;
    return (
        draft.meaning ??
        occasion?.[1] ??
        meaningOfVerb(draft) ??
        (draft.clause && hasWord(main, 'haunted') ? 'haunts' : null)
    );
}

function meaningOfVerb({ clause, task }: Draft): Meaning | null {
    if (clause && isNegative(first(clause.subject))) return null;
    const action = clause ? actionOf(clause.predicate) : (task ?? []);
    // Nothing is mislaid in "lost 5 kg", or built in "makes me cry".
    const isIdiom =
        hasCue(action.slice(1, 3), 'measure') ||
        (hasCue(action.slice(1, 3), 'figurative') &&
            ['makes', 'loses'].includes(first(action).meaning ?? ''));
    if (
        first(action).meaning === 'oversleeps' &&
        at(action, 1).low === 'in' &&
        at(action, 2).tag === 'det'
    )
        return null;
    // Nobody sets out to fail: to drop an egg in, or to freeze it, is a step.
    if (isIdiom || (!clause && ['fails', 'ruins'].includes(first(action).meaning ?? '')))
        return null;
    return first(action).meaning ?? first(innerAction(action)).meaning ?? null;
}
