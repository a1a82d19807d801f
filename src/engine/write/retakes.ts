import { bestFirst } from '../random';
import type { Pen } from '../wording/pen';
import { luck } from '../wording/rank';
import { markUsed, render } from '../wording/render';
import { unusedWordings, type Scope } from '../wording/scope';

function unusedNote(phrase: string, scope: Scope, pen: Pen): string[] {
    const unused = unusedWordings(phrase, scope, pen.used) ?? [];
    const notes = bestFirst(unused, (option) => luck(option, pen, pen.counter)).map((wording) =>
        render(wording, scope, pen),
    );
    const note = notes.find(({ text }) => !pen.replaces.includes(text)) ?? notes[0];
    return note ? [markUsed(note, pen).text] : [];
}

/** A moment has few pictures, and a joke has one line. These say how else to film it and say it. */
export function retakeNotes(line: string | undefined, shotScope: Scope, pen: Pen): string[] {
    const isSaidAgain = line !== undefined && pen.replaces.includes(line);
    return [
        ...unusedNote('retake', shotScope, pen),
        ...(isSaidAgain ? unusedNote('reading', shotScope, pen) : []),
    ];
}
