import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;
const items = (idea, template) => read(idea, template).items.map(({ said }) => said);

describeReadings('a day has the meaning of what fills it', read, [
    ['first day at the depot', null, { form: 'routine', meaning: 'starts' }],
    ['what I ate on the night ferry', null, { form: 'routine', meaning: 'eats' }],
]);

test.each([
    ['day as a roofer in a heatwave', { role: 'roofer', occasion: 'in a heatwave' }],
    ['deliver leaflets with me in the rain', { occasion: 'in the rain' }],
    ['my first fete as a judge', { sentence: 'this is my first fete as a judge' }],
    ['welder on a night shift', { sentence: "I'm a welder on a night shift" }],
    ["florist's Friday", { role: 'florist', sentence: "I'm a florist" }],
])('the day "%s" keeps what sets it apart', (idea, slots) => {
    expect(read(idea, 'day-in-life').slots).toMatchObject(slots);
});

test('"in my life" is no occasion', () => {
    expect(read('day in my life as a roofer', 'day-in-life').slots.occasion).toBeUndefined();
});

test('only an occupation is a role', () => {
    expect(read('a day as an introvert', 'day-in-life').slots.role).toBeUndefined();
});

test.each([
    ['6am milking, two vets, hot soup', ['6am milking', 'two vets', 'hot soup']],
    ['match day, 3 buses, a pie, one lucky goal', ['3 buses', 'a pie', 'one lucky goal']],
    ['snow day, cocoa, 2 episodes, bed', ['cocoa', '2 episodes', 'bed']],
])('every part of the day "%s" is an item', (idea, parts) => {
    expect(items(idea, 'day-in-life')).toEqual(parts);
});

test('the parts of a day get the articles that they were typed without', () => {
    const { items } = read('Thursday, museum, long walk, noodles, swim', 'day-in-life');
    expect(items.map(({ said }) => said)).toEqual([
        'the museum',
        'a long walk',
        'noodles',
        'a swim',
    ]);
});
