import { pack } from '@/content/es';
import { makeDraft } from '@/engine/plan/draft';
import { plainStems } from '@/engine/read/plain/stems';

import { requestFor } from './arbitraries';

test('a trigger may be a word, its opening or any piece of it', () => {
    expect(plainStems('Sauerteigbrot')).toEqual(
        expect.arrayContaining(['sauerteigbrot', 'sauer*', '*teig*', '*brot*']),
    );
    expect(plainStems('Sauerteigbrot')).not.toContain('brot*');
});

test.each(['cabañas junto al lago', 'CABANAS junto al lago', 'una Cabaña junto al lago'])(
    '%j finds the row for a place to stay',
    (idea) => {
        const request = requestFor(idea, { language: 'es', templateId: 'store-review' });
        expect(makeDraft(request, pack, null).niche?.place).toBe('El alojamiento');
    },
);
