import { distinctBlanks, fillBlanks } from './blanks';
import { keepTicks, type Blank, type Script, type SectionKind, type Sections } from './script';

/** The sections written for each section's content, which go stale when it is replaced. */
export const DEPENDENTS: Record<SectionKind, readonly SectionKind[]> = {
    hook: [],
    scenes: ['shots'],
    shots: ['props', 'locations', 'checklist'],
    props: [],
    locations: [],
    checklist: [],
    caption: [],
    hashtags: [],
};

/**
 * Puts a newly written section into a script and leaves the other seven as they are. Answers
 * already given are written into it, and checklist items that came back keep their ticks.
 */
export function replaceSection<K extends SectionKind>(
    script: Script,
    kind: K,
    content: Sections[K],
    asked: readonly Blank[],
): Script {
    const answers = Object.fromEntries(
        script.blanks.map((blank) => [blank.token, blank.answer ?? '']),
    );
    const filled = fillBlanks({ ...script, [kind]: content, blanks: [...asked] }, answers);
    const next: Script = {
        ...script,
        [kind]: filled[kind],
        blanks: distinctBlanks([...script.blanks, ...asked]),
    };
    return kind === 'checklist'
        ? { ...next, checklist: keepTicks(next.checklist, script.checklist) }
        : next;
}
