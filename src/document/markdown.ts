import { SHOT_COLUMNS, type Block, type BlockOf, type ScriptDocument, type Timing } from './model';
import { hanging, joinFilled, plain, type Phrase } from './phrase';

const HARD_BREAK = '\\\n';

/** Escapes only what could be read as markup, so that the file also reads well as it is. */
function escapeLine(line: string): string {
    return (
        line
            .replace(/[\\`*_<>|~]|&(?=#?\w+;)/g, '\\$&')
            // A blank's brackets are text, unless they would make a link or a tick box.
            .replace(/\](?=[(:\]])|^\[(?=[ x]\])/gi, '\\$&')
            // Many viewers read what lies between two dollar signs as a formula.
            .replace(/\$(?=[^$]*\$)/g, '\\$&')
            // Inside an address that a viewer links by itself, the escapes would show.
            .replace(/:(?=\/\/)|(?<=www)\./gi, '\\$&')
            .replace(/^[#+=:-]|(?<=^\d{1,9})[.)](?!\S)|#$/g, '\\$&')
            .replace(/^\s/, (space) => `&#${space.charCodeAt(0)};`)
    );
}

function inline(phrase: Phrase, lineBreak = HARD_BREAK): string {
    return plain(phrase).split('\n').map(escapeLine).join(lineBreak);
}

function bullets(items: readonly Phrase[]): string {
    return items.map((item) => hanging('-', inline(item))).join('\n');
}

function time({ timecodes, duration }: Timing): string {
    return `**${timecodes}** · ${escapeLine(duration)}`;
}

function shotTable({ labels, shots }: BlockOf<'shots'>): string {
    const rows = [
        SHOT_COLUMNS.map((column) => escapeLine(labels[column])),
        SHOT_COLUMNS.map(() => '---'),
        ...shots.map((shot) => [
            shot.number,
            shot.scene?.number,
            escapeLine(shot.framing),
            inline(shot.action, '<br>'),
            inline(shot.line, '<br>'),
        ]),
    ];
    return rows.map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

function blockMarkdown(block: Block): string {
    switch (block.type) {
        case 'hook':
            return joinFilled(
                [time(block.timing), inline(block.line), bullets(block.details)],
                '\n\n',
            );
        case 'scenes':
            return block.scenes
                .map((scene) => {
                    const title = joinFilled([time(scene), inline(scene.heading)], ' · ');
                    const text = joinFilled([title, inline(scene.summary)], HARD_BREAK);
                    return hanging(`${scene.number}.`, text);
                })
                .join('\n');
        case 'shots':
            return shotTable(block);
        case 'list':
            return bullets(block.items);
        case 'checklist':
            return block.items
                .map(({ text, done }) => hanging('-', `[${done ? 'x' : ' '}] ${inline(text)}`))
                .join('\n');
        case 'paragraph':
            return inline(block.text);
        case 'tags':
            return escapeLine(block.tags.join(' '));
        case 'note':
            return escapeLine(block.text);
    }
}

export function toMarkdown(document: ScriptDocument): string {
    return joinFilled(
        [
            `# ${inline(document.title)}`,
            bullets([document.idea, ...document.facts]),
            `> ${escapeLine(document.notice)}`,
            bullets(document.questions),
            ...document.sections.flatMap(({ heading, block }) => [
                `## ${escapeLine(heading)}`,
                blockMarkdown(block),
            ]),
        ],
        '\n\n',
    );
}
