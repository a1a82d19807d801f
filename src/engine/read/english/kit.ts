import type { Kit } from '../../pack';
import { chooseKit, indexKits, type KitMatch } from '../chooseKit';
import { openingsOf } from './words/dictionary';
import { runsFrom } from './words/phrases';
import { at, type Phrase, type Token } from './words/token';

/** Which of an idea's words say most about its topic. */
export interface Emphasis {
    subject: Phrase;
    cast: Phrase;
    main: Phrase;
}

const WEIGHTS = { subject: 4, main: 2, cast: 1.5, aside: 0.75 };
/** "Runs a shop" is not about running, and a modifier says less than its noun. */
const VERB_SHARE = 0.4;
const MODIFIER_SHARE = 0.9;

function weightOf(token: Token, next: Token, { subject, cast, main }: Emphasis): number {
    const role = cast.includes(token)
        ? 'cast'
        : subject.includes(token)
          ? 'subject'
          : main.includes(token)
            ? 'main'
            : 'aside';
    if (token.tag === 'adj' || (token.tag === 'verb' && token.verb?.form !== 'ing'))
        return WEIGHTS[role] * VERB_SHARE;
    return WEIGHTS[role] * (next.tag === 'noun' ? MODIFIER_SHARE : 1);
}

export function createKitFinder(
    kits: Kit[],
): (phrase: Phrase, emphasis: Emphasis) => string | null {
    const index = indexKits(kits, (word) => word.replace(/ /g, '-'));
    const openings = openingsOf([...index.keys()]);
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
        return chooseKit(index, matches);
    };
}
