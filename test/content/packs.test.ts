import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

import { loadPack } from '@/content/packs';
import { LANGUAGES } from '@/domain/languages';
import { TEMPLATE_IDS } from '@/domain/options';
import { OBJECT_KINDS } from '@/engine/brief';

import { packProblems } from '../../dev/content/contentProblems';

describe.each(LANGUAGES)('the %s pack', (language) => {
    test('fits its schema, and every slot and wording can be reached', async () => {
        expect(packProblems(language, await loadPack(language))).toEqual([]);
    }, 60_000);

    test('has a storyline that takes any idea for each template', async () => {
        const open = (await loadPack(language)).storylines.filter(({ when }) => !when);
        expect(new Set(open.flatMap(({ templates }) => templates))).toEqual(new Set(TEMPLATE_IDS));
    });
});

describe.each(['en', 'zh-Hans'])('the deep %s pack', (language) => {
    test('lists every storyline file', async () => {
        const files = readdirSync(`src/content/${language}/storylines`, { recursive: true }).filter(
            (file) => file.endsWith('.json'),
        );
        const ids = (await loadPack(language)).storylines.map(({ id }) => id);
        expect(ids.sort()).toEqual(files.map((file) => basename(file, '.json')).sort());
    });

    test.each(TEMPLATE_IDS)(
        'has four storylines for %s, two of them for any idea',
        async (template) => {
            const own = (await loadPack(language)).storylines.filter(
                ({ templates }) => templates[0] === template,
            );
            expect(own.length).toBeGreaterThanOrEqual(4);
            expect(own.filter(({ when }) => !when).length).toBeGreaterThanOrEqual(2);
        },
    );

    test('has fifty full kits and every kind of object', async () => {
        const { kits, kinds } = await loadPack(language);
        const full = kits.filter(
            (kit) => kit.props.length >= 8 && kit.actions.length >= 8 && kit.mishaps.length === 3,
        );
        expect(full.length).toBeGreaterThanOrEqual(50);
        expect(Object.keys(kinds).sort()).toEqual([...OBJECT_KINDS].sort());
    });
});

test.each([
    ['{nothing} here.', 'unknown slot'],
    ['(funny calm) Both.', 'can never hold'],
    ['(!cast) No cast.', 'can never hold'],
    ['Number {n}.', 'repeated beat'],
    ['It gets [score].', 'no blank may be in fiction'],
])('the checks catch %j', async (line, problem) => {
    const pack = await loadPack('en');
    const storyline = JSON.parse(
        JSON.stringify(pack.storylines.find(({ id }) => id === 'case-against')),
    );
    storyline.beats[0].moments[0].lines.push(line);
    const storylines = [...pack.storylines, storyline];
    expect(packProblems('en', { ...pack, storylines })).toEqual([expect.stringContaining(problem)]);
});
