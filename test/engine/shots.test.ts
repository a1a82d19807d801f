import { pack } from '@/content/en';
import { LENGTHS } from '@/domain/options';
import { shotsOfScene } from '@/domain/script';
import { generate, regenerate } from '@/engine';

import { requestFor } from './arbitraries';

const actionsOf = ({ shots }) => shots.map(({ action }) => action).join('\n');
const firstLines = ({ scenes, shots }) => scenes.map(({ id }) => shotsOfScene(shots, id)[0].line);

/** A pack whose only storyline has four scenes of one moment each. */
function packWith(linesOfScene, hook = 'Watch this.') {
    const beats = [1, 2, 3, 4].map((n) => ({
        id: `beat-${n}`,
        priority: n,
        headings: ['A scene'],
        summaries: ['It goes on.'],
        moments: [{ rank: 1, pictures: ['close face: Look up.'], lines: linesOfScene(n) }],
    }));
    const hooks = [[hook, '{title}', 'close face: Lean in.']];
    const storyline = {
        id: 'only',
        templates: ['comedy'],
        fit: 0,
        hooks,
        beats,
        checklist: [],
        tags: [],
    };
    return { ...pack, storylines: [storyline], niches: [] };
}

const sketchOf = (idea, options) => requestFor(idea, { templateId: 'comedy', ...options });

describe('the first scene', () => {
    const openingAfter = (hook) => {
        const lines = (n) =>
            n === 1 ? ['(!told) {premise}.', '(told) It is true.'] : [`Part ${n}.`];
        return firstLines(generate(sketchOf('my goat hates rain'), packWith(lines, hook)))[0];
    };

    test('does not repeat a title that the hook has told, even in other words', () => {
        expect(openingAfter('{premise}.')).toBe('It is true.');
        expect(openingAfter('This goat really hates rain.')).toBe('It is true.');
    });

    test('tells a title that the hook only hints at', () => {
        expect(openingAfter('Meet my goat.')).toBe('My goat hates rain.');
    });
});

describe("a regenerate borrows the nearest style's lines", () => {
    const styled = packWith((n) => [
        `(funny) Joke ${n}.`,
        `(informative) Fact ${n}.`,
        `(suspense) Clue ${n}.`,
    ]);
    const borrowedIn = (style) => {
        const script = generate(sketchOf('my goat hates rain', { style }), styled);
        const versions = Array.from({ length: 24 }, (_, at) =>
            regenerate('shots', script, at + 1, styled),
        );
        const said = new Set(versions.flatMap(firstLines));
        return [...said].filter((line) => !firstLines(script).includes(line)).sort();
    };

    test('in every scene', () => {
        expect(borrowedIn('suspense')).toEqual(['Fact 1.', 'Fact 2.', 'Fact 3.', 'Fact 4.']);
    });

    test('but not in the first and last scenes of a funny script', () => {
        expect(borrowedIn('funny')).toEqual(['Fact 2.', 'Fact 3.']);
    });
});

test.each([1, 2, 3])('version %i of the shots gives no retake note twice', (counter) => {
    const retake = ['Retake it from above.', 'Retake it from below.'];
    const common = { ...pack.common, phrases: { ...pack.common.phrases, retake } };
    const unvaried = { ...packWith((n) => [`Part ${n}.`]), common };
    const script = generate(sketchOf('my goat hates rain'), unvaried);
    const notes = actionsOf(regenerate('shots', script, counter, unvaried)).match(/Retake.*?\./g);
    expect(notes.sort()).toEqual(retake);
});

test('a line that has to stay is read another way, and the first version has no such note', () => {
    const phrases = { ...pack.common.phrases, reading: 'Sing it.' };
    const unvaried = { ...packWith((n) => [`Part ${n}.`]), common: { ...pack.common, phrases } };
    const script = generate(sketchOf('my goat hates rain'), unvaried);
    expect(actionsOf(script)).not.toContain('Sing it.');
    expect(actionsOf(regenerate('shots', script, 2, unvaried))).toContain('Sing it.');
});

test('a scene too short for its line keeps the blank', () => {
    const long = `${'I thought hard about it. '.repeat(9)}I choose [pick: Which?].`;
    const wordy = packWith((n) => [n === 3 ? long : `Part ${n}.`]);
    const script = generate(sketchOf('my goat hates rain', { lengthSec: 15 }), wordy);
    expect(firstLines(script)[2]).toBe('[pick].');
});

describe('a fact', () => {
    const scriptWith = (line) =>
        generate(
            sketchOf('rooftop cafe review, great view'),
            packWith((n) => [n === 2 ? line : `Part ${n}.`]),
        );

    test('that is spoken as a sentence is not also put on screen', () => {
        const script = scriptWith('{detail}.');
        expect(firstLines(script)).toContain('The view is great.');
        expect(actionsOf(script)).not.toMatch(/great view/i);
    });

    test('that no line says is put on screen', () => {
        expect(actionsOf(scriptWith('Nothing to add.'))).toMatch(/On screen: .*great view/i);
    });
});

test.each(LENGTHS)(
    'a %i s sketch about a pet that judges an activity films that activity',
    (lengthSec) => {
        const request = sketchOf('my cat judges my wobbly yoga', {
            style: 'funny',
            videoType: 'story',
            lengthSec,
        });
        const actions = actionsOf(generate(request, pack));
        expect(actions).toMatch(/\bmat\b/);
        expect(actions).toContain('your cat');
    },
);

test.each(LENGTHS)('figures that only the two sides hold reach a %i s script', (lengthSec) => {
    const request = requestFor('My progress. From 96 to 81.', {
        templateId: 'before-after',
        lengthSec,
    });
    const { hook, shots } = generate(request, pack);
    const text = [hook, ...shots].map(({ action, line }) => `${action} ${line}`).join(' ');
    expect(text).toMatch(/96.*81/);
});

test('a price that only a question holds reaches the script', () => {
    const request = requestFor('Desk Lamp Review: Good Light for $19?', { lengthSec: 15 });
    const { hook, shots } = generate(request, pack);
    expect(JSON.stringify([hook, shots])).toContain('$19');
});
