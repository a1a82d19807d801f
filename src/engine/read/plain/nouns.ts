import { foldCase } from '@/domain/text';

import { folded, type CueFinder, type CueKind, type Found, type PlainLexicon } from './cues';

const MOST_KEYWORDS = 3;

type Noun = Pick<Found, 'text' | 'name'>;

interface Nouns {
    props: Noun[];
    places: Noun[];
    /** The known nouns, then at most one word that only looks like a noun. */
    keywords: Noun[];
}

export function nounReader(lexicon: PlainLexicon, find: CueFinder): (text: string) => Nouns {
    const tagWord = new RegExp(lexicon.tagWord, 'gu');
    const stopWords = new Set(folded(lexicon.stopWords).split(' '));
    // Without its accent, a topic may be spelled like a function word.
    const exactStopWords = new Set(foldCase(lexicon.stopWords).split(' '));
    return (text) => {
        const known = find(['prop', 'place', 'topic'], text)
            .filter((noun) => !exactStopWords.has(foldCase(noun.text)))
            .filter((noun, at, all) => all.findIndex(({ name }) => name === noun.name) === at);
        const ofKind = (kind: CueKind): Noun[] =>
            known.filter((noun) => find(kind, text).some((found) => found.text === noun.text));
        const guessed = (text.match(tagWord) ?? [])
            .filter(
                (word) =>
                    !stopWords.has(folded(word)) &&
                    !known.some((noun) => noun.text.includes(word) || word.includes(noun.text)),
            )
            .slice(0, 1)
            .map((word) => ({ text: word, name: word }));
        return {
            props: ofKind('prop'),
            places: ofKind('place'),
            keywords: [...known, ...guessed].slice(0, MOST_KEYWORDS),
        };
    };
}
