import { openBlanks } from '@/domain/blanks';
import {
    handShotsOver,
    hasOverlongText,
    moveItem,
    moveShot,
    patchItem,
    tidyList,
} from '@/domain/editing';
import {
    newlyWritten,
    withAnswers,
    withEdit,
    withRewrite,
    withTick,
    withUndo,
} from '@/domain/savedScript';
import { locationUse, toListItems } from '@/domain/script';

import { SCRIPT } from './sample';

const SAVED = newlyWritten(SCRIPT, 'instant');
const { scenes, shots, hook } = SCRIPT;
const places = (list) => list.map((shot) => `${shot.id}@${shot.sceneId}`).join(' ');
const flagged = (saved, flag) =>
    Object.keys(saved.states).filter((kind) => saved.states[kind][flag]);
const rewrite = (saved, kind, content) =>
    withRewrite(saved, {
        kind,
        engine: 'ai',
        revision: saved.states[kind].revision,
        written: { ...SCRIPT, [kind]: content },
    });

describe('editing', () => {
    test('an edit that changes nothing is none', () => {
        expect(withEdit(SAVED, 'shots', { shots: shots.map((shot) => ({ ...shot })) })).toBe(SAVED);
    });

    test('shots follow their scene, and only the scenes count as edited', () => {
        const saved = withEdit(SAVED, 'scenes', { scenes: moveItem(scenes, 'a', 1) });
        expect(places(saved.script.shots)).toBe('b1@b a1@a a2@a c1@c');
        expect(flagged(saved, 'edited')).toEqual(['scenes']);
    });

    test.each([
        ['a', 'a1@b a2@b b1@b c1@c'],
        ['c', 'a1@a a2@a b1@b c1@b'],
    ])('scene %s hands its shots to its neighbour', (id, expected) => {
        expect(places(handShotsOver(shots, scenes, id))).toBe(expected);
    });

    test.each([
        ['a1', 1, 'a2@a a1@a b1@b c1@c'],
        ['a2', 1, 'a1@a a2@b b1@b c1@c'],
        ['b1', -1, 'a1@a a2@a b1@a c1@c'],
        ['a1', -1, 'a1@a a2@a b1@b c1@c'],
    ])('shot %s moves by %d', (id, step, expected) => {
        expect(places(moveShot(shots, scenes, id, step))).toBe(expected);
    });

    test('rewritten text loses what the engine noted about it, and nothing else does', () => {
        const edited = (kind, content) => withEdit(SAVED, kind, { [kind]: content }).script[kind];
        const retold = patchItem(patchItem(scenes, 'a', { summary: 'New' }), 'b', {
            heading: 'New',
            seconds: 9,
        });
        expect(edited('scenes', retold).map((scene) => scene.beat)).toEqual([
            null,
            'beat-b',
            'beat-c',
        ]);
        const reshot = patchItem(patchItem(shots, 'a1', { action: 'New' }), 'a2', { line: 'New' });
        expect(edited('shots', reshot).slice(0, 2)).toMatchObject([
            { props: [], place: null },
            { props: ['Pot'] },
        ]);
        expect(edited('hook', { ...hook, line: 'New' })).toMatchObject({
            promise: null,
            props: ['Pot'],
        });
        expect(edited('hook', { ...hook, action: 'New' })).toMatchObject({
            promise: 'tasting',
            props: [],
        });
    });

    test('a list loses its empty rows and line breaks', () => {
        expect(tidyList(toListItems('row', [' a\r\nb ', '\u200b ']), [])).toMatchObject([
            { text: 'a b' },
        ]);
    });

    test('a field takes 5,000 characters as people count them', () => {
        expect(hasOverlongText([{ place: null, line: '👍🏽'.repeat(5000) }])).toBe(false);
        expect(hasOverlongText([{ place: null, line: 'x'.repeat(5001) }])).toBe(true);
    });

    test('a location shows the numbers that its scenes have now', () => {
        expect(locationUse(SCRIPT.locations[0], moveItem(scenes, 'c', -1))).toEqual({
            inHook: true,
            sceneNumbers: [2],
        });
    });
});

describe('blanks', () => {
    test('an answer is written everywhere, without a doubled full stop, and is no edit', () => {
        const saved = withAnswers(SAVED, { '[price]': ' £4. ' });
        expect(saved.script.shots[3].line).toBe('It is £4.');
        expect(saved.script.caption).toBe('Soup for £4. [really]');
        expect(openBlanks(saved.script)).toEqual([]);
        expect(flagged(saved, 'edited')).toEqual([]);
    });

    test('an empty answer leaves the blank open', () => {
        expect(openBlanks(withAnswers(SAVED, { '[price]': ' ' }).script)).toEqual(SCRIPT.blanks);
    });

    test('a rewritten section gets the answers already given', () => {
        expect(
            rewrite(withAnswers(SAVED, { '[price]': '£4' }), 'caption', 'Just [price]').script
                .caption,
        ).toBe('Just £4');
    });
});

describe('regenerating', () => {
    const edited = withEdit(SAVED, 'shots', { shots: shots.slice(1) });
    const rewritten = rewrite(edited, 'shots', shots.slice(2));
    const replaced = { kind: 'shots', before: edited, revision: rewritten.states.shots.revision };

    test('it clears the edit, counts, and marks what was written for the old content', () => {
        expect(rewritten.states.shots).toMatchObject({
            edited: false,
            counter: 1,
            sourceEngine: 'ai',
        });
        expect(flagged(rewritten, 'stale')).toEqual(['props', 'locations', 'checklist']);
    });

    test('Undo restores all of that but the counter', () => {
        const undone = withUndo(rewritten, replaced);
        expect(undone.script).toEqual(edited.script);
        expect(undone.states.shots).toMatchObject({
            edited: true,
            counter: 1,
            sourceEngine: 'instant',
        });
        expect(flagged(undone, 'stale')).toEqual([]);
    });

    test('Undo does not overwrite a later edit, or bring back shots whose scene is gone', () => {
        expect(withUndo(withEdit(rewritten, 'shots', { shots: [] }), replaced)).toBeNull();
        expect(
            withUndo(withEdit(rewritten, 'scenes', { scenes: scenes.slice(1) }), replaced),
        ).toBeNull();
    });

    test('checklist items that come back keep their ticks', () => {
        const saved = rewrite(
            withTick(SAVED, 'check-1', true),
            'checklist',
            toListItems('check', ['Buy bread', 'Wipe the lens']),
        );
        expect(saved.script.checklist.map((item) => item.done)).toEqual([false, true]);
    });
});
