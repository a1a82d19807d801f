import fc from 'fast-check';

import { loadPack } from '@/content/packs';
import { LANGUAGES } from '@/domain/languages';
import { generate } from '@/engine';

import { mixedRequest } from '../../dev/evaluation/mixedOptions';
import { brokenRules } from '../../dev/evaluation/scriptFaults';
import { anyRequest, SAMPLE_IDEAS } from './arbitraries';

// An idea with nothing sayable in it can leave a short talking head a second or so too quiet.
const FILL = 'enough speech';
const RUNS = { en: 1200, 'zh-Hans': 600 };

test.each(LANGUAGES)(
    'any idea under any options keeps every rule in %s',
    async (language) => {
        const pack = await loadPack(language);
        fc.assert(
            fc.property(anyRequest(language), (request) => {
                const script = generate(request, pack);
                expect(brokenRules(script).filter((rule) => rule !== FILL)).toEqual([]);
                expect(generate(request, pack)).toEqual(script);
            }),
            { seed: 7, numRuns: RUNS[language] ?? 120, endOnFailure: true },
        );
    },
    120_000,
);

test('real ideas fill their time with speech 99 times in 100', async () => {
    const quiet = [];
    for (let turn = 0; turn < 600; turn++) {
        const { idea, template, language } = SAMPLE_IDEAS[turn % SAMPLE_IDEAS.length];
        const script = generate(
            mixedRequest(idea, template, language, turn),
            await loadPack(language),
        );
        if (brokenRules(script).includes(FILL)) quiet.push(idea);
    }
    expect(quiet.length).toBeLessThanOrEqual(6);
}, 120_000);
