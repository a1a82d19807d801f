import { exceedsCharacters, firstCharacters } from '@/domain/text';

import { at, capitalise, first, isTag, isWord, say, trim, type Phrase } from './words/token';

const LONGEST_TITLE = 72;
const FEWEST_WORDS = 4;

function shorten(text: string): string {
    if (!exceedsCharacters(text, LONGEST_TITLE)) return text;
    const kept = firstCharacters(text, LONGEST_TITLE - 1);
    return `${kept.includes(' ') ? kept.slice(0, kept.lastIndexOf(' ')) : kept}…`;
}

/** The longest opening of a phrase that fits and ends where a thought does. */
function openingThatFits(phrase: Phrase): Phrase {
    if (say(phrase).length <= LONGEST_TITLE) return phrase;
    const words = phrase.slice(0, LONGEST_TITLE / 2);
    const cutBefore = (isJoint: (index: number) => boolean): number =>
        words.findLastIndex(
            (_, index) =>
                index >= FEWEST_WORDS &&
                isJoint(index) &&
                say(words.slice(0, index)).length <= LONGEST_TITLE,
        );
    const clauseEnd = cutBefore(
        (index) =>
            isTag(at(words, index), 'conj', 'sub') &&
            !isTag(at(words, index + 1), 'noun', 'adj') &&
            at(words, index - 1).tag !== 'adv',
    );
    const cut =
        clauseEnd >= 0
            ? clauseEnd
            : cutBefore(
                  (index) =>
                      isTag(at(words, index), 'prep', 'wh') &&
                      !isWord(at(words, index), 'of', 'than') &&
                      at(words, index - 1).tag === 'noun',
              );
    return cut >= 0 ? trim(words.slice(0, cut)) : phrase;
}

export function titleOf(phrase: Phrase, mark: string): string {
    const opening = openingThatFits(phrase);
    const isCutShort = isTag(at(phrase, opening.length), 'prep', 'wh');
    const text = shorten(say(opening) + (isCutShort ? '…' : mark));
    return first(phrase).isName ? text : capitalise(text);
}
