import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE, renderDocument, safeFileName } from '@/document';
import type { Language } from '@/domain/languages';
import type { Translate } from '@/locales/keys';

import { FILE_TYPES, type ExportFormat, type ExportSource } from './formats';

/** False where a PDF can only be saved from the print dialog. */
export const CAN_SHARE_PDF: boolean = true;

const POINTS_PER_MM = 72 / 25.4;
const MARGIN = PAGE.margin * POINTS_PER_MM;
const PDF_OPTIONS = {
    // Android takes whole points.
    width: Math.round(PAGE.width * POINTS_PER_MM),
    height: Math.round(PAGE.height * POINTS_PER_MM),
    // For iOS. Android reads the margins from the document's @page rule.
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    // Android would otherwise scale the text by the phone's font size setting.
    textZoom: 100,
};

/** How iOS reports a print dialog that was closed without printing. */
const PRINT_CANCELLED = 'ERR_PRINT_INCOMPLETE';

function folderOf(projectId: string): Directory {
    return new Directory(Paths.cache, 'exports', projectId);
}

// The file stays after the sheet closes, because the receiving app may read it later.
async function writeExport(
    format: ExportFormat,
    source: ExportSource,
    t: Translate,
    uiLanguage: Language,
): Promise<File> {
    const folder = folderOf(source.id);
    folder.create({ intermediates: true, idempotent: true });
    const file = new File(folder, safeFileName(source.title, format));
    if (format === 'pdf') {
        const html = renderDocument('html', source, t, uiLanguage);
        const printed = await printToFileAsync({ html, ...PDF_OPTIONS });
        await new File(printed.uri).move(file, { overwrite: true });
    } else {
        file.write(renderDocument(format, source, t, uiLanguage));
    }
    return file;
}

/** Resolves when the share sheet closes, whether or not the user shared. */
export async function shareScript(
    format: ExportFormat,
    source: ExportSource,
    t: Translate,
    uiLanguage: Language,
): Promise<void> {
    const file = await writeExport(format, source, t, uiLanguage);
    await shareAsync(file.uri, { ...FILE_TYPES[format], dialogTitle: source.title });
}

export async function printScript(
    source: ExportSource,
    t: Translate,
    uiLanguage: Language,
): Promise<void> {
    // Given HTML, Android would lay it out again for the printer's paper, which may not be A4.
    const file = await writeExport('pdf', source, t, uiLanguage);
    try {
        await printAsync({ uri: file.uri });
    } catch (error) {
        if ((error as { code?: string }).code !== PRINT_CANCELLED) throw error;
    }
}

export async function removeExports(projectId: string): Promise<void> {
    const folder = folderOf(projectId);
    if (folder.exists) folder.delete();
}
