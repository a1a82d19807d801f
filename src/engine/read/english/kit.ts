import { HANDHELD_KINDS, isAmong, VENUE_KINDS, type Form, type ObjectKind } from '../../brief';
import type { Kit } from '../../pack';
import { chooseKit, indexKits, type KitMatch } from '../chooseKit';
import { EVERYDAY, TALK, WEIGHTS, isIncidental, leadOf, type Emphasis } from './kitLeads';
import { openingsOf } from './words/dictionary';
import { runsFrom } from './words/phrases';
import {
    at,
    hasCue,
    hasTag,
    hasWord,
    isCue,
    isVerb,
    last,
    type Phrase,
    type Token,
} from './words/token';

type Mention = KitMatch & { isTelling: boolean };

/** "Runs a shop" is not about running, and a modifier says less than its noun. */
const VERB_SHARE = 0.4;
const MODIFIER_SHARE = 0.7;
/** For the owner in "my aunt's jam", the first half of "baking soda", and words like "lunch". */
const PASSING_SHARE = 0.3;
const DOING: Form[] = ['howto', 'routine', 'change', 'experiment', 'list'];
const SETTINGS: ObjectKind[] = [...VENUE_KINDS, 'skill', 'pet'];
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
    // A figure that counts something is no distance, and "a $50 budget" only gives a sum.
    if (head.tag === 'num' && next.isPlural) return true;
    if (at(main, main.indexOf(head) - 1).tag === 'price' && kind === 'abstract') return true;
    if (head.nounLength > 1 && isCue(head, 'dirt')) return true;
    if (form === 'plot' && isVerb(head, 'ing')) return true;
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
    // Why a business closes says nothing of what it does.
    if (isCue(head, 'day') || (form === 'notice' && hasCue(main, 'closure'))) return false;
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
