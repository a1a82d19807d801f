import { hasLetter } from '@/domain/text';

import type { Fact } from '../../brief';
import { anyOf, entriesOf, type FieldRole, type Lexicon } from './lexicon';

/** A brief written as "Product: … Price: …", with what its labels settle. */
export interface Fields {
    /** The subject, then whatever is still to be read. */
    text: string;
    audience?: string;
    facts: Fact[];
}

export function createFieldReader(fields: Lexicon['labels']['fields']): (text: string) => Fields {
    const roles = new Map(entriesOf(fields));
    const label = new RegExp(
        `(?:^|[.,;|/!] ?| )(${anyOf(Object.values(fields).join(' '))}): ?`,
        'i',
    );

    return (text) => {
        const [lead = '', ...pieces] = text
            .split(label)
            .map((piece) => piece.replace(/[ .,;|]{1,4}$/, ''));
        const valuesOf = (...wanted: FieldRole[]): string[] =>
            pieces.filter((value, index) => {
                const role = roles.get(pieces[index - 1]?.toLowerCase().replace(/ /g, '-') ?? '');
                return index % 2 === 1 && value !== '' && role && wanted.includes(role);
            });
        const subject = [...valuesOf('subject'), lead].filter((value) => hasLetter(value));
        // One label in mid-sentence is only a noun: "my favourite product: clay".
        const isProse = pieces.length === 2 && lead !== '' && text.charAt(lead.length) !== '.';
        if (pieces.length === 0 || subject.length === 0 || isProse) return { text, facts: [] };
        const ownValue = (value: string): string => value.split('. ', 1).join();
        const unlabelled = valuesOf('audience', 'price', 'terms', 'drawback', 'note').flatMap(
            (value) => value.split('. ').slice(1),
        );
        const [audience] = valuesOf('audience').map(ownValue);
        return {
            text: [
                ...subject,
                ...valuesOf('detail'),
                ...valuesOf('maker').map((maker) => `from ${maker}`),
                ...(audience ? [`for ${audience}`] : []),
                ...unlabelled,
            ].join('. '),
            audience,
            facts: (['price', 'terms', 'drawback'] as const).flatMap((kind) =>
                valuesOf(kind).map((value) => ({ kind, text: ownValue(value) })),
            ),
        };
    };
}
