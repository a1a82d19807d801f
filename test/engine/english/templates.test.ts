import fc from 'fast-check';

import { pack } from '@/content/en';
import { makeDraft } from '@/engine/plan/draft';

import { requestFor } from '../arbitraries';
import { describeReadings } from '../describeReadings';
import { missingSlots } from '../readerContract';

const { read } = pack;

const SETTLED = [
    [
        'before-after',
        "the grill hasn't been scrubbed in years",
        { form: 'change', slots: { thing: 'grill' } },
    ],
    [
        'twist-drama',
        'a busker plays outside the bank, one morning he is gone',
        { slots: { twist: 'one morning he is gone' }, facts: [] },
    ],
    [
        'before-after',
        'Before: bare wall. After: gallery',
        { form: 'change', slots: { goal: 'a gallery' } },
    ],
    [
        'comedy',
        'goat eats my map, demands dessert',
        { slots: { turn: 'the goat demands dessert' } },
    ],
    [
        'twist-drama',
        'my kettle boils at midnight. I unplugged it in May',
        { form: 'plot', slots: { twist: 'I unplugged it in May' } },
    ],
    [
        'twist-drama',
        'a tailor sews a coat for a rival, but the rival is blind',
        { slots: { twist: 'the rival is blind' } },
    ],
    [
        'comedy',
        'I alphabetised my spices. I only use salt',
        { form: 'situation', slots: { turn: 'I only use salt' } },
    ],
    [
        'comedy',
        'assembling a tent in the wind',
        { slots: { setup: "I'm assembling a tent in the wind" } },
    ],
    [
        'before-after',
        'coal cellar → reading nook',
        { form: 'change', slots: { goal: 'a reading nook' }, facts: [] },
    ],
    [
        'before-after',
        "I couldn't swim in June. Now I swim a mile",
        { form: 'change', slots: { goal: 'swimming a mile' }, facts: [] },
    ],
    [
        'day-in-life',
        'night porter, 9 floors, 2 radios',
        {
            form: 'routine',
            slots: { role: 'night porter' },
            items: [],
            facts: [{ text: '9 floors' }, { text: '2 radios' }],
        },
    ],
    [
        'tutorial',
        'leek soup for fussy eaters',
        { form: 'howto', slots: { task: 'make leek soup' }, facts: [{ text: 'for fussy eaters' }] },
    ],
    ['tutorial', 'banjo chords', { slots: { task: 'play banjo chords', object: 'banjo' } }],
    [
        'product-seeding',
        'Sore neck? buckwheat pillows',
        { form: 'thing', slots: { thing: 'buckwheat pillows', question: 'sore neck' } },
    ],
    [
        'store-review',
        'the noodle bar by the pier, $6... is it too cheap?',
        { form: 'review', slots: { question: 'is it too cheap' }, facts: [{ kind: 'price' }] },
    ],
];

test.each(SETTLED)('%s settles "%s"', (template, idea, brief) => {
    expect(read(idea, template)).toMatchObject(brief);
});

describeReadings('the chosen template is trusted', read, [
    ['how to shuvit', null, { form: 'howto', slots: { task: 'shuvit' } }],
    [
        'mental arithmetic',
        'tutorial',
        { form: 'howto', slots: { task: 'master mental arithmetic' } },
    ],
    ['slow tablet', 'tutorial', { slots: { task: 'fix a slow tablet' } }],
    ['my go to lentil soup', 'tutorial', { slots: { task: 'make my go-to lentil soup' } }],
    ['I left banking to sell fudge', 'product-seeding', { slots: { thing: 'fudge' } }],
    ['learning to sketch feet', 'before-after', { form: 'experiment' }],
    ['spraying my bike matte black', 'before-after', { form: 'change', slots: { thing: 'bike' } }],
    ['how I spend Mondays', 'day-in-life', { form: 'routine' }],
    ['rusty gate', 'tutorial', { slots: { task: 'fix a rusty gate' } }],
    ['lifting lino and finding tiles', 'before-after', { form: 'change' }],
    ['our zine launches Monday', 'product-seeding', { slots: { thing: 'zine' } }],
    ['pie at the Old Bell, £9, book ahead', 'store-review', { form: 'review' }],
    ['our Lakeside weekend: lovely pool, awful beds', 'store-review', { form: 'review' }],
    ['my shed is now a sauna', 'before-after', { form: 'change', slots: { goal: 'a sauna' } }],
    ['packing a tent without swearing', 'tutorial', { form: 'howto' }],
    ['store herbs in a jar', 'tutorial', { slots: { thing: 'herbs' } }],
    ['gaining 5kg in six months', 'before-after', { form: 'experiment' }],
    ['what a baker does before dawn', 'day-in-life', { slots: { role: 'baker' } }],
    ['bake with me the night before a wedding', 'day-in-life', { slots: { task: 'bake' } }],
    [
        'my lodger was my uncle all along',
        null,
        { slots: { twist: 'my lodger was my uncle all along' } },
    ],
    [
        'the new cook is her lost sister',
        'twist-drama',
        { slots: { twist: 'the new cook is her lost sister' } },
    ],
]);

test('under any template, a form has the slots that it promises', () => {
    const words = fc.array(fc.constantFrom(...SETTLED.flatMap(([, idea]) => idea.split(' '))), {
        minLength: 1,
        maxLength: 12,
    });
    fc.assert(
        fc.property(
            words,
            fc.constantFrom(...SETTLED.map(([template]) => template)),
            (idea, template) => {
                expect(missingSlots(read(idea.join(' '), template))).toEqual([]);
            },
        ),
        { seed: 1, numRuns: 1500 },
    );
});

test.each([
    ['rusty garden gate', 'before-after'],
    ['dark box room to music studio', 'before-after'],
    ['night porter on a Friday', 'day-in-life'],
    ['I paid $9 for toast at the airport hotel', 'store-review'],
    ['pancakes: flour, egg, milk', 'tutorial'],
    ['we mend torn tents, from $15', 'product-seeding'],
    ['I built an app that names birds', 'product-seeding'],
    ['learning the piano is easier at 60', 'talking-head'],
])('with no template, "%s" goes to %s', (idea, template) => {
    const request = requestFor(idea, { videoType: 'showcase' });
    expect(makeDraft(request, pack, null).template.id).toBe(template);
});
