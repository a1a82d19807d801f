import { bestFirst } from '../random';
import type { Pen } from '../wording/pen';
import { luck } from '../wording/rank';
import { markUsed, render } from '../wording/render';
import { unusedWordings, type Scope } from '../wording/scope';

function unusedNote(phrase: string, scope: Scope, pen: Pen): string[] {
    const unused = unusedWordings(phrase, scope, pen.used) ?? [];
    const [wording] = bestFirst(unused, (option) => luck(option, pen, pen.counter));
    return wording ? [markUsed(render(wording, scope, pen), pen).text] : [];
}

/**
 * A moment has few pictures and lines, and a joke has one. So a later version says how else to film
 * the same action, and from the second on, how else to say the same line.
 */
export function retakeNotes(
    { action, line }: { action: string; line?: string },
    shotScope: () => Scope,
    pen: Pen,
): string[] {
    const { isLater } = pen;
    if (!isLater && !pen.replaces.includes(action)) return [];
    const scope = shotScope();
    const isSaidAgain = isLater && line !== undefined && pen.replaces.includes(line);
    return [
        ...unusedNote('retake', scope, pen),
        ...(isSaidAgain ? unusedNote('reading', scope, pen) : []),
    ];
}
