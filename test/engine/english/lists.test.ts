import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

describeReadings('a count makes a list', read, [
    ['the 4 people in every choir', null, { form: 'list', count: 4 }],
    [
        'night photography, 4 common mistakes',
        null,
        { count: 4, slots: { topic: 'night photography' } },
    ],
    ['vet here, 3 signs of a bored rabbit', null, { count: 3, slots: { role: 'vet' } }],
]);

test.each([
    ['6 parking scams', 'list:warnings'],
    ['5 things to do in Ghent', 'list:places'],
    ['underrated beaches in Wales', 'list:places'],
    ['overrated picnic spots in Oslo', 'list:places'],
    ['songs that fix a bad mood', 'list:picks'],
    ['3 saving rules my aunt taught me', 'list:tips'],
])('"%s" is a %s', (idea, trait) => {
    expect(read(idea)).toMatchObject({
        form: 'list',
        traits: expect.arrayContaining([trait]),
    });
});

test('a bare unit takes its subject from the words before it', () => {
    expect(read('8 years of busking, 4 lessons').slots.list).toBe(
        'lessons from 8 years of busking',
    );
});

describeReadings('listed sayings are quoted', read, [
    [
        '2 phrases to retire: no offence but, calm down',
        null,
        { items: [{ said: '"no offence but"' }, { said: '"calm down"' }] },
    ],
]);

test.each(['0 tips', '1 tip for sleep', '500 tips for sleep'])('%s is not counted off', (idea) => {
    expect(read(idea).slots.list).toBeUndefined();
});
