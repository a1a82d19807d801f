import { pack as english } from '@/content/en';
import { makeDraft } from '@/engine/plan/draft';
import { bestText } from '@/engine/wording/render';

import { requestFor } from './arbitraries';
import { pen } from './pen';

const row = (triggers, place) => [triggers, 'cleaning', place, 'one two', `Scrub the ${place}.`];
const pack = {
    ...english,
    niches: [
        {
            id: 'chores',
            when: 'template:tutorial/twist-drama',
            about: ['title'],
            fields: ['own.before'],
            rows: [
                row('oven, stove', 'Oven'),
                row('oven glass', 'Oven door'),
                row('scrub shelf', 'Shelf'),
                row('bee', 'Hive'),
                row('paint', 'Easel'),
            ],
        },
        {
            id: 'sketches',
            when: 'template:comedy/twist-drama',
            about: ['title'],
            cover: 1,
            fields: ['own.before'],
            rows: [row('grandma find sock', 'Laundry')],
        },
        {
            id: 'deeds',
            when: 'template:comedy',
            about: 'premise',
            fields: ['own.before'],
            rows: [row('find', 'Attic')],
        },
    ],
};
const draftFor = (idea, templateId = 'tutorial') =>
    makeDraft(requestFor(idea, { templateId }), pack, null);

test.each([
    ['how to clean STOVES', 'Oven'],
    ['how to clean the glass in your oven', 'Oven door'],
    ['scrubbing my shelves', 'Shelf'],
    ['how to paint a stove', 'Easel'],
    ['how to hang a shelf', undefined],
])('%j finds %j', (idea, place) => {
    expect(draftFor(idea).niche?.place).toBe(place);
});

test('a niche brings its kit', () => {
    expect(draftFor('how to bake bread in the oven').kit.id).toBe('cleaning');
});

test('a table is passed over when its condition fails', () => {
    expect(draftFor('how to clean an oven', 'comedy').niche).toBeUndefined();
});

test('the twist leads to no niche, which would give it away', () => {
    expect(
        draftFor('my sister sneaks out, turns out she keeps bees', 'twist-drama').niche,
    ).toBeUndefined();
});

test('filler words and variants do not keep a row from covering the idea', () => {
    expect(draftFor('when your granny found that sock', 'comedy').niche?.place).toBe('Laundry');
});

test('an idea with no row of its own is known by what happens in it', () => {
    expect(draftFor('my uncle finds a trombone', 'comedy').niche?.place).toBe('Attic');
});

test('a row that tells a whole story must also have the twist', () => {
    const placeFor = (twist) =>
        draftFor(`my grandma finds a sock, turns out ${twist}`, 'twist-drama').niche?.place;
    expect(placeFor('it was in the laundry')).toBe('Laundry');
    expect(placeFor('it was a puppet')).toBeUndefined();
});

describe('a table that adds', () => {
    const adding = (id, about, field, triggers, cell) => ({
        id,
        adds: true,
        when: '',
        about,
        fields: [field],
        rows: [[triggers, '', '', '', cell]],
    });
    const withAdditions = {
        ...pack,
        niches: [
            adding('angles', 'premise', 'own.angle.say', 'fast', 'Against the clock.'),
            adding('reveals', 'twist', 'own.plant.do', 'bee', 'Show a jar of honey.'),
            ...pack.niches,
        ],
    };
    const draftOf = (idea, templateId) =>
        makeDraft(requestFor(idea, { templateId }), withAdditions, null);
    const wording = (slot, { scope }) => bestText(`{${slot}}`, scope, pen());

    test("gives its cells beside the niche's own", () => {
        const draft = draftOf('how to clean an oven fast', 'tutorial');
        expect(draft.niche?.place).toBe('Oven');
        expect(wording('own.angle.say', draft)).toBe('Against the clock.');
    });

    test('may plant a clue for the twist', () => {
        const draft = draftOf('my sister sneaks out, turns out she keeps bees', 'twist-drama');
        expect(draft.niche).toBeUndefined();
        expect(wording('own.plant.do', draft)).toBe('Show a jar of honey.');
    });
});
