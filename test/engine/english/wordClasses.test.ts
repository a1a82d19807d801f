import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

describeReadings('verbs and nouns are told apart', read, [
    [
        'our camp stool folds flat enough for a tote',
        'product-seeding',
        { slots: { thing: 'camp stool' } },
    ],
    ['Rowing for beginners, Mondays, $10', 'product-seeding', { form: 'service' }],
    ['pasta night, $30 a head', 'product-seeding', { form: 'service' }],
    ['fix screen flicker', 'tutorial', { slots: { task: 'fix screen flicker' } }],
    ['how to back up a phone', null, { slots: { task: 'back up a phone' } }],
    ["turning nan's scarves into a cushion", 'before-after', { slots: { thing: 'scarves' } }],
    ["don't dye your hair right before a swim", null, { slots: { thing: 'hair' } }],
    ['choir starts June 3, all welcome', null, { form: 'notice' }],
    ["how to brush my cat's hair", null, { kit: 'cats' }],
    [
        'A nurse helps a boy. Ten years later he is her doctor',
        'twist-drama',
        { slots: { twist: 'ten years later he is her doctor' } },
    ],
    ['unbend a fork', 'tutorial', { form: 'howto', slots: { 'task.ing': 'unbending a fork' } }],
    ["what's the neatest way to destone a peach?", null, { form: 'howto' }],
    ['our tents zip at both ends', 'product-seeding', { slots: { thing: 'tents' } }],
    ['gifting etiquette', null, { form: 'thing', slots: { topic: 'gifting etiquette' } }],
    ['the porter fixes the clock at night', 'twist-drama', { form: 'plot' }],
    ['how to stop pasta clumping', null, { slots: { thing: 'pasta' } }],
    ['if my shoes left notes', 'comedy', { form: 'whatif' }],
]);

test('an unlisted "-ing" word before its object is a verb', () => {
    expect(read('microcementing our hallway', 'before-after').slots).toMatchObject({
        thing: 'hallway',
        task: 'microcement our hallway',
    });
});

test('an unlisted name that acts is not the thing', () => {
    expect(read('Zorvel hides a key').slots.thing).toBe('key');
});
