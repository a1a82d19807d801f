import type { Blank } from '@/domain/script';
import { withSequel, withWords } from '@/domain/sentences';

import { OPEN_ANSWER_SECONDS, type Wording } from '../pack';
import type { ParsedWording, Part } from './parse';
import type { Pen } from './pen';
import { ranked } from './rank';
import { chosenSide, lookUp, unusedWordings, usable, type Scope } from './scope';

export interface Rendered {
    text: string;
    props: string[];
    blanks: Blank[];
    /** Every slot filled and every wording drawn on, however deep. */
    slots: string[];
    wordings: ParsedWording[];
}

type BlankPart = Extract<Part, { type: 'blank' }>;

const HANDLING = /^kind\.(?:reveal|detail|use|rest|give)$/;

function labelOf({ parts }: BlankPart, into: Rendered, scope: Scope, pen: Pen): string {
    // After a bracket, a slot does not start a sentence and so gets no capital.
    const label = { ...into, text: '[' };
    addParts(parts, label, scope, pen);
    return label.text.replace(/[[\]]/g, '');
}

function addBlank(part: BlankPart, into: Rendered, scope: Scope, pen: Pen): void {
    const entry = part.question
        ? ([part.question, OPEN_ANSWER_SECONDS] as const)
        : pen.blankTables.find((table) => part.key in table)?.[part.key];
    if (!entry) throw new Error(`No question for the blank [${part.key}]`);
    const [question, seconds] = entry;
    const label = labelOf(part, into, scope, pen);
    const token = pen.idea.includes(`[${label}]`) ? `[${label}…]` : `[${label}]`;
    into.blanks.push({
        token,
        question: bestText(question, scope, pen) ?? label,
        seconds: pen.existingBlanks.find((blank) => blank.token === token)?.seconds ?? seconds,
        answer: null,
    });
    into.text += token;
}

function addSlot(name: string, into: Rendered, scope: Scope, pen: Pen): void {
    // A niche has one way to handle its object. After that, the object's kind has more.
    const fresh = HANDLING.test(name) ? unusedWordings(name, scope, pen.used) : undefined;
    const found = fresh ?? lookUp(name, scope) ?? '';
    into.slots.push(name);
    if (typeof found === 'string') {
        into.text += found;
        return;
    }
    const [wording] = ranked(found, scope, pen);
    if (!wording) return;
    into.wordings.push(wording);
    addParts(wording.parts, into, scope, pen);
}

function addParts(parts: readonly Part[], into: Rendered, scope: Scope, pen: Pen): void {
    for (const part of parts) {
        const before = into.text;
        if (part.type === 'text') {
            into.text = withSequel(before, part.text);
        } else if (part.type === 'choice') {
            addParts(chosenSide(part, scope), into, scope, pen);
        } else if (part.type === 'slot') {
            addSlot(part.name, into, scope, pen);
            into.text = withWords(before, into.text.slice(before.length), pen.language);
        } else if (part.type === 'prop') {
            addParts(part.parts, into, scope, pen);
            into.props.push(into.text.slice(before.length));
        } else {
            addBlank(part, into, scope, pen);
        }
    }
}

export function render(
    wording: ParsedWording,
    scope: Scope,
    pen: Pen,
    parts: readonly Part[] = wording.parts,
): Rendered {
    const rendered: Rendered = { text: '', props: [], blanks: [], slots: [], wordings: [wording] };
    addParts(parts, rendered, scope, pen);
    return rendered;
}

/** Notes that a rendering went into the script, so that its wordings are not chosen again. */
export function markUsed<T extends Rendered>(rendered: T, pen: Pen): T {
    for (const wording of rendered.wordings) pen.used.add(wording);
    return rendered;
}

export function renderBest(
    wordings: Wording | readonly Wording[],
    scope: Scope,
    pen: Pen,
): Rendered | undefined {
    const [best] = ranked(usable(wordings, scope), scope, pen);
    return best && markUsed(render(best, scope, pen), pen);
}

export function bestText(
    wordings: Wording | readonly Wording[],
    scope: Scope,
    pen: Pen,
): string | undefined {
    return renderBest(wordings, scope, pen)?.text;
}

/** Every usable wording, best first. None is marked as used, since the caller chooses among them. */
export function rankedTexts(wordings: readonly Wording[], scope: Scope, pen: Pen): string[] {
    return ranked(usable(wordings, scope), scope, pen).map(
        (wording) => render(wording, scope, pen).text,
    );
}
