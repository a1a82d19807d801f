import fc from 'fast-check';

import { loadPack } from '@/content/packs';
import { LANGUAGES } from '@/domain/languages';
import { generate } from '@/engine';

import { brokenRules } from '../../dev/evaluation/scriptFaults';
import { anyRequest } from './arbitraries';

const RUNS = { en: 1200, 'zh-Hans': 600 };

test.each(LANGUAGES)(
    'any idea under any options keeps every rule in %s',
    async (language) => {
        const pack = await loadPack(language);
        fc.assert(
            fc.property(anyRequest(language), (request) => {
                const script = generate(request, pack);
                expect(brokenRules(script)).toEqual([]);
                expect(generate(request, pack)).toEqual(script);
            }),
            { seed: 7, numRuns: RUNS[language] ?? 120, endOnFailure: true },
        );
    },
    120_000,
);
