import { HANDHELD_KINDS, type ObjectKind } from '../../brief';
import type { Kit } from '../../pack';
import { chooseKit, indexKits, type KitMatch } from '../chooseKit';
import type { Lexicon } from './lexicon';
import { openingsOf } from './words/dictionary';
import { runsFrom } from './words/phrases';
import { at, isCue, type Phrase, type Token } from './words/token';

/** Which of an idea's words say most about its topic. */
export interface Emphasis {
    kind: ObjectKind;
    subject: Phrase;
    cast: Phrase;
    main: Phrase;
}

const WEIGHTS = { subject: 4, main: 2, cast: 1.5, aside: 0.75 };
/** "Runs a shop" is not about running, and a modifier says less than its noun. */
const VERB_SHARE = 0.4;
const MODIFIER_SHARE = 0.7;
/** For the owner in "my aunt's jam", the first half of "baking soda", and words like "lunch". */
const PASSING_SHARE = 0.3;
/** An unlisted gadget is still a gadget, and a burger place is a restaurant before all else. */
const KIND_WEIGHTS: Partial<Record<ObjectKind, number>> = {
    ...Object.fromEntries(HANDHELD_KINDS.map((kind) => [kind, 1])),
    goods: 0,
    furniture: 1,
    software: 1,
    eatery: 3,
    cafe: 2,
    shop: 1,
    salon: 1,
    stay: 3,
};

function weightOf(token: Token, next: Token, { subject, cast, main }: Emphasis): number {
    const role = cast.includes(token)
        ? 'cast'
        : subject.includes(token)
          ? 'subject'
          : main.includes(token)
            ? 'main'
            : 'aside';
    if (
        next.low === "'s" ||
        isCue(token, 'generic') ||
        (token.isInCompound && token.nounLength === 1)
    )
        return WEIGHTS[role] * PASSING_SHARE;
    if (token.tag === 'adj' || (token.tag === 'verb' && token.verb?.form !== 'ing'))
        return WEIGHTS[role] * VERB_SHARE;
    return WEIGHTS[role] * (next.tag === 'noun' ? MODIFIER_SHARE : 1);
}

export function createKitFinder(
    kits: Kit[],
    nouns: Lexicon['nouns'],
): (phrase: Phrase, emphasis: Emphasis) => string | null {
    const index = indexKits(
        kits.filter((kit) => kit.id !== 'general'),
        (word) => word.replace(/ /g, '-'),
    );
    const openings = openingsOf(index);
    return (phrase, emphasis) => {
        const matches = phrase.flatMap((token, start) =>
            runsFrom(phrase, start, openings).flatMap(({ key, singularKey, end }): KitMatch[] => {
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
                return word
                    ? [{ word, start, end, weight: weightOf(head, at(phrase, end), emphasis) }]
                    : [];
            }),
        );
        // Each kind's list of nouns starts with its most typical.
        const typical = nouns[emphasis.kind]?.split(' ', 1)[0] ?? '';
        return chooseKit(index, [
            ...matches,
            { word: typical, start: -1, end: -1, weight: KIND_WEIGHTS[emphasis.kind] ?? 0 },
        ]);
    };
}
