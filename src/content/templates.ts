import type { Template, TemplateId } from '@/domain/options';

import records from './templates.json';

export const TEMPLATES = Object.fromEntries(records.map((record) => [record.id, record])) as Record<
    TemplateId,
    Template
>;
