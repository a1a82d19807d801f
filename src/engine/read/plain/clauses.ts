import type { CueFinder, PlainLexicon } from './cues';

// A comma or colon between digits belongs to a number, and a stop after a short word to "Dr.".
const BREAK =
    /((?<!\d)[,，、،;؛；]\s*|[,，、،;؛；](?!\d)\s*|(?<=\S{4}|\d)\.\s+|[。।]\s*|(?<=[!?！？؟])\s+|\s[|–—-]\s|｜)/;
const THAI_BREAK = /((?<=[\u0e00-\u0e7f])\s(?=[\u0e00-\u0e45]))/;
const EDGES = /^[\s,，、،;؛；:：.。…|–—-]+|[\s,，、،;؛；:：.。।…|–—-]+$/g;

export const LIST_COLON = /(?<!\d)[:：]|[:：](?!\d)/;

export function trimmed(text: string): string {
    return text.replace(EDGES, '');
}

/** The parts that can each be said alone. One that opens with "that" or "because" cannot. */
export function clausesOf(text: string, lexicon: PlainLexicon, find: CueFinder): string[] {
    const pieces = text.split(lexicon.spacesEndClauses && !BREAK.test(text) ? THAI_BREAK : BREAK);
    const clauses: string[] = [];
    for (let at = 0; at < pieces.length; at += 2) {
        const piece = pieces[at] ?? '';
        const leans = (clause: string): boolean => find('connector', clause.trim())[0]?.start === 0;
        const joins = at > 0 && (leans(piece) || (at === 2 && leans(pieces[0] ?? '')));
        clauses.push(joins ? `${clauses.pop()}${pieces[at - 1]}${piece}` : piece);
    }
    return clauses.map(trimmed).filter(Boolean);
}
