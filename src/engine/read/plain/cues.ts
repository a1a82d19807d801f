import { foldCase } from '@/domain/text';

export const CUE_KINDS = [
    'label',
    'twist',
    'versus',
    'connector',
    'howto',
    'routine',
    'change',
    'review',
    'notice',
    'situation',
    'question',
    'listUnit',
    'owner',
    'against',
    'sensitive',
    'money',
    'terms',
    'drawback',
    'topic',
] as const;

export type CueKind = (typeof CUE_KINDS)[number];

/** What a language with no grammar module tells the plain reader. docs/engine.md explains each. */
export interface PlainLexicon {
    /** Comma-separated words and phrases. A `*` at either end lets the word run on there. */
    cues: Record<CueKind, string>;
    /** For languages that do not space their words, or that attach particles to them. */
    cuesMatchInsideWords: boolean;
    /** Thai marks the end of a clause with a space. */
    spacesEndClauses: boolean;
    /** Comma-separated words for two to ten, with `/` between the forms of one. */
    numbers: string;
    /** A regular expression for a whole word that may become a hashtag. */
    tagWord: string;
    /** Space-separated words that never become one. */
    stopWords: string;
}

export interface Found {
    start: number;
    end: number;
    text: string;
}

export type CueFinder = (kind: CueKind, text: string) => Found[];

const LETTER = /[\p{L}\p{M}]/u;

/** Without case or Latin accents, and as long as the original, so that positions carry over. */
export function folded(text: string): string {
    return text.replace(/[A-Z\u00c0-\u052f\u0622-\u0625\u1e00-\u1eff]/g, (letter) =>
        foldCase(letter)
            .normalize(/[\u0400-\u052f]/.test(letter) ? 'NFC' : 'NFD')
            .charAt(0),
    );
}

/** An accent that was typed must be the cue's own: Vietnamese words differ by nothing else. */
function spelledAs(typed: string, cue: string): boolean {
    const lower = foldCase(typed);
    return lower === foldCase(cue) || lower === folded(cue);
}

export function cueFinder({ cues, cuesMatchInsideWords }: PlainLexicon): CueFinder {
    const lists = new Map(
        CUE_KINDS.map((kind) => [
            kind,
            cues[kind]
                .split(/, ?/)
                .filter(Boolean)
                .map((cue) => {
                    const word = cue.replace(/\*/g, '');
                    return {
                        word,
                        key: folded(word),
                        opens: cue.startsWith('*'),
                        runsOn: cue.endsWith('*'),
                    };
                }),
        ]),
    );
    return (kind, text) => {
        const haystack = folded(text);
        const found: Found[] = [];
        for (const { word, key, opens, runsOn } of lists.get(kind) ?? []) {
            const loose = cuesMatchInsideWords && !/^[a-z]/.test(key);
            const letter = cuesMatchInsideWords ? /[a-z]/ : LETTER;
            for (
                let start = haystack.indexOf(key);
                start >= 0;
                start = haystack.indexOf(key, start + 1)
            ) {
                const end = start + key.length;
                const whole =
                    (opens || !letter.test(haystack.charAt(start - 1))) &&
                    (runsOn || !letter.test(haystack.charAt(end)));
                const typed = text.slice(start, end);
                if ((loose || whole) && spelledAs(typed, word))
                    found.push({ start, end, text: typed });
            }
        }
        const liesInside = (inner: Found): boolean =>
            found.some(
                (outer) =>
                    outer.text.length > inner.text.length &&
                    outer.start <= inner.start &&
                    inner.end <= outer.end,
            );
        return found.filter((match) => !liesInside(match)).sort((a, b) => a.start - b.start);
    };
}
