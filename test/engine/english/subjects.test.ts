import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

describeReadings('the thing is what the idea is about', read, [
    ['is the $20 zoo ticket worth it?', null, { kind: 'outing', slots: { thing: 'zoo' } }],
    ['Mini review, harbour hostel, $25 a night', null, { form: 'review', kind: 'stay' }],
    ["$5 ramen at a bar with no sign and I'm hooked", 'store-review', { kind: 'dish' }],
    ['nature documentary about my fridge', 'comedy', { slots: { thing: 'fridge' } }],
    ['numerology', null, { slots: { 'thing.the': 'numerology' } }],
    ['what does a florist do all day?', null, { form: 'routine', slots: { role: 'florist' } }],
]);

describeReadings('the subject is named plainly', read, [
    [
        'llama trekking',
        'store-review',
        { form: 'review', kind: 'skill', slots: { 'thing.the': 'llama trekking' } },
    ],
    ['day in the life of a porter in Leeds', null, { slots: { topic: 'a day as a porter' } }],
    ['wanderlust', 'talking-head', { slots: { 'thing.the': 'wanderlust' } }],
    ['what zinc really does', 'talking-head', { slots: { topic: 'zinc' } }],
    ['why I sold my van for a tent and two bikes', null, { slots: { topic: 'selling my van' } }],
    ['trombone lessons, $20', null, { slots: { 'thing.short': 'the trombone lessons' } }],
    [
        'decision fatigue',
        null,
        { slots: { 'thing.the': 'decision fatigue', 'thing.short': 'decision fatigue' } },
    ],
    ['what night shifts taught me', null, { slots: { topic: 'night shifts' } }],
    ['The Odd Story Of The Stapler', null, { slots: { topic: 'the stapler' } }],
]);

describeReadings('a thing is named whole, and is of the right kind', read, [
    ["I wore someone else's coat", null, { slots: { 'thing.the': "someone else's coat" } }],
    ['the downside of pay as you go', null, { slots: { 'thing.the': 'pay as you go' } }],
    ['earthquakes', null, { slots: { topic: 'earthquakes', 'thing.the': 'earthquakes' } }],
    ['6 uses for a cork', null, { slots: { topic: 'uses for a cork' } }],
    ['the ugly side of tourism', null, { slots: { topic: 'tourism' } }],
    ['a clock winder finds a key', 'twist-drama', { slots: { cast: 'the clock winder' } }],
    ['stalagmites', null, { slots: { topic: 'stalagmites' } }],
    ['the night the dam broke', null, { form: 'unknown' }],
    ['castles', null, { form: 'thing' }],
    ['why I give my kids coffee', null, { slots: { thing: 'coffee' } }],
    ['felt rabbit', 'tutorial', { kind: 'toy' }],
    ['GIF vs PNG', null, { form: 'comparison' }],
]);

describeReadings('the topic of a question is what it asks about', read, [
    ['why are flamingos pink', null, { slots: { topic: 'flamingos' } }],
    ['should dogs wear boots?', null, { slots: { topic: 'dogs' } }],
]);

test.each(['who moved the ladder?', 'everything is an app these days'])(
    'a noun in passing is not the topic of "%s"',
    (idea) => {
        expect(read(idea).slots.topic).toBeUndefined();
    },
);

test.each(['I sketched a bus every day for a month', 'my boss has a problem'])(
    '"%s" names no thing to show',
    (idea) => {
        expect(read(idea).slots.thing).toBeUndefined();
    },
);

test.each([
    ['used bike', 'a used bike'],
    ['oak stool', 'an oak stool'],
    ['wild honey', 'wild honey'],
    ['the tallest sunflower', 'a sunflower'],
])('%s takes the right article', (idea, phrase) => {
    expect(read(idea).slots['thing.a']).toBe(phrase);
});

test.each(['a man waits at the pier', 'learning to whistle in 9 days'])(
    '%s has its subject in a slot and a keyword',
    (idea) => {
        const { subject, slots, keywords } = read(idea);
        expect([slots.topic, slots.thing, slots.task, slots.cast].join()).toContain(subject);
        expect(keywords.join()).toContain(subject);
    },
);
