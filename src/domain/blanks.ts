import type { Blank, ListItem, Script, Sections, Take } from './script';
import { withSequel, withWords } from './sentences';
import { toSingleLine } from './text';

const BRACKETED = /(\[[^[\]]+\])/;

interface TextPart {
    text: string;
    /** Set when this part is an open blank's token. */
    blank?: Blank;
}

/** Only the script's own open tokens are blanks. Any other brackets are text. */
export function splitAtBlanks(text: string, blanks: readonly Blank[]): TextPart[] {
    return text
        .split(BRACKETED)
        .filter((part) => part !== '')
        .map((part) => ({
            text: part,
            blank: blanks.find((blank) => blank.token === part && blank.answer === null),
        }));
}

/** The first blank for each token. */
export function distinctBlanks(blanks: readonly Blank[]): Blank[] {
    return blanks.filter(
        (blank, at) => blanks.findIndex(({ token }) => token === blank.token) === at,
    );
}

function mapText(sections: Sections, change: (text: string) => string): Sections {
    const take = <T extends Take>(shot: T): T => ({
        ...shot,
        action: change(shot.action),
        line: change(shot.line),
        props: shot.props.map(change),
    });
    const item = <T extends ListItem>(entry: T): T => ({ ...entry, text: change(entry.text) });
    return {
        hook: { ...take(sections.hook), overlay: change(sections.hook.overlay) },
        scenes: sections.scenes.map((scene) => ({
            ...scene,
            heading: change(scene.heading),
            summary: change(scene.summary),
        })),
        shots: sections.shots.map(take),
        props: sections.props.map(item),
        locations: sections.locations.map(item),
        checklist: sections.checklist.map(item),
        caption: change(sections.caption),
        hashtags: sections.hashtags,
    };
}

/** The blanks still standing in the text, each once, in reading order. */
export function openBlanks(script: Script): Blank[] {
    const found = new Set<Blank>();
    mapText(script, (text) => {
        for (const { blank } of splitAtBlanks(text, script.blanks)) if (blank) found.add(blank);
        return text;
    });
    return [...found];
}

/** A link or an email address keeps its case. */
const ADDRESS = /^\S*[./@]\w/;

function fillText(text: string, { blanks, request }: Script, answers: Map<string, string>): string {
    return splitAtBlanks(text, blanks).reduce((filled, part) => {
        const answer = part.blank && answers.get(part.text);
        if (answer === undefined) return withSequel(filled, part.text);
        return ADDRESS.test(answer) ? filled + answer : withWords(filled, answer, request.language);
    }, '');
}

/** Writes each answer, keyed by token, wherever its blank occurs. An empty one leaves it open. */
export function fillBlanks(script: Script, typed: Readonly<Record<string, string>>): Script {
    const answers = new Map(
        Object.entries(typed)
            .map(([token, answer]) => [token, toSingleLine(answer)] as const)
            .filter(([, answer]) => answer !== ''),
    );
    if (answers.size === 0) return script;
    return {
        ...script,
        ...mapText(script, (text) => fillText(text, script, answers)),
        blanks: script.blanks.map((blank) => ({
            ...blank,
            answer: blank.answer ?? answers.get(blank.token) ?? null,
        })),
    };
}
