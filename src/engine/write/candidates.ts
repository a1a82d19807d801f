import { sum } from '@/domain/pacing';
import { speechSeconds } from '@/domain/speech';

import type { Moment } from '../pack';
import { wordingsInStyle, type ParsedWording, type Part } from '../wording/parse';
import type { Pen } from '../wording/pen';
import { ranked, SPARE } from '../wording/rank';
import { render, type Rendered } from '../wording/render';
import { canFill, holds, usable, type Scope } from '../wording/scope';
import { newsIn } from '../wording/slotWorth';

/** A way to say one moment. */
export interface Line extends Rendered {
    moment: Moment;
    wording: ParsedWording;
    scope: Scope;
    seconds: number;
    /** It says something of the user's that nothing before it has. */
    bringsNews: boolean;
    /** It would only say a fact or the premise over again. */
    repeats: boolean;
}

export function secondsOf(lines: readonly Line[]): number {
    return sum(lines.map((line) => line.seconds));
}

/** Lines as a pen remembers them. */
export function asSaid(lines: readonly Line[]): string {
    return lines.map(({ text }) => `${text.toLowerCase()}\n`).join('');
}

/** Most wordings have no slot, so they always take the same time in a language. */
const fixedSeconds = new WeakMap<readonly Part[], { language: string; seconds: number }>();

function secondsToSay(
    { text, blanks }: Rendered,
    parts: readonly Part[],
    { language, existingBlanks }: Pen,
): number {
    const known = fixedSeconds.get(parts);
    if (known?.language === language) return known.seconds;
    const answered = existingBlanks.reduce(
        (line, { token, answer }) => line.split(token).join(answer ?? token),
        text,
    );
    const seconds = speechSeconds(answered, language, blanks);
    if (parts.every((part) => part.type === 'text')) fixedSeconds.set(parts, { language, seconds });
    return seconds;
}

function toLine(
    line: Pick<Line, 'moment' | 'wording' | 'scope' | 'bringsNews' | 'repeats'>,
    parts: readonly Part[],
    voice: Pen,
): Line {
    const { moment, wording, scope, bringsNews, repeats } = line;
    const rendered = render(wording, scope, voice, parts);
    const { text, props, blanks, slots, wordings } = rendered;
    const seconds = secondsToSay(rendered, parts, voice);
    return {
        text,
        props,
        blanks,
        slots,
        wordings,
        moment,
        wording,
        scope,
        bringsNews,
        repeats,
        seconds,
    };
}

function wasSaid(line: Line, said: string, { hookLine }: Pen): boolean {
    return line.text === hookLine || said.includes(`\n${line.text.toLowerCase()}\n`);
}

/** Where a moment has only one line in its style, a regenerate also borrows the nearest style's. */
function linesOf({ lines }: Moment, scope: Scope, { borrowedStyle }: Pen): ParsedWording[] {
    const own = usable(lines, scope);
    const isOrdinary = ({ conditions }: ParsedWording): boolean =>
        !conditions.some(({ names }) => names.includes(SPARE));
    if (!borrowedStyle || own.filter(isOrdinary).length > 1) return own;
    // A running joke is planted in the first scene and called back in the last.
    if (holds('funny opens/ends', scope)) return own;
    return [
        ...new Set([
            ...own,
            ...usable(lines, { ...scope, inStyle: wordingsInStyle(borrowedStyle) }),
        ]),
    ];
}

/** A moment's lines, best first. Each is written out only when it is asked for. */
export function* candidates(moment: Moment, scope: Scope, voice: Pen): Generator<Line> {
    // The caller may settle on other lines between two of these, which changes `voice.said`.
    const { said } = voice;
    for (const wording of ranked(linesOf(moment, scope, voice), scope, voice)) {
        const line = toLine(
            { moment, wording, scope, ...newsIn(wording, scope, said) },
            wording.parts,
            voice,
        );
        if (!wasSaid(line, said, voice)) yield line;
    }
}

/** The line with its optional tail, if it has one. */
export function withTail(line: Line, voice: Pen): Line | undefined {
    const { partsWithTail } = line.wording;
    if (!partsWithTail || !canFill(partsWithTail, line.scope)) return undefined;
    const longer = toLine(line, partsWithTail, voice);
    return wasSaid(longer, voice.said, voice) ? undefined : longer;
}

export function firstWhere(lines: Iterable<Line>, test: (line: Line) => boolean): Line | undefined {
    for (const line of lines) if (test(line)) return line;
    return undefined;
}

export function shortest(lines: readonly Line[]): Line | undefined {
    return lines.reduce<Line | undefined>(
        (a, b) => (a && a.seconds <= b.seconds ? a : b),
        undefined,
    );
}
