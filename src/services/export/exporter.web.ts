import { renderDocument, safeFileName } from '@/document';
import type { Language } from '@/domain/languages';
import type { Translate } from '@/locales/keys';

import { FILE_TYPES, type ExportFormat, type ExportSource } from './formats';

export const CAN_SHARE_PDF: boolean = false;

/** Some browsers read a download's address only after the user has confirmed it. */
const DOWNLOAD_LIFETIME_MS = 60_000;

// Not every browser waits for its print dialog, so a frame stays until the next print replaces it.
let printed: { projectId: string; frame: HTMLIFrameElement } | null = null;

export async function printScript(
    source: ExportSource,
    t: Translate,
    uiLanguage: Language,
): Promise<void> {
    const frame = document.createElement('iframe');
    frame.srcdoc = renderDocument('html', source, t, uiLanguage);
    frame.tabIndex = -1;
    frame.setAttribute('aria-hidden', 'true');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((loaded) => {
        frame.onload = loaded;
        document.body.append(frame);
    });
    printed?.frame.remove();
    printed = { projectId: source.id, frame };
    if (!frame.contentWindow) throw new Error('The document to print did not load.');
    frame.contentWindow.print();
}

export async function shareScript(
    format: ExportFormat,
    source: ExportSource,
    t: Translate,
    uiLanguage: Language,
): Promise<void> {
    // A page cannot write a PDF, but the print dialog offers to save one.
    if (format === 'pdf') return printScript(source, t, uiLanguage);
    const content = renderDocument(format, source, t, uiLanguage);
    const type = `${FILE_TYPES[format].mimeType};charset=utf-8`;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type }));
    link.download = safeFileName(source.title, format);
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
}

export async function removeExports(projectId: string): Promise<void> {
    if (printed?.projectId !== projectId) return;
    printed.frame.remove();
    printed = null;
}
