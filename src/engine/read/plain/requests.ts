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
const AFTER_MARK = new RegExp(`(?<=${MARK})(?!\\d)`);
// In Thai, a space is a mark.
const MARK_NEXT = new RegExp(`^\\s*(?:$|${MARK})|^ [\\u0e00-\\u0e7f]`);
const LAST_CLAUSE = new RegExp(`^(.*${MARK})(.+)$`);
const SENTENCE_STOP = /[.!?](?:\s|$)|[。।]|$/;
const REQUEST_WORDS: CueKind[] = ['aside', 'please', 'filler', 'wish', 'medium', 'about'];
/** A later clause that is only a request may have this many characters that are in no cue. */
const MOST_UNKNOWN = { spaced: 12, unspaced: 4 };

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
    for (const [at, medium] of cues.entries()) {
        if (medium.kind !== 'medium') continue;
        const left = runFrom(text, medium, cues.slice(0, at).reverse());
        const right = runFrom(text, medium, cues.slice(at + 1));
        const opensClause = ({ kind, start }: Found): boolean =>
            kind === 'aside' ||
            !hasLetterOrDigit(text.slice(0, start).split(AFTER_MARK).at(-1) ?? '');
        const closesRequest = ({ kind, end }: Found): boolean =>
            MARK_NEXT.test(text.slice(end)) ||
            (kind !== 'wish' && find('about', text).some((about) => about.end === end)) ||
            find('ending', text.slice(end).trim())[0]?.start === 0;
        const first = left.findLast(
            lexicon.verbsComeLast ? ({ kind }) => kind !== 'filler' : opensClause,
        );
        const last = right.findLast(closesRequest);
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

/** "…, can you turn that into a video?" may be put more freely, since the idea came before it. */
function withoutAfterword(text: string, lexicon: PlainLexicon, find: CueFinder): string | null {
    const [idea = '', ...clauses] = text.split(AFTER_MARK);
    const kept = clauses.filter((clause) => {
        const cues = find(REQUEST_WORDS, clause);
        const unknown = cues.reduce((rest, cue) => rest.replace(cue.text, ''), clause);
        const most = MOST_UNKNOWN[lexicon.cuesMatchInsideWords ? 'unspaced' : 'spaced'];
        const asks = ['wish', 'medium'].every((needed) => cues.some(({ kind }) => kind === needed));
        return !asks || /\d/.test(unknown) || unknown.replace(/\s/g, '').length > most;
    });
    return kept.length < clauses.length ? idea + kept.join('') : null;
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

/** Sets aside "so, make me a video about…" and, only then, "…and end with the cat". */
export function splitDirections(text: string, lexicon: PlainLexicon, find: CueFinder): Directed {
    const asked = withoutLeadIn(text, lexicon, find) ?? withoutAfterword(text, lexicon, find);
    const { told, ending } = splitEnding(asked ?? '', find);
    return { told: withoutAsides(told, find) || text, ending };
}
