import type { Idea } from '../idea';
import { at, first, isWord, say, until, type Phrase } from '../words/token';
import type { Draft } from './draft';

/** Where "I'd never" or "I will never" starts, or -1. */
export function findVow(words: Phrase): number {
    return words.findIndex(
        (token, index) =>
            isWord(token, 'i', 'we') &&
            /^(?:i|we)(?:'d|'ll| would| will)? (?:\w+ly )?never\b(?! (?:knew|thought|had|expected|forget|regret|learned|got|understand|stop))/i.test(
                say(words.slice(index, index + 5)),
            ),
    );
}

/** "As a vet, here's what I'd never do: …" lists things without counting or naming them. */
export function readNevers({ main, rest, lex }: Idea): Draft | null {
    const start = findVow(main);
    if (start < 0) return null;
    const vow = until(main.slice(start), (token) => token.low === 'as' || token.tag === 'mark');
    const isOpen = at(vow, vow.length - 1).low === 'never';
    const isListed = rest.length > 1 && isWord(rest[0]?.opener ?? first([]), ':', '-', '–', '—');
    const isHeading =
        at(main, start - 1).low === 'what' && isWord(at(main, start + 1), "'d", 'would');
    if (!(isOpen ? isListed : isHeading)) return null;
    return {
        form: 'list',
        slots: { list: `things ${say(vow)}${isOpen ? ' do' : ''}`, unit: 'thing', units: 'things' },
        ...(isOpen && { premise: [...main, ...lex('do these things')] }),
        traits: ['list:mistakes', 'list:never'],
        cast: null,
        listing: 'points',
    };
}
