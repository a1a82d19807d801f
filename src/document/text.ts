import type { Block, ScriptDocument } from './model';
import { hanging, joinFilled, plain } from './phrase';

const lines = (parts: readonly string[]): string => joinFilled(parts, '\n');
const paragraphs = (parts: readonly string[]): string => joinFilled(parts, '\n\n');
const row = (...parts: string[]): string => joinFilled(parts, ' · ');

export function blockText(block: Block): string {
    switch (block.type) {
        case 'hook':
            return lines([block.line, ...block.details].map(plain));
        case 'scenes':
            return lines(
                block.scenes.map(({ number, heading, timecodes, duration, summary }) =>
                    hanging(
                        `${number}.`,
                        lines([row(plain(heading), timecodes, duration), plain(summary)]),
                    ),
                ),
            );
        case 'shots':
            return lines(
                block.shots.map(({ number, scene, framing, details }) => {
                    const setUp = row(
                        scene ? `${block.labels.scene} ${scene.number}` : '',
                        framing,
                    );
                    return hanging(`${number}.`, lines([setUp, ...details.map(plain)]));
                }),
            );
        case 'list':
            return lines(block.items.map((item) => hanging('•', plain(item))));
        case 'checklist':
            return lines(
                block.items.map(({ text, done }) => hanging(done ? '☑' : '☐', plain(text))),
            );
        case 'paragraph':
            return plain(block.text);
        case 'tags':
            return block.tags.join(' ');
        case 'note':
            return block.text;
    }
}

export function toText(document: ScriptDocument): string {
    return paragraphs([
        plain(document.title),
        lines([document.idea, ...document.facts].map(plain)),
        lines([document.notice, ...document.questions.map(plain)]),
        ...document.sections.map(({ heading, block }) =>
            lines([heading, block.type === 'hook' ? block.timing.timecodes : '', blockText(block)]),
        ),
    ]);
}
