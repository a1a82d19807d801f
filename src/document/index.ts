import type { Language } from '@/domain/languages';
import type { Script, SectionKind } from '@/domain/script';
import type { Translate } from '@/locales/keys';

import { toHtml } from './html';
import { toMarkdown } from './markdown';
import { buildDocument, sectionBlock, type TitledScript } from './model';
import { blockText, toText } from './text';

export { safeFileName } from './fileName';
export { locationText, locationUseText } from './locations';
export type { TitledScript } from './model';
export { PAGE } from './printStyle';

export const DOCUMENT_FORMATS = ['md', 'txt', 'html'] as const;
export type DocumentFormat = (typeof DOCUMENT_FORMATS)[number];

const RENDERERS = { md: toMarkdown, txt: toText, html: toHtml };

/** One section, ready to paste: no heading around it. */
export function sectionText(kind: SectionKind, script: Script, t: Translate): string {
    return blockText(sectionBlock(kind, script, t));
}

export function scriptText(source: TitledScript, t: Translate): string {
    return toText(buildDocument(source, t));
}

/** The content of an exported file. `t` translates into `uiLanguage`. */
export function renderDocument(
    format: DocumentFormat,
    source: TitledScript,
    t: Translate,
    uiLanguage: Language,
): string {
    return `${RENDERERS[format](buildDocument(source, t), uiLanguage)}\n`;
}
