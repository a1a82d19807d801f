import type { BriefSlots, Fact, FactKind, OwnProp } from '../../../brief';
import { bestFirst } from '../../../random';
import type { Lex } from '../idea';
import { sayToCreator } from '../syntax/secondPerson';

const MOST_OBJECTS = 4;
const LONGEST_FEATURE = 32;
/** An amount with no more than its unit: "$9", "£30 an hour". */
const PLAIN_SUM = /^\p{Sc}[\d.,]+k?(?: (?:an?|per) \p{L}+)?$/u;

/** "Folds into a pocket" says more than "set of 4", and "for kids" is no surprise. */
function bestDetail(facts: Fact[]): string | undefined {
    const labels = facts
        .filter(({ kind, text }) => kind === 'detail' && !text.startsWith('for '))
        .map(({ text, label = text }) => label)
        .filter((label) => label.length <= LONGEST_FEATURE);
    return bestFirst(labels, (label) => label.length)[0];
}

function listed(names: string[]): string | undefined {
    return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names[0];
}

/** Short forms of what has been read, for hooks and directions. */
export function highlightSlots(
    slots: BriefSlots,
    facts: Fact[],
    props: OwnProp[],
    lex: Lex,
): BriefSlots {
    const firstOf = (kind: FactKind): Fact | undefined => facts.find((fact) => fact.kind === kind);
    const drawback = firstOf('drawback');
    const deed = slots['deed.ing'];
    return {
        feature: bestDetail(facts),
        flaw: drawback?.text,
        sum: PLAIN_SUM.exec(firstOf('price')?.text ?? '')?.[0],
        objects: listed(props.slice(0, MOST_OBJECTS).map(({ word }) => `the ${word}`)),
        'thing.noun': slots['thing.short']?.replace(/^(?:the|my|our|your) /, ''),
        'topic.you': slots.topic && sayToCreator(lex(slots.topic)),
        'deed.you': deed && sayToCreator(lex(deed)),
    };
}
