import { splitAtBlanks } from '@/domain/blanks';
import { directionOf, type Language } from '@/domain/languages';

import {
    SHOT_COLUMNS,
    type Block,
    type BlockOf,
    type DocumentSection,
    type SceneEntry,
    type ScriptDocument,
    type Timing,
} from './model';
import { plain, type Phrase } from './phrase';
import { PRINT_STYLE } from './printStyle';

/** What it takes to set the script's own text. */
type Writing = Pick<ScriptDocument, 'language' | 'blanks'>;

function escape(text: string): string {
    return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function each<T>(items: readonly T[], render: (item: T, position: number) => string): string {
    return items.map(render).join('\n');
}

function inLanguage(language: Language): string {
    return `lang="${language}" dir="${directionOf(language)}"`;
}

function written(tag: string, text: string, { language, blanks }: Writing): string {
    const parts = splitAtBlanks(text, blanks).map((part) =>
        part.blank ? `<mark>${escape(part.text)}</mark>` : escape(part.text),
    );
    return `<${tag} class="written" ${inLanguage(language)}>${parts.join('')}</${tag}>`;
}

/** Script text that stands alone, and so starts from its own language's side. */
function paragraph(phrase: Phrase, writing: Writing): string {
    return written('p', plain(phrase), writing);
}

/** Script text among interface text, isolated so that neither reorders the other. */
function mixed(phrase: Phrase, writing: Writing): string {
    const runs = phrase.map(({ text, source }) =>
        source === 'script' ? written('bdi', text, writing) : escape(text),
    );
    return `<p>${runs.join('')}</p>`;
}

function timecodes(timing: Timing): string {
    return `<bdi class="time" dir="ltr">${timing.timecodes}</bdi>`;
}

function timed(timing: Timing, content: string): string {
    const duration = `<p class="soft">${escape(timing.duration)}</p>`;
    return `<div class="when"><strong>${timecodes(timing)}</strong>${duration}</div>
<div class="what">${content}</div>`;
}

function hookHtml({ timing, line, details }: BlockOf<'hook'>, writing: Writing): string {
    const spoken = `<div class="spoken">${paragraph(line, writing)}</div>`;
    const rest = each(details, (detail) => mixed(detail, writing));
    return `<div class="hook">${timed(timing, spoken + rest)}</div>`;
}

function scenesHtml({ hook, scenes }: BlockOf<'scenes'>, writing: Writing): string {
    const segments = each(
        [{ ...hook, number: '' }, ...scenes],
        ({ seconds, number }) => `<span style="flex-grow: ${seconds}">${number}</span>`,
    );
    const items = each(scenes, (scene) => {
        const heading = `<div class="heading" ${inLanguage(writing.language)}>
<span class="time">${scene.number}.</span>${paragraph(scene.heading, writing)}</div>`;
        return `<li>${timed(scene, heading + paragraph(scene.summary, writing))}</li>`;
    });
    return `<div class="timeline" aria-hidden="true">${segments}</div>
<ol class="scenes">${items}</ol>`;
}

function sceneCell(scene: SceneEntry, opensScene: boolean, writing: Writing): string {
    if (!opensScene) return `<span class="soft">${scene.number}</span>`;
    const heading = paragraph(scene.heading, writing);
    return `<p class="time"><strong>${scene.number}</strong> · ${timecodes(scene)}</p>${heading}`;
}

function shotsHtml({ labels, shots }: BlockOf<'shots'>, writing: Writing): string {
    const header = each(SHOT_COLUMNS, (column) => `<th scope="col">${escape(labels[column])}</th>`);
    const rows = each(shots, (shot, position) => {
        const opensScene = shot.scene !== shots[position - 1]?.scene;
        const cells = {
            shot: shot.number,
            scene: shot.scene ? sceneCell(shot.scene, opensScene, writing) : '',
            framing: escape(shot.framing),
            action: paragraph(shot.action, writing),
            line: paragraph(shot.line, writing),
        };
        const row = each(SHOT_COLUMNS, (column) => `<td class="${column}">${cells[column]}</td>`);
        return `<tr${opensScene ? ' class="opens-scene"' : ''}>${row}</tr>`;
    });
    return `<table><thead><tr>${header}</tr></thead>\n<tbody>${rows}</tbody></table>`;
}

function blockHtml(block: Block, writing: Writing): string {
    switch (block.type) {
        case 'hook':
            return hookHtml(block, writing);
        case 'scenes':
            return scenesHtml(block, writing);
        case 'shots':
            return shotsHtml(block, writing);
        case 'list': {
            const items = each(block.items, (item) => `<li>•${mixed(item, writing)}</li>`);
            return `<ul class="items">${items}</ul>`;
        }
        case 'checklist': {
            const items = each(block.items, ({ text, done }) => {
                const box = `<span class="checkbox" role="checkbox" aria-checked="${done}"></span>`;
                return `<li>${box}${paragraph(text, writing)}</li>`;
            });
            return `<ul class="items">${items}</ul>`;
        }
        case 'paragraph':
            return paragraph(block.text, writing);
        case 'tags': {
            // Each tag finds its own direction, which keeps the # at its start.
            const tags = each(block.tags, (tag) => `<bdi>${escape(tag)}</bdi>`);
            return `<p class="tags" ${inLanguage(writing.language)}>${tags}</p>`;
        }
        case 'note':
            return `<p class="soft">${escape(block.text)}</p>`;
    }
}

function sectionHtml({ kind, heading, block }: DocumentSection, writing: Writing): string {
    const section = `<section id="${kind}"><h2>${escape(heading)}</h2>
${blockHtml(block, writing)}</section>`;
    // The two short lists stand side by side.
    if (kind === 'props') return `<div class="pair">${section}`;
    return kind === 'locations' ? `${section}</div>` : section;
}

export function toHtml(document: ScriptDocument, uiLanguage: Language): string {
    return `<!DOCTYPE html>
<html ${inLanguage(uiLanguage)}>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(plain(document.title))}</title>
<style>${PRINT_STYLE}</style>
</head>
<body>
<header>
${written('h1', plain(document.title), document)}
${mixed(document.idea, document)}
<div class="facts">${each(document.facts, (fact) => mixed(fact, document))}</div>
<div class="notice"><p class="soft">${escape(document.notice)}</p>
<ul>${each(document.questions, (question) => `<li>${paragraph(question, document)}</li>`)}</ul></div>
</header>
${each(document.sections, (section) => sectionHtml(section, document))}
</body>
</html>`;
}
