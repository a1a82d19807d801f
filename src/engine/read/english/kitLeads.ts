import { HANDHELD_KINDS, isAmong, type Form, type Meaning, type ObjectKind } from '../../brief';
import { isOneOf, nounPhrasesIn } from './syntax/nounPhrase';
import { at, hasWord, until, type Phrase } from './words/token';

/** Which of an idea's words say most about its topic. */
export interface Emphasis {
    kind: ObjectKind;
    form: Form;
    meaning: Meaning | null;
    subject: Phrase;
    cast: Phrase;
    main: Phrase;
}

export const WEIGHTS = { subject: 4, main: 2, cast: 1.5, aside: 0.75 };
/** A kit's word that an idea implies without saying it, and its weight. */
type Lead = [word: string, weight: number];

/** An unlisted loaf is still bread, and a burger place is a restaurant before all else. */
const KIND_LEADS: Partial<Record<ObjectKind, Lead>> = {
    bread: ['bread', 1],
    cake: ['cake', 1],
    dish: ['cooking', 1],
    produce: ['cooking', 1],
    clothing: ['clothes', 1],
    shoes: ['shoe', 1],
    kitchenware: ['kitchen', 1],
    cosmetic: ['skincare', 1],
    gadget: ['gadget', 1],
    decor: ['decor', 1],
    plant: ['plant', 1],
    software: ['app', 1],
    eatery: ['restaurant', 3],
    cafe: ['cafe', 2],
    shop: ['retail', 1],
    stay: ['hotel', 3],
};
const FOODS: ObjectKind[] = ['dish', 'produce', 'snack'];
const HOUSEHOLD: ObjectKind[] = ['room', 'fixture', 'furniture'];
const DECISIVE = 9;
export const TALK: Form[] = [
    'statement',
    'question',
    'event',
    'plot',
    'situation',
    'whatif',
    'unknown',
];
export const EVERYDAY: ObjectKind[] = [
    'bread',
    'kitchenware',
    'furniture',
    'fixture',
    'decor',
    'tool',
];

/** A loaf or a cupboard in a story does not make it one about baking or storage. */
export function isIncidental(kind: ObjectKind, form: Form): boolean {
    const isProp = form === 'plot' && kind !== 'gadget' && isAmong(HANDHELD_KINDS, kind);
    return isProp || (TALK.includes(form) && EVERYDAY.includes(kind));
}

/** What is done to a thing says more than the thing: washing a shirt is laundry, not fashion. */
export function leadOf({ kind, form, meaning, main }: Emphasis): Lead | undefined {
    const names = (...kinds: ObjectKind[]): boolean =>
        nounPhrasesIn(main).some((noun) => kinds.includes(noun.kind));
    const does = (...verbs: string[]): boolean =>
        main.some((token) => token.tag === 'verb' && verbs.includes(token.verb?.base ?? ''));
    const animal =
        kind === 'body' &&
        main.find(
            (token) =>
                token.sense?.kind === 'pet' && at(main, main.indexOf(token) + 1).low === "'s",
        );
    const pupil = does('teach', 'train') && main.find((token) => token.sense?.kind === 'pet');
    const kept = kind === 'pet-gear' && main.find((token) => token.sense?.kind === 'pet');
    if (kept) return [kept.singular, DECISIVE];
    if (pupil) return [pupil.singular, DECISIVE];
    if (animal) return [animal.singular, DECISIVE];
    if (meaning === 'cleans') {
        const groomed = nounPhrasesIn(until(main, (token) => token.tag === 'sub')).find((noun) =>
            isOneOf(noun, ['vehicle', 'body', 'pet']),
        );
        if (groomed) return [groomed.head.singular, DECISIVE];
        if (does('tidy', 'declutter', 'organize', 'organise', 'clear'))
            return ['tidying', WEIGHTS.subject];
        return [names('clothing') ? 'laundry' : 'cleaning', DECISIVE];
    }
    if (HOUSEHOLD.includes(kind) && form !== 'plot') {
        if (meaning === 'fixes' || does('paint', 'repaint', 'build', 'install', 'hang', 'tile'))
            return ['diy', DECISIVE];
        if (form === 'change' || (form === 'thing' && kind === 'furniture'))
            return [kind === 'fixture' ? 'diy' : 'decor', 1];
    }
    if ((form === 'howto' || (form === 'routine' && does('cook'))) && FOODS.includes(kind))
        return ['cooking', DECISIVE];
    if (form === 'howto' && kind === 'bread') return ['baking', DECISIVE];
    if (form === 'review' && kind === 'dish') return ['restaurant', WEIGHTS.subject + 1];
    if (form === 'routine' && meaning === 'eats') return ['cooking', DECISIVE];
    if (form === 'routine' && hasWord(main, 'morning', 'evening', 'lazy'))
        return ['morning-routine', 1];
    if (form === 'routine' && hasWord(main, 'ready')) return ['outfit', 1];
    if (kind === 'clothing' && does('fold', 'iron')) return ['laundry', DECISIVE];
    if (form === 'howto' && (kind === 'tool' || does('hang'))) return ['diy', 1];
    if (kind === 'eatery' && hasWord(main, 'truck', 'stall', 'cart', 'stand', 'van'))
        return ['street-food', DECISIVE];
    if (isIncidental(kind, form)) return undefined;
    // Food in a story is seldom being cooked.
    return FOODS.includes(kind) &&
        ['plot', 'situation', 'event'].includes(form) &&
        meaning !== 'makes'
        ? undefined
        : KIND_LEADS[kind];
}
