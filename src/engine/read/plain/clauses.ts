import type { CueFinder, PlainLexicon } from './cues';

// A comma between digits belongs to a number, and a stop after a short word to "Dr." or "3. Mai".
const BREAK =
    /((?<!\d)[,،]\s*|[,،](?!\d)\s*|[，、;؛；。।]\s*|(?<!(?:^|[\s.])(?:[A-Za-z\u0400-\u04ff]{1,3}|\d{1,2}))\.\s+|(?<=[!?؟])\s+|(?<=[！？])(?![！？])\s*|\s[|–—-]\s|\s*[｜→]\s*)/;
const THAI_BREAK = /((?<=[\u0e00-\u0e7f])\s(?=[\u0e00-\u0e45]))/;
const EDGES = /^[\s,，、،;؛；:：.。…|–—]+|^-+(?!\d)\s*|[\s,，、،;؛；:：.。।…|–—-]+$/g;
const UNCLOSED = /[(（][^)）]*$|«[^»]*$|「[^」]*$|„[^“”]*$|^[^„]*“[^”]*$|¿[^?]*$|^[^"]*"[^"]*$/;
const ITEM_NUMBER = /[\s,;:]+\d[.)]\s+/;
const NUMBERED = /[\s:]1[.)]\s.+\s2[.)]\s/;

export const LONGEST_CLAUSE = 120;
const PART = { least: 30, most: 90 };

export const LIST_COLON = /(?<!\d)[:：]|[:：](?!\d)/;

export function trimmed(text: string): string {
    return text.replace(EDGES, '');
}

const SENTENCE_END = /(?<=\S{4})[.:]\s+|[。।：]\s*|(?<=[!?؟！？])\s+/;

export function sentencesOf(text: string): string[] {
    return text.split(SENTENCE_END).map(trimmed).filter(Boolean);
}

/** Rewrites "Tea 1. boil 2. pour" as "Tea: boil; pour". */
export function withoutItemNumbers(text: string): string {
    if (!NUMBERED.test(text)) return text;
    const [head, ...items] = text.split(ITEM_NUMBER);
    return `${head}: ${items.join('; ')}`;
}

/** Typed with no punctuation, it is cut before a joining word, or else between two words. */
function inSayableParts(clause: string, find: CueFinder): string[] {
    if (clause.length <= LONGEST_CLAUSE) return [clause];
    const joints = [...find('and', clause), ...find('connector', clause)].map(
        ({ start }) => start - 1,
    );
    const cut = [...joints, clause.lastIndexOf(' ', PART.most)].find(
        (at) => at >= PART.least && at <= PART.most && clause[at] === ' ',
    );
    return cut ? [clause.slice(0, cut), ...inSayableParts(clause.slice(cut + 1), find)] : [clause];
}

/** The parts that can each be said alone. One that opens with "that" or "because" cannot. */
export function clausesOf(text: string, lexicon: PlainLexicon, find: CueFinder): string[] {
    const pieces = text.split(lexicon.spacesEndClauses && !BREAK.test(text) ? THAI_BREAK : BREAK);
    const leans = (piece: string): boolean => find('connector', piece.trim())[0]?.start === 0;
    const runsOn = (piece: string): boolean =>
        UNCLOSED.test(piece) || find('connector', piece).at(-1)?.end === piece.length;
    const clauses: string[] = [];
    for (let at = 0; at < pieces.length; at += 2) {
        const piece = pieces[at] ?? '';
        const before = clauses.at(-1);
        const joins = before && (leans(piece) || runsOn(before) || (at === 2 && leans(before)));
        clauses.push(joins ? `${clauses.pop()}${pieces[at - 1]}${piece}` : piece);
    }
    return clauses
        .flatMap((clause) => inSayableParts(clause, find))
        .map(trimmed)
        .filter(Boolean);
}
