import type { TitledScript } from '@/document';

export interface ExportSource extends TitledScript {
    /** The project's id. */
    id: string;
}

export const FILE_TYPES = {
    md: { mimeType: 'text/markdown', UTI: 'net.daringfireball.markdown' },
    txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
    pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
} as const;

export type ExportFormat = keyof typeof FILE_TYPES;
