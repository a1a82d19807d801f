import fc from 'fast-check';

import { openBlanks } from '@/domain/blanks';
import {
    emptyScene,
    emptyShot,
    handShotsOver,
    moveItem,
    moveShot,
    patchItem,
    removeItem,
} from '@/domain/editing';
import { fitToLength } from '@/domain/fit';
import { LENGTHS, TEMPLATE_IDS } from '@/domain/options';
import { withAnswers, withEdit, withTick, withUndo } from '@/domain/savedScript';
import { SECTION_KINDS } from '@/domain/script';

import { install, REQUEST } from './launch';

const EDITS = {
    addScene: ({ scenes }, { id, text }) => ({
        scenes: [...scenes, { ...emptyScene(id), summary: text }],
    }),
    moveScene: ({ scenes }, { sceneId, step }) => ({ scenes: moveItem(scenes, sceneId, step) }),
    rewriteScene: ({ scenes }, { sceneId, text, at }) => ({
        scenes: patchItem(scenes, sceneId, { summary: text, seconds: at + 1 }),
    }),
    deleteScene: ({ scenes }, { sceneId }) => ({ scenes: removeItem(scenes, sceneId) }),
    mergeScene: ({ scenes, shots }, { sceneId }) => ({
        scenes: removeItem(scenes, sceneId),
        shots: handShotsOver(shots, scenes, sceneId),
    }),
    fit: (script) => ({ scenes: fitToLength(script.scenes, script) }),
    addShot: ({ shots }, { id, sceneId }) => ({ shots: [...shots, emptyShot(id, sceneId)] }),
    moveShot: ({ shots, scenes }, { shotId, step }) => ({
        shots: moveShot(shots, scenes, shotId, step),
    }),
    rewriteShot: ({ shots }, { shotId, sceneId, text }) => ({
        shots: patchItem(shots, shotId, { action: text, sceneId }),
    }),
    rewriteHook: ({ hook }, { text }) => ({ hook: { ...hook, line: text } }),
    rewriteCaption: (_, { text }) => ({ caption: text }),
    empty: (_, { kind }) => ({ [['hook', 'caption'].includes(kind) ? 'props' : kind]: [] }),
};

const move = fc.record({
    name: fc.oneof(
        fc.constantFrom(...Object.keys(EDITS), 'tick', 'answer'),
        fc.constantFrom('regenerate', 'undo'),
    ),
    kind: fc.constantFrom(...SECTION_KINDS),
    at: fc.nat(30),
    step: fc.constantFrom(-1, 1),
    text: fc.oneof(fc.string({ unit: 'grapheme' }), fc.lorem({ maxCount: 8 })),
});

const sectionsOf = (script, except?) =>
    SECTION_KINDS.filter((kind) => kind !== except).map((kind) => script[kind]);

function change(saved, { name, at, ...rest }, id) {
    const { script } = saved;
    const anyOf = (items) => items[at % items.length]?.id;
    if (name === 'tick') return withTick(saved, anyOf(script.checklist), true);
    if (name === 'answer') return withAnswers(saved, { [openBlanks(script)[0]?.token]: rest.text });
    const content = EDITS[name](script, {
        ...rest,
        at,
        id,
        sceneId: anyOf(script.scenes),
        shotId: anyOf(script.shots),
    });
    return withEdit(saved, Object.keys(content)[0], content);
}

test('after any edits, a regenerate touches one section, no shot is orphaned, and all reopens as saved', async () => {
    const app = install();
    let latest;
    app.watchProjects((_, record) => (latest = record));

    async function regenerate(id, { name, kind }) {
        const before = latest.saved.script;
        if (kind === 'shots' && before.scenes.length === 0) return;
        const replaced = await app.regenerateSection(id, kind, 'instant');
        expect(sectionsOf(latest.saved.script, kind)).toEqual(sectionsOf(before, kind));
        expect(latest.saved.states[kind].edited).toBe(false);
        if (name !== 'undo') return;
        await app.updateScript(id, (saved) => withUndo(saved, replaced));
        expect(sectionsOf(latest.saved.script)).toEqual(sectionsOf(before));
    }

    const options = fc.record({
        templateId: fc.constantFrom(...TEMPLATE_IDS),
        lengthSec: fc.constantFrom(...LENGTHS),
    });
    const property = fc.asyncProperty(
        options,
        fc.array(move, { minLength: 15, maxLength: 25 }),
        async (chosen, moves) => {
            const { id } = await app.startScript({ ...REQUEST, ...chosen }, 'instant');
            for (const [turn, next] of moves.entries()) {
                if (['regenerate', 'undo'].includes(next.name)) await regenerate(id, next);
                else await app.updateScript(id, (saved) => change(saved, next, `added-${turn}`));

                const { scenes, shots } = latest.saved.script;
                const places = shots.map((shot) =>
                    scenes.findIndex((scene) => scene.id === shot.sceneId),
                );
                expect(places).not.toContain(-1);
                expect(places).toEqual([...places].sort((a, b) => a - b));
                expect(await app.openProject(id)).toEqual(latest);
            }
        },
    );
    await fc.assert(property, { seed: 4, numRuns: 40 });
}, 120_000);
