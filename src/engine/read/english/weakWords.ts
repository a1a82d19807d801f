import type { VerbGroup } from './lexicon';
import {
    at,
    first,
    inGroup,
    isCue,
    isTag,
    isVerb,
    isWord,
    type Phrase,
    type Token,
} from './words/token';

/** Alone, such a word could head a video about anything: "start", "boy", "bag". */
export function isWeak(phrase: Phrase): boolean {
    const word = first(phrase);
    if (phrase.length !== 1 || word.isName) return false;
    if (
        isCue(
            word,
            'vague',
            'generic',
            'slight',
            'weak',
            'reasons',
            'types',
            'unit',
            'mistakes',
            'tips',
        )
    )
        return true;
    if (isWord(word, 'morning', 'afternoon', 'evening')) return true;
    if (word.tag === 'verb') return !isPastime(word);
    if (word.tag !== 'noun') return true;
    return !word.sense?.isListed && word.verb !== undefined && word.verb.form !== 'ing';
}

/** A verb that names a pastime or a job of work, unlike "get" or "talk". */
export function isPastime(token: Token): boolean {
    const isDone = ['makes', 'cleans', 'fixes', 'learns', 'travels'].includes(token.meaning ?? '');
    const groups: VerbGroup[] = ['needsPlace', 'chains', 'wantsTo', 'reports', 'states'];
    return (
        token.tag === 'verb' &&
        !groups.some((group) => inGroup(token, group)) &&
        !isCue(token, 'weak') &&
        (isDone || token.sense?.kind === 'skill' || inGroup(token, 'changes'))
    );
}

/** A weak word may tell much beside its neighbour: "moving abroad", "waiting tables", "on mute". */
export function pairsIn(main: Phrase): Phrase[] {
    return main.flatMap((token, index) => {
        const [before, next, after] = [
            at(main, index - 1),
            at(main, index + 1),
            at(main, index + 2),
        ];
        const isLast = !isTag(after, 'noun', 'adj', 'det', 'poss');
        const isPhrasal =
            token.tag === 'verb' &&
            (isWord(next, 'abroad', 'alone') ||
                (next.tag === 'particle' && isLast && isTag(after, 'edge', 'mark', 'conj')));
        const isActivity =
            isVerb(token, 'ing') &&
            !inGroup(token, 'needsPlace') &&
            isTag(next, 'noun', 'adj') &&
            isLast &&
            isWeak([next]) &&
            !isCue(next, 'vague', 'unit');
        const isState =
            before.tag === 'be' &&
            isWord(token, 'on', 'in') &&
            isTag(next, 'noun', 'adj') &&
            isLast &&
            !next.isName;
        const isTimed = /^\d+[ap]m$/.test(token.low) && next.tag === 'noun' && isLast;
        return isPhrasal || isActivity || isState || isTimed ? [[token, next]] : [];
    });
}

/** What follows such a word is only where or how something happens. */
export function isPassing(lead: Token): boolean {
    return isTag(lead, 'prep', 'to') && !isWord(lead, 'vs', 'about', 'of', 'into');
}
