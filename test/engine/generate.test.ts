import { pack } from '@/content/en';
import { openBlanks } from '@/domain/blanks';
import { LENGTHS, PLATFORMS, STYLES, TEMPLATE_IDS, VIDEO_TYPES } from '@/domain/options';
import { generate } from '@/engine';
import { wordsOfSection } from '@/engine/regenerate';

import { lostParticulars } from '../../dev/evaluation/measures';
import { allWords } from '../../dev/evaluation/scriptFaults';
import { requestFor, SAMPLE_IDEAS } from './arbitraries';

const scriptFor = (idea, options) => generate(requestFor(idea, options), pack);
const filmed = (script) =>
    `${wordsOfSection('hook', script)}\n${wordsOfSection('shots', script)}`.toLowerCase();

describe.each(LENGTHS)('at %i s', (lengthSec) => {
    test.each([null, ...TEMPLATE_IDS])(
        'every fact is filmed with its qualifier under %s',
        (templateId) => {
            const script = scriptFor('oak stools, hand turned, from £45, ready by Easter', {
                lengthSec,
                templateId,
            });
            for (const fact of ['stools', 'hand turned', 'from £45', 'ready by easter'])
                expect(filmed(script)).toContain(fact);
            expect(openBlanks(script).map(({ token }) => token)).not.toContain('[price]');
        },
    );

    test('no price, number or name of the sample ideas is lost', () => {
        const scripts = SAMPLE_IDEAS.map(({ idea, template }) =>
            scriptFor(idea, { lengthSec, templateId: template }),
        );
        expect(scripts.flatMap(lostParticulars)).toEqual([]);
    });

    test("the idea's twist is in the last scene and nowhere else", () => {
        const script = scriptFor('my sister sneaks out every night, turns out she keeps bees', {
            lengthSec,
        });
        const last = script.scenes.at(-1);
        const before = {
            ...script,
            scenes: script.scenes.slice(0, -1),
            shots: script.shots.filter((shot) => shot.sceneId !== last.id),
            checklist: [],
        };
        expect(filmed(script)).toContain('she keeps bees');
        expect(allWords(before)).not.toMatch(/\bbees\b/i);
    });

    test('every step is kept, in order', () => {
        const steps = ['rinse the rice', 'add water', 'boil hard', 'cover the pot', 'fluff it'];
        const text = filmed(scriptFor(`how to cook rice: ${steps.join(', ')}`, { lengthSec }));
        const positions = steps.map((step) => text.indexOf(step));
        expect(positions).not.toContain(-1);
        expect(positions).toEqual([...positions].sort((a, b) => a - b));
    });
});

test('a list too long for the length promises only what it delivers', () => {
    const script = scriptFor('12 camping hacks', { lengthSec: 15 });
    expect(allWords(script).replace(/3 of 12/g, '')).not.toContain('12 camping hacks');
    expect(openBlanks(script)).toHaveLength(3);
});

test('spacing, width and Unicode form do not change the script', () => {
    const clean = allWords(scriptFor('café lunch, $12, Fridays only'));
    expect(allWords(scriptFor(' cafe\u0301\u00a0 lunch，\r\n＄１２, Fridays only\u200b'))).toBe(
        clean,
    );
});

describe.each([null, ...TEMPLATE_IDS])('under %s', (templateId) => {
    test.each([
        ['style', STYLES, 'shots'],
        ['videoType', VIDEO_TYPES, 'shots'],
        ['platform', PLATFORMS, 'checklist'],
    ])('each %s gives its own script', (option, values, kind) => {
        const texts = values.map((value) =>
            wordsOfSection(kind, scriptFor('my old bicycle', { templateId, [option]: value })),
        );
        expect(new Set(texts).size).toBe(values.length);
    });
});
