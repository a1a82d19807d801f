import { hasLetterOrDigit } from '@/domain/text';

import { trimmed } from './clauses';
import type { CueFinder, CueKind, Found, PlainLexicon } from './cues';

/** An idea without what its writer says to the app. */
interface Directed {
    told: string;
    /** What the last shot should show. */
    ending: string | undefined;
}

const MARK = '[,،、，;؛:：.。।!！?？؟…]';
// In Thai, a space is a mark.
const AFTER_MARK = new RegExp(`(?<=${MARK}|[\\u0e00-\\u0e7f] )(?!\\d)`);
const MARK_NEXT = new RegExp(`^\\s*(?:$|${MARK})|^ [\\u0e00-\\u0e7f]`);
const LAST_CLAUSE = new RegExp(`^(.*${MARK})(.+)$`);
const SENTENCE_STOP = /[.!?](?:\s|$)|[。।]|$/;
const REQUEST_WORDS: CueKind[] = ['aside', 'please', 'filler', 'wish', 'medium', 'about'];
const PARTICULARS: CueKind[] = ['prop', 'place', 'topic', 'terms', 'twist'];
/** Both in characters. */
const LONGEST_REMARK = { spaced: 45, unspaced: 22 };
const LONGEST_PRONOUN = 3;

/** What a dropped cue leaves behind, such as the article in "del". */
function remains({ name, text }: Found): string {
    return name === text ? '' : name;
}

/** Drops "so" and "please" from the start, and the `closing` kinds from the end of any clause. */
function withoutAsides(text: string, find: CueFinder, closing: CueKind[] = ['please']): string {
    const words = trimmed(text);
    const aside = find(['aside', 'please'], words).find(
        ({ kind, start, end }) =>
            start === 0 || (closing.includes(kind) && MARK_NEXT.test(words.slice(end))),
    );
    if (!aside) return words;
    const rest = trimmed(words.slice(0, aside.start)) + words.slice(aside.end);
    return withoutAsides(rest, find, closing);
}

function isShortRemark(clause: string, { cuesMatchInsideWords }: PlainLexicon): boolean {
    const longest = LONGEST_REMARK[cuesMatchInsideWords ? 'unspaced' : 'spaced'];
    return clause.length <= longest && !/\d/.test(clause);
}

/** "Not too salesy" asks for what the style option already decides. */
function isToneNote(clause: string, lexicon: PlainLexicon, find: CueFinder): boolean {
    return isShortRemark(clause, lexicon) && find('tone', clause).length > 0;
}

/** The unbroken run of cues on one side of `from`, as far as "about". `outward` is nearest first. */
function runFrom(text: string, from: Found, outward: Found[]): Found[] {
    const run = [from];
    for (const cue of outward) {
        const { kind, start, end } = run.at(-1) ?? from;
        const gap = text.slice(Math.min(cue.end, end), Math.max(cue.start, start));
        if (kind === 'about' || (cue.kind === 'about' ? /[^\s,]/ : /[^\s-]/).test(gap)) break;
        run.push(cue);
    }
    return run;
}

/** "Make me a video about…", in known words only, so that none of the idea's own is lost. */
function withoutLeadIn(text: string, lexicon: PlainLexicon, find: CueFinder): string | null {
    const cues = find(REQUEST_WORDS, text);
    if (!cues.some(({ kind }) => kind === 'medium')) return null;
    const aboutEnds = find('about', text).map(({ end }) => end);
    const closers = cues.filter(
        ({ kind, end }) =>
            MARK_NEXT.test(text.slice(end)) ||
            (kind !== 'wish' && aboutEnds.includes(end)) ||
            find('ending', text.slice(end).trim())[0]?.start === 0 ||
            isToneNote(text.slice(end), lexicon, find),
    );
    const opensClause = ({ kind, start }: Found): boolean =>
        kind === 'aside' || !hasLetterOrDigit(text.slice(0, start).split(AFTER_MARK).at(-1) ?? '');
    for (const [at, medium] of cues.entries()) {
        if (medium.kind !== 'medium') continue;
        const left = runFrom(text, medium, cues.slice(0, at).reverse());
        const right = runFrom(text, medium, cues.slice(at + 1));
        const first = left.findLast(
            lexicon.verbsComeLast ? ({ kind }) => kind !== 'filler' : opensClause,
        );
        const last = right.findLast((cue) => closers.includes(cue));
        if (!first || !last) continue;
        const asked = cues.filter(({ start, end }) => start >= first.start && end <= last.end);
        if (!asked.some(({ kind }) => kind === 'wish')) continue;
        const before = text.slice(0, first.start).replace(/[¿¡]$/, '') + remains(first);
        // The first question mark was the request's.
        const after = remains(last) + text.slice(last.end).replace(/^\s*[!！]+|\s*[?？؟]/, ',');
        return [before, after].map(trimmed).filter(Boolean).join(', ');
    }
    return null;
}

/**
 * "…, can you turn that into a video? Nothing too heavy." may be put freely, since the idea came
 * before it. Of what follows, only particulars and an ending are kept.
 */
function withoutAfterword(text: string, lexicon: PlainLexicon, find: CueFinder): string | null {
    const clauses = withoutAsides(text, find, []).split(AFTER_MARK);
    const ownWords = (clause: string): string =>
        trimmed(
            find(REQUEST_WORDS, clause).reduce((rest, cue) => rest.replace(cue.text, ''), clause),
        );
    const isBare = (clause: string): boolean => {
        const own = ownWords(clause);
        return (
            isShortRemark(own, lexicon) &&
            find(PARTICULARS, own).length + find('ending', clause).length === 0
        );
    };
    // "I want to quit TikTok" has words of its own, and asks nobody.
    const asks = (clause: string): boolean =>
        find('wish', clause).length > 0 &&
        find('medium', clause).length > 0 &&
        (ownWords(clause).length <= LONGEST_PRONOUN ||
            (/[?？؟]$/.test(clause) && withoutLeadIn(clause, lexicon, find) === null));
    const orders = (clause: string): boolean =>
        find('order', clause).length > 0 && !withoutLeadIn(clause, lexicon, find);
    const from = clauses.findIndex((clause) => (asks(clause) || orders(clause)) && isBare(clause));
    return from > 0 ? clauses.filter((clause, at) => at < from || !isBare(clause)).join('') : null;
}

/** The picture follows "end with" or, where verbs come last, is the clause that it closes. */
function splitEnding(text: string, find: CueFinder): Directed {
    const cue = find('ending', text).find(({ start }) => start > 0);
    if (!cue) return { told: text, ending: undefined };
    const [head, tail] = [text.slice(0, cue.start), text.slice(cue.end)];
    const stop = tail.search(SENTENCE_STOP);
    const follows = withoutAsides(remains(cue) + tail.slice(0, stop), find);
    const [told, picture] = follows ? [head, follows] : (LAST_CLAUSE.exec(head)?.slice(1) ?? []);
    if (!told || !picture) return { told: text, ending: undefined };
    return {
        told: withoutAsides(told, find, ['aside', 'please']) + tail.slice(stop),
        ending: trimmed(picture),
    };
}

/** Sets aside "so, make me a video about…" and, only then, "end with the cat" and "keep it light". */
export function splitDirections(text: string, lexicon: PlainLexicon, find: CueFinder): Directed {
    const asked = withoutAfterword(text, lexicon, find) ?? withoutLeadIn(text, lexicon, find);
    if (!asked) return { told: text, ending: undefined };
    const { told, ending } = splitEnding(asked, find);
    const clauses = told
        .split(AFTER_MARK)
        .filter((clause, at) => at === 0 || !isToneNote(clause, lexicon, find));
    return { told: withoutAsides(clauses.join(''), find) || text, ending };
}
