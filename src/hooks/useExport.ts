import {
    CAN_SHARE_PDF,
    printScript,
    shareScript,
    type ExportFormat,
    type ExportSource,
} from '@/services/export';
import { choose, type Choice } from '@/stores/prompts';

import { useTask, type Task } from './useTask';
import { useTranslation } from './useTranslation';

type Destination = ExportFormat | 'print';

/** Opens the Export sheet and carries out the choice. */
export function useExport(): Task<[ExportSource]> {
    const { t, language } = useTranslation();
    const send = useTask(
        (destination: Destination, source: ExportSource) =>
            destination === 'print'
                ? printScript(source, t, language)
                : shareScript(destination, source, t, language),
        'export-failed',
    );

    async function run(source: ExportSource): Promise<void> {
        const choices: Choice<Destination>[] = [
            {
                value: 'md',
                icon: 'logo-markdown',
                label: t('export.markdown'),
                hint: t('export.markdownHint'),
            },
            {
                value: 'txt',
                icon: 'document-text-outline',
                label: t('export.text'),
                hint: t('export.textHint'),
            },
            {
                value: 'print',
                icon: 'print-outline',
                label: t('export.print'),
                hint: t('export.printHint'),
            },
            {
                value: 'pdf',
                icon: 'share-outline',
                label: t('export.pdf'),
                hint: t('export.pdfHint'),
            },
        ];
        const destination = await choose({
            title: t('actions.export'),
            choices: choices.filter(({ value }) => value !== 'pdf' || CAN_SHARE_PDF),
        });
        if (destination) send.run(destination, source);
    }

    return { run, busy: send.busy };
}
