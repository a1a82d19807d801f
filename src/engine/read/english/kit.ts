import {
    HANDHELD_KINDS,
    isAmong,
    VENUE_KINDS,
    type Form,
    type Meaning,
    type ObjectKind,
} from '../../brief';
import type { Kit } from '../../pack';
import { chooseKit, indexKits, type KitMatch } from '../chooseKit';
import { isOneOf, nounPhrasesIn } from './syntax/nounPhrase';
import { openingsOf } from './words/dictionary';
import { runsFrom } from './words/phrases';
import { at, hasTag, hasWord, isCue, last, type Phrase, type Token } from './words/token';

/** Which of an idea's words say most about its topic. */
export interface Emphasis {
    kind: ObjectKind;
    form: Form;
    meaning: Meaning | null;
    subject: Phrase;
    cast: Phrase;
    main: Phrase;
}

type Mention = KitMatch & { isTelling: boolean };

const WEIGHTS = { subject: 4, main: 2, cast: 1.5, aside: 0.75 };
/** "Runs a shop" is not about running, and a modifier says less than its noun. */
const VERB_SHARE = 0.4;
const MODIFIER_SHARE = 0.7;
/** For the owner in "my aunt's jam", the first half of "baking soda", and words like "lunch". */
const PASSING_SHARE = 0.3;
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
const TALK: Form[] = ['statement', 'question', 'event', 'plot', 'situation', 'whatif', 'unknown'];
const DOING: Form[] = ['howto', 'routine', 'change', 'experiment', 'list'];
const SETTINGS: ObjectKind[] = [...VENUE_KINDS, 'skill', 'pet'];
const EVERYDAY: ObjectKind[] = ['bread', 'kitchenware', 'furniture', 'fixture', 'decor', 'tool'];

/** A loaf or a cupboard in a story does not make it one about baking or storage. */
function isIncidental(kind: ObjectKind, form: Form): boolean {
    const isProp = form === 'plot' && kind !== 'gadget' && isAmong(HANDHELD_KINDS, kind);
    return isProp || (TALK.includes(form) && EVERYDAY.includes(kind));
}

/** What is done to a thing says more than the thing: washing a shirt is laundry, not fashion. */
function leadOf({ kind, form, meaning, main }: Emphasis): Lead | undefined {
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
    if (pupil) return [pupil.singular, DECISIVE];
    if (animal) return [animal.singular, DECISIVE];
    if (meaning === 'cleans') {
        const groomed = nounPhrasesIn(main).find((noun) =>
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

function weightOf(
    token: Token,
    next: Token,
    { subject, cast, main }: Emphasis,
    isSingle: boolean,
): number {
    const role = cast.includes(token)
        ? 'cast'
        : subject.includes(token)
          ? 'subject'
          : main.includes(token)
            ? 'main'
            : 'aside';
    if (
        next.low === "'s" ||
        (isSingle && isCue(token, 'generic')) ||
        (token.isInCompound && token.nounLength === 1)
    )
        return WEIGHTS[role] * PASSING_SHARE;
    if (token.tag === 'adj' || (token.tag === 'verb' && token.verb?.form !== 'ing'))
        return WEIGHTS[role] * VERB_SHARE;
    return (
        WEIGHTS[role] *
        (next.tag === 'noun' && !isCue(next, 'change', 'howto', 'review') ? MODIFIER_SHARE : 1)
    );
}

/** A student discount is not about studying, nor a city about sights to those who live there. */
function isBackground(head: Token, next: Token, { form, main }: Emphasis): boolean {
    const kind = head.sense?.kind ?? 'unknown';
    if (head.isName && kind === 'unknown')
        return hasWord(main, 'life', 'left', 'living', 'live', 'moved');
    if (next.tag === 'noun')
        return (
            (form === 'plot' && !SETTINGS.includes(kind)) ||
            (kind === 'person' && form === 'review')
        );
    return isIncidental(kind, form) && !isCue(head, 'played');
}

/** Whether one word or phrase is enough to choose a kit, with no other to agree with it. */
function isTelling(run: Phrase, next: Token, emphasis: Emphasis): boolean {
    const { form, subject, cast, main } = emphasis;
    const head = last(run);
    const kind = head.sense?.kind ?? 'unknown';
    if (cast.includes(head)) return true;
    if (isBackground(head, next, emphasis)) return false;
    if (subject.includes(head)) return true;
    if (isCue(head, 'day')) return false;
    const isSetting =
        SETTINGS.includes(kind) ||
        (TALK.includes(form) && (run.length > 1 || head.place !== undefined));
    const isNamed =
        cast.length > 0 ||
        (form === 'notice' && isAmong(HANDHELD_KINDS, kind)) ||
        hasTag(subject, 'noun');
    const isInUse =
        form === 'routine' ||
        (DOING.includes(form) &&
            kind !== 'person' &&
            (emphasis.kind === 'unknown' || !EVERYDAY.includes(kind)));
    return main.includes(head) && (isSetting || isInUse || !isNamed);
}

export function createKitFinder(
    kits: Kit[],
): (phrase: Phrase, emphasis: Emphasis) => string | null {
    const index = indexKits(kits, (word) => word.replace(/ /g, '-'));
    const openings = openingsOf(index);
    return (phrase, emphasis) => {
        const matches = phrase.flatMap((token, start) =>
            runsFrom(phrase, start, openings).flatMap(({ key, singularKey, end }): Mention[] => {
                const head = at(phrase, end - 1);
                const isSingle = head === token;
                // Half of a name says nothing: an Apple Watch is no fruit.

                if (isSingle && token.isName && token.isInCompound && token.nounLength === 1)
                    return [];
                const stems =
                    isSingle && token.verb && (token.tag === 'verb' || token.verb.form === 'ing')
                        ? [token.verb.ing, token.verb.base]
                        : [];
                const word = [key, singularKey, ...stems].find((candidate) => index.has(candidate));
                if (!word) return [];
                // The general kit lists idioms, which only hide the words inside them.
                const isIdiom = index.get(word)?.includes('general');
                return [
                    {
                        word,
                        start,
                        end,
                        isTelling:
                            isIdiom ||
                            isTelling(phrase.slice(start, end), at(phrase, end), emphasis),
                        weight: isIdiom ? 0 : weightOf(head, at(phrase, end), emphasis, isSingle),
                    },
                ];
            }),
        );
        const [word, weight] = leadOf(emphasis) ?? ['', 0];
        const mentions = [...matches, { word, start: -1, end: -1, weight, isTelling: true }];
        const agree = (one: Mention, other: Mention): boolean =>
            (one.end <= other.start || other.end <= one.start) &&
            (index.get(one.word) ?? []).some((id) => index.get(other.word)?.includes(id));
        return chooseKit(
            index,
            mentions.map((one) =>
                one.isTelling || mentions.some((other) => agree(one, other))
                    ? one
                    : { ...one, weight: 0 },
            ),
        );
    };
}
