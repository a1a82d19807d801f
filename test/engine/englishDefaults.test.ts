import { pack } from '@/content/en';

describe.each([
    [
        'the chosen template is trusted',
        [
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
            [
                'spraying my bike matte black',
                'before-after',
                { form: 'change', slots: { thing: 'bike' } },
            ],
            ['how I spend Mondays', 'day-in-life', { form: 'routine' }],
            ['rusty gate', 'tutorial', { slots: { task: 'fix a rusty gate' } }],
            ['lifting lino and finding tiles', 'before-after', { form: 'change' }],
            ['our zine launches Monday', 'product-seeding', { slots: { thing: 'zine' } }],
            ['pie at the Old Bell, £9, book ahead', 'store-review', { form: 'review' }],
        ],
    ],
    [
        'parts after a heading are items',
        [
            [
                'before a long hike: eat well, pack socks',
                'talking-head',
                { items: [{ said: 'eat well' }, { said: 'pack socks' }] },
            ],
            [
                'how to steam leeks, trim them, low heat, lid on',
                'tutorial',
                { items: { length: 3 } },
            ],
            ['cork mat: light, grippy, $30', 'product-seeding', { items: [] }],
        ],
    ],
    [
        'the subject is named plainly',
        [
            [
                'llama trekking',
                'store-review',
                { form: 'review', kind: 'skill', slots: { 'thing.the': 'llama trekking' } },
            ],
            [
                'day in the life of a porter in Leeds',
                null,
                { slots: { topic: 'a day as a porter' } },
            ],
            ['wanderlust', 'talking-head', { slots: { 'thing.the': 'wanderlust' } }],
            ['what zinc really does', 'talking-head', { slots: { topic: 'zinc' } }],
            [
                'why I sold my van for a tent and two bikes',
                null,
                { slots: { topic: 'selling my van' } },
            ],
            ['trombone lessons, $20', null, { slots: { 'thing.short': 'the trombone lessons' } }],
        ],
    ],
    [
        'requests and warnings are told apart',
        [
            [
                'the cat shelter needs old towels',
                null,
                { traits: expect.arrayContaining(['notice:appeal']) },
            ],
            [
                '3 habits to quit before exams',
                null,
                { traits: expect.arrayContaining(['list:mistakes']) },
            ],
            [
                '4 novels for people who hate endings',
                null,
                { traits: expect.arrayContaining(['list:picks']) },
            ],
        ],
    ],
    [
        'a word in passing chooses no kit',
        [
            ['a judge finds a photo in her robe', 'twist-drama', { kit: null }],
            ['never throw bread at swans', null, { kit: null }],
            ['a kettle that packs like a suitcase', 'product-seeding', { kit: 'cooking' }],
        ],
    ],
    [
        'places and props come from the idea',
        [
            ['when someone sings on the bus', 'comedy', { slots: { location: 'Bus' } }],
            ['how to descale a shower head', null, { slots: { location: 'Bathroom' } }],
            [
                'my uncle hides his theremin behind the fridge',
                null,
                { props: [{ word: 'theremin' }, { word: 'fridge' }] },
            ],
        ],
    ],
    [
        'verbs and nouns are told apart',
        [
            [
                'our camp stool folds flat enough for a tote',
                'product-seeding',
                { slots: { thing: 'camp stool' } },
            ],
            ['Rowing for beginners, Mondays, $10', 'product-seeding', { form: 'service' }],
            ['pasta night, $30 a head', 'product-seeding', { form: 'service' }],
            ['fix screen flicker', 'tutorial', { slots: { task: 'fix screen flicker' } }],
            ['how to back up a phone', null, { slots: { task: 'back up a phone' } }],
            [
                "turning nan's scarves into a cushion",
                'before-after',
                { slots: { thing: 'scarves' } },
            ],
            ["don't dye your hair right before a swim", null, { slots: { thing: 'hair' } }],
            ['choir starts June 3, all welcome', null, { form: 'notice' }],
            ["how to brush my cat's hair", null, { kit: 'cats' }],
            [
                'A nurse helps a boy. Ten years later he is her doctor',
                'twist-drama',
                { slots: { twist: 'ten years later he is her doctor' } },
            ],
        ],
    ],
    [
        'a command or a question keeps its sense',
        [
            ['how to not burn toast', null, { slots: { task: 'avoid burning toast' } }],
            ['can I freeze hummus?', 'tutorial', { slots: { task: 'freeze hummus' } }],
            ['my scones are always flat', 'tutorial', { slots: { task: 'fix my scones' } }],
            [
                'avoid these 4 plants',
                null,
                { count: 4, traits: expect.arrayContaining(['list:mistakes']) },
            ],
            ['help us mend the village hall', null, { form: 'notice' }],
            ['building a bench', 'before-after', { form: 'change' }],
        ],
    ],
    [
        'facts keep their sense',
        [
            [
                'harbour hotel, $6 waffles',
                'store-review',
                { facts: [{ said: 'they do $6 waffles' }] },
            ],
            [
                'our mop really gets into tight corners',
                null,
                { facts: [{ said: 'it really gets into tight corners' }] },
            ],
            ['a steel pan that beats the expensive ones', null, { facts: [{ kind: 'detail' }] }],
            [
                "repainting my parents' old van",
                'before-after',
                { slots: { 'thing.short': "my parents' van" } },
            ],
        ],
    ],
    [
        'a fragment finds its form',
        [
            ['not all moss is bad', 'talking-head', { slots: { claim: 'not all moss is bad' } }],
            [
                'before you hire a van',
                null,
                { form: 'statement', slots: { topic: 'hiring a van' } },
            ],
            ['back up your laptop', 'tutorial', { slots: { task: 'back up your laptop' } }],
            ['hem curtains without pins', null, { form: 'howto' }],
            [
                'in praise of tinned peas',
                null,
                { form: 'statement', slots: { topic: 'tinned peas' } },
            ],
            ['when the train stops and nobody moves', 'comedy', { slots: { location: 'Train' } }],
            ['our album lands Friday', null, { form: 'thing' }],
            [
                'a magic trick to amaze your aunt',
                'tutorial',
                { slots: { task: 'do a magic trick' } },
            ],
            [
                'now taking orders for mince pies',
                null,
                { form: 'thing', slots: { thing: 'mince pies' } },
            ],
            [
                'cookie boxes 4 for $10 pickup only',
                'product-seeding',
                { facts: [{ text: '4 for $10' }, { text: 'pickup only' }] },
            ],
            ['the $8 manicure', 'store-review', { form: 'review' }],
            ['two shifts and no lunch', 'day-in-life', { form: 'routine' }],
            ['the 5 hour rule', null, { slots: { 'thing.short': 'the 5 hour rule' } }],
        ],
    ],
    [
        'a reason or a discovery is the twist',
        [
            [
                'a porter stays late because his wife cleans the lobby',
                'twist-drama',
                { slots: { twist: 'his wife cleans the lobby' } },
            ],
            [
                'a chef opens a letter and realises she wrote it',
                'twist-drama',
                { slots: { twist: 'she wrote it' } },
            ],
            [
                'the coach is the one mending our kit',
                'twist-drama',
                { slots: { twist: 'the coach is the one mending our kit' } },
            ],
        ],
    ],
])('%s', (_, cases) => {
    test.each(cases)('%s', (idea, template, brief) => {
        expect(pack.read(idea, template)).toMatchObject(brief);
    });
});

test.each(['how to fold a paper plane', 'why buses come in threes', 'my niece wants a castle'])(
    '"%s" implies no place',
    (idea) => {
        expect(pack.read(idea).slots.location).toBeUndefined();
    },
);
