import { foldCase } from '@/domain/text';

import { longestMatches } from '../longestMatches';

export const CUE_KINDS = [
    // "POV" or "video about", at either end of the idea. It is dropped.
    'label',
    // The parts of a request to the app, which needs a medium and a wish: "so (aside) I want
    // (wish) a video (medium) for TikTok (filler) about". After `=` stands what one leaves behind.
    'medium',
    'wish',
    'about',
    'filler',
    'aside',
    'please',
    // "Write me a script", which can only be said to the app. After the idea, it is a request alone.
    'order',
    // "Not too salesy". In a request, its clause is dropped.
    'tone',
    // "End with". In a request, it brings the last picture.
    'ending',
    // "Turns out". It is dropped, and what follows is the twist.
    'twist',
    'versus',
    // It joins the last two items of a counted list.
    'and',
    // It opens a clause that cannot stand alone or, with `$`, ends one that runs into the next.
    'connector',
    'howto',
    // A verb that gives a step. In the first item after a colon, it makes the items steps.
    'step',
    'routine',
    'change',
    'review',
    'notice',
    'situation',
    'question',
    // The noun or counter that follows a list's number.
    'listUnit',
    'owner',
    'against',
    'sensitive',
    'money',
    'terms',
    'drawback',
    // An object that can be brought to a shoot. It is a topic too.
    'prop',
    // A place to film. It is a topic too.
    'place',
    // Other everyday nouns, which make the best hashtags.
    'topic',
] as const;

export type CueKind = (typeof CUE_KINDS)[number];

/** What a language with no grammar module tells the plain reader. */
export interface PlainLexicon {
    /**
     * Comma-separated words and phrases. A `*` at either end lets the word run on there. One that
     * starts with `^` counts only at the start of the text, and one that ends in `$` at its end.
     * A prop, place or topic may add its dictionary form after `=`, as in `кружк*=кружка`.
     */
    cues: Record<CueKind, string>;
    /** For languages that do not space their words, or that attach particles to them. */
    cuesMatchInsideWords: boolean;
    /** Thai marks the end of a clause with a space. */
    spacesEndClauses: boolean;
    /** "Make a video" then follows its subject. */
    verbsComeLast: boolean;
    /** Comma-separated words for two to ten, with `/` between the forms of one. */
    numbers: string;
    /** A regular expression for "tea or coffee?", with a group for each side. */
    choice: string;
    /** A regular expression for a whole word that may become a hashtag. */
    tagWord: string;
    /** Space-separated words that never become one. */
    stopWords: string;
}

export interface Found {
    kind: CueKind;
    start: number;
    end: number;
    text: string;
    /** The cue's dictionary form, or else the text. */
    name: string;
}

export type CueFinder = (kinds: CueKind | CueKind[], text: string) => Found[];

interface Cue {
    kind: CueKind;
    word: string;
    key: string;
    name: string | undefined;
    opens: boolean;
    runsOn: boolean;
    leads: boolean;
    trails: boolean;
}

const LETTER = /[\p{L}\p{M}]/u;
const LATIN = /[a-z]/;
// Of the Cyrillic letters, only ё is commonly typed without its mark.
const KEEPS_ITS_MARK = /(?![Ёё])[\u0400-\u052f]/;

/** Without case or accents, and as long as the original, so that positions carry over. */
export function folded(text: string): string {
    return text.replace(/[A-Z\u00c0-\u052f\u0622-\u0625\u1e00-\u1eff]/g, (letter) =>
        foldCase(letter)
            .normalize(KEEPS_ITS_MARK.test(letter) ? 'NFC' : 'NFD')
            .charAt(0),
    );
}

/** An accent that was typed must be the cue's own: Vietnamese words differ by nothing else. */
function spelledAs(typed: string, cue: string): boolean {
    const lower = foldCase(typed);
    return lower === foldCase(cue) || lower === folded(cue);
}

function parseCue(entry: string, kind: CueKind): Cue {
    const [source = '', name] = entry.split('=');
    const word = source.replace(/[*^$]/g, '');
    return {
        kind,
        word,
        key: folded(word),
        name,
        opens: /^\^?\*/.test(source),
        runsOn: /\*\$?$/.test(source),
        leads: source.startsWith('^'),
        trails: source.endsWith('$'),
    };
}

/** A match covers the whole word that it runs on into, so that no half word is ever cut out. */
function matchesOf(cue: Cue, text: string, haystack: string, insideWords: boolean): Found[] {
    const loose = insideWords && !LATIN.test(cue.key.charAt(0));
    const inWord = (at: number): boolean =>
        !loose && (insideWords ? LATIN : LETTER).test(haystack.charAt(at));
    const found: Found[] = [];
    for (let at = haystack.indexOf(cue.key); at >= 0; at = haystack.indexOf(cue.key, at + 1)) {
        let start = at;
        let end = at + cue.key.length;
        if (!spelledAs(text.slice(start, end), cue.word)) continue;
        while (cue.opens && inWord(start - 1)) start--;
        while (cue.runsOn && inWord(end)) end++;
        const cutsWord = [start, end].some((edge) => inWord(edge - 1) && inWord(edge));
        const misplaced =
            (cue.leads && LETTER.test(text.slice(0, start))) ||
            (cue.trails && LETTER.test(text.slice(end)));
        const typed = text.slice(start, end);
        if (!cutsWord && !misplaced)
            found.push({ kind: cue.kind, start, end, text: typed, name: cue.name ?? typed });
    }
    return found;
}

export function cueFinder({ cues, cuesMatchInsideWords }: PlainLexicon): CueFinder {
    const lists = new Map(
        CUE_KINDS.map((kind) => [
            kind,
            cues[kind]
                .split(/, ?/)
                .map((entry) => parseCue(entry, kind))
                .filter(({ key }) => key),
        ]),
    );
    return (kinds, text) => {
        const haystack = folded(text);
        const found = [kinds]
            .flat()
            .flatMap((kind) => lists.get(kind) ?? [])
            .flatMap((cue) => matchesOf(cue, text, haystack, cuesMatchInsideWords));
        return longestMatches(found).sort((a, b) => a.start - b.start);
    };
}
