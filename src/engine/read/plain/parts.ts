import type { Fact, FactKind } from '../../brief';
import { clausesOf, LIST_COLON, trimmed } from './clauses';
import type { CueFinder, PlainLexicon } from './cues';

/** An idea taken apart, every piece in the user's own words. */
export interface Parts {
    main: string;
    twist: string | undefined;
    facts: Fact[];
    items: string[];
}

const CURRENCY = /[$£€¥₹₩₽₺₫฿]/;

function withoutLabel(text: string, find: CueFinder): string {
    const bare = text.replace(/^(\[[^\]]{1,12}\]|【[^】]{1,12}】)/, (label) =>
        /\d/.test(label) ? label : '',
    );
    const [label] = find('label', trimmed(bare));
    return trimmed(label?.start === 0 ? trimmed(bare).slice(label.end) : bare) || text;
}

function factKind(clause: string, find: CueFinder): FactKind {
    if (/\d/.test(clause) && (CURRENCY.test(clause) || find('money', clause).length > 0))
        return 'price';
    if (find('drawback', clause).length > 0) return 'drawback';
    return find('terms', clause).length > 0 ? 'terms' : 'detail';
}

/** `enumerates` says whether clauses after this main one would be its items. */
export function takeApart(
    idea: string,
    lexicon: PlainLexicon,
    find: CueFinder,
    enumerates: (main: string) => boolean,
): Parts {
    const text = withoutLabel(idea, find);
    const turn = find('twist', text).find(
        ({ start, end }) => trimmed(text.slice(0, start)) && trimmed(text.slice(end)),
    );
    const told = turn ? text.slice(0, turn.start) : text;
    const twist = turn && trimmed(text.slice(turn.end));

    const [head = '', ...tail] = told.split(LIST_COLON);
    const listed = clausesOf(tail.join(':'), lexicon, find);
    const [main = told, ...rest] = [...clausesOf(head, lexicon, find), ...listed];
    const facts = rest.map((clause) => ({ kind: factKind(clause, find), text: clause }));
    const isBrief = facts.some(({ kind }) => kind !== 'detail');
    if (listed.length >= 2 && (enumerates(head) || !isBrief))
        return { main: trimmed(head) || main, twist, facts: [], items: listed };
    if (rest.length >= 2 && enumerates(main)) return { main, twist, facts: [], items: rest };
    // One comma and no fact after it is an ordinary sentence.
    if (rest.length === 1 && !isBrief) return { main: trimmed(told), twist, facts: [], items: [] };
    return { main, twist, facts, items: [] };
}

export function namesPrice(clause: string, find: CueFinder): boolean {
    return factKind(clause, find) === 'price';
}
