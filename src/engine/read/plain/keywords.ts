import { foldCase } from '@/domain/text';

import { folded, type CueFinder, type PlainLexicon } from './cues';

const MOST_KEYWORDS = 3;

/** Known topics first, then the idea's other whole words. */
export function keywordReader(lexicon: PlainLexicon, find: CueFinder): (text: string) => string[] {
    const tagWord = new RegExp(lexicon.tagWord, 'gu');
    const stopWords = new Set(folded(lexicon.stopWords).split(' '));
    // Without its accent, a topic may be spelled like a function word.
    const exactStopWords = new Set(foldCase(lexicon.stopWords).split(' '));
    return (text) => {
        const topics = find('topic', text)
            .map((found) => found.text)
            .filter((topic) => !exactStopWords.has(foldCase(topic)));
        const others = (text.match(tagWord) ?? []).filter(
            (word) =>
                !stopWords.has(folded(word)) &&
                !topics.some((topic) => topic.includes(word) || word.includes(topic)),
        );
        return [...new Set([...topics, ...others])].slice(0, MOST_KEYWORDS);
    };
}
