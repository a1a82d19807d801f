import { isCommand, readClause } from './syntax/clause';
import type { Part } from './syntax/parts';
import { hasTag, isWord, type Phrase } from './words/token';

/** More parts than this between bars are a list of facts. */
const MOST_SUBTITLES = 2;

/** In "Lisbon | food tour, day trips", what follows the bar is a heading, with no sentence in it. */
export function subtitlesIn(parts: Part[]): Phrase {
    const isBarred = ({ opener }: Part): boolean => isWord(opener, '|', '»', '{');
    const barred = parts.filter(isBarred);
    const isBrief = parts.some(({ tokens }) => hasTag(tokens, 'price'));
    if (barred.length === 0 || barred.length > MOST_SUBTITLES || isBrief) return [];
    return parts
        .slice(parts.findIndex(isBarred))
        .flatMap(({ tokens }) => (readClause(tokens) || isCommand(tokens) ? [] : tokens));
}
