import fc from 'fast-check';

import { pack } from '@/content/en';
import { loadPack } from '@/content/packs';
import { fillBlanks, openBlanks } from '@/domain/blanks';
import { sceneFit } from '@/domain/fit';
import { LANGUAGES } from '@/domain/languages';
import { totalSeconds } from '@/domain/pacing';
import { SECTION_KINDS, shotsOfScene } from '@/domain/script';
import { generate, regenerate } from '@/engine';
import { wordsOfSection } from '@/engine/regenerate';

import { mixedRequest } from '../../dev/evaluation/mixedOptions';
import { APART, countVersions } from '../../dev/evaluation/variety';
import { anyRequest, requestFor, SAMPLE_IDEAS } from './arbitraries';

const parrot = generate(requestFor('my parrot mocks my laugh', { templateId: 'comedy' }), pack);

test.each(LANGUAGES)(
    'a regenerate changes its own section and no other in %s',
    async (language) => {
        const languagePack = await loadPack(language);
        const kinds = fc.array(fc.constantFrom(...SECTION_KINDS), { minLength: 6, maxLength: 10 });
        fc.assert(
            fc.property(anyRequest(language), kinds, (request, inTurn) => {
                let script = generate(request, languagePack);
                const counters = {};
                for (const kind of inTurn) {
                    counters[kind] = (counters[kind] ?? 0) + 1;
                    const next = regenerate(kind, script, counters[kind], languagePack);
                    expect(wordsOfSection(kind, next)).not.toBe(wordsOfSection(kind, script));
                    expect(SECTION_KINDS.filter((other) => next[other] !== script[other])).toEqual([
                        kind,
                    ]);
                    script = next;
                }
            }),
            { seed: 3, numRuns: language === 'en' ? 120 : 15, endOnFailure: true },
        );
    },
    120_000,
);

test.each([
    ['hook', 8],
    ['scenes', 5],
    ['shots', 5],
    ['caption', 5],
])('ten regenerations of the %s give %i versions', (kind, wanted) => {
    const short = SAMPLE_IDEAS.filter(({ language }) => language === 'en')
        .map(({ idea, template }, turn) => generate(mixedRequest(idea, template, 'en', turn), pack))
        .filter((script) => countVersions(kind, script, pack, APART) < wanted);
    expect(short.map(({ request }) => request.idea)).toEqual([]);
});

test("new props for the engine's own shots change only the optional gear", () => {
    const needed = ({ props }) => props.slice(0, -1).map(({ text }) => text);
    expect(needed(regenerate('props', parrot, 1, pack))).toEqual(needed(parrot));
});

describe('with a scene that the user wrote', () => {
    const own = {
        id: 'mine',
        heading: 'The bribe',
        summary: 'I wave a banana in the garage and say "Truce?"',
        seconds: 6,
        beat: null,
    };
    const script = regenerate(
        'shots',
        { ...parrot, scenes: [own, ...parrot.scenes.slice(1).reverse()] },
        1,
        pack,
    );

    test('new shots film its words and fit every scene as it stands', () => {
        expect(shotsOfScene(script.shots, 'mine')[0]).toMatchObject({
            action: expect.stringContaining(own.summary),
            line: 'Truce?',
        });
        expect([...new Set(script.shots.map((shot) => shot.sceneId))]).toEqual(
            script.scenes.map(({ id }) => id),
        );
        expect(script.scenes.filter((scene) => sceneFit(scene, script).cut)).toEqual([]);
    });

    test('new props and locations serve it', () => {
        expect(regenerate('props', script, 1, pack).props.map(({ text }) => text)).toContain(
            'Banana',
        );
        expect(regenerate('locations', script, 1, pack).locations).toContainEqual(
            expect.objectContaining({ text: 'Garage', sceneIds: ['mine'] }),
        );
    });

    test('new scenes keep the ids and sum to the length again', () => {
        const { scenes } = regenerate('scenes', script, 1, pack);
        expect(scenes.map(({ id }) => id)).toEqual(script.scenes.map(({ id }) => id));
        expect(totalSeconds(scenes)).toBe(30);
    });
});

test('a scene of one second still gets a shot that fits', () => {
    const script = regenerate(
        'shots',
        { ...parrot, scenes: parrot.scenes.map((scene) => ({ ...scene, seconds: 1 })) },
        1,
        pack,
    );
    expect(script.shots).toHaveLength(4);
    expect(script.scenes.filter((scene) => sceneFit(scene, script).cut)).toEqual([]);
});

test("an emptied scene list gets the length's count back", () => {
    expect(regenerate('scenes', { ...parrot, scenes: [], shots: [] }, 1, pack).scenes).toHaveLength(
        4,
    );
});

test('new scenes pay off a hook that the user wrote', () => {
    const hook = { ...parrot.hook, line: 'He knows my PIN.', promise: null };
    expect(regenerate('scenes', { ...parrot, hook }, 1, pack).scenes.at(-1).summary).toContain(
        hook.line,
    );
});

test('new shots use the answers already given', () => {
    const asking = generate(requestFor('3 camping hacks', { lengthSec: 15 }), pack);
    const [{ token }] = openBlanks(asking);
    const shots = wordsOfSection(
        'shots',
        regenerate('shots', fillBlanks(asking, { [token]: 'pack dry socks' }), 1, pack),
    );
    expect(shots).toMatch(/pack dry socks/i);
    expect(shots).not.toContain(token);
});

test('a script with no plan, as an AI writes it, can be regenerated', () => {
    const written = {
        ...parrot,
        plan: null,
        scenes: parrot.scenes.map((scene) => ({ ...scene, beat: null })),
    };
    const { shots } = regenerate('shots', written, 1, pack);
    expect(shots[0].action).toContain(written.scenes[0].summary);
});
