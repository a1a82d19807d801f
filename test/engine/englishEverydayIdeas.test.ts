import { pack } from '@/content/en';

describe.each([
    [
        'a verb is not taken for a noun, nor a noun for a verb',
        [
            [
                'unbend a fork',
                'tutorial',
                { form: 'howto', slots: { 'task.ing': 'unbending a fork' } },
            ],
            ["what's the neatest way to destone a peach?", null, { form: 'howto' }],
            ['our tents zip at both ends', 'product-seeding', { slots: { thing: 'tents' } }],
            ['gifting etiquette', null, { form: 'thing', slots: { topic: 'gifting etiquette' } }],
            ['the porter fixes the clock at night', 'twist-drama', { form: 'plot' }],
            ['how to stop pasta clumping', null, { slots: { thing: 'pasta' } }],
            ['if my shoes left notes', 'comedy', { form: 'whatif' }],
        ],
    ],
    [
        'a thing is named whole, and is of the right kind',
        [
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
        ],
    ],
    [
        "a shop's brief is about what it sells",
        [
            ['Knit leg warmers, six colours, $18', null, { form: 'thing' }],
            [
                'Slip on sandals, vegan, $30',
                'product-seeding',
                { slots: { thing: 'slip-on sandals' } },
            ],
            ['we turn sails into backpacks', 'product-seeding', { slots: { thing: 'backpacks' } }],
            ['our blinds block light', 'product-seeding', { slots: { thing: 'blinds' } }],
            ['I teach cello at home', 'product-seeding', { slots: { thing: 'cello lessons' } }],
            ['I mend old clocks', 'product-seeding', { slots: { thing: 'clock repair service' } }],
            ['the peeler I never knew I needed', 'product-seeding', { form: 'thing' }],
        ],
    ],
    [
        'an announcement is a notice',
        [
            ['Bat walk on Friday, 8 to 10, bring a torch', null, { form: 'notice' }],
            ['Litter picking morning, Sunday 9am', null, { form: 'notice' }],
            ['Waiters wanted for August', null, { form: 'notice' }],
            ['church fete this Sunday', null, { form: 'notice' }],
            [
                'the chess club needs a volunteer driver',
                null,
                { slots: { role: 'volunteer driver' } },
            ],
            ['Found: a green wallet by the pond', null, { form: 'notice' }],
        ],
    ],
    [
        'the chosen template settles the form',
        [
            ['our Lakeside weekend: lovely pool, awful beds', 'store-review', { form: 'review' }],
            [
                'my shed is now a sauna',
                'before-after',
                { form: 'change', slots: { goal: 'a sauna' } },
            ],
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
        ],
    ],
    [
        'notes to the app are never spoken',
        [
            [
                'could you do one about how my goat hates rain',
                null,
                { slots: { premise: 'my goat hates rain' } },
            ],
            ['a day as a roofer, the unfiltered version', null, { facts: [] }],
            ['my night routine, nothing fancy', null, { facts: [] }],
            ['Porch makeover - part 3 [Ana Builds]', null, { facts: [] }],
            [
                'attic makeover, want to show the dust first and then the skylight',
                null,
                { facts: [], slots: { ending: 'the skylight' } },
            ],
        ],
    ],
    [
        'acronyms and names keep their capitals',
        [
            [
                'why my PIN is never a birthday',
                null,
                { slots: { title: 'Why my PIN is never a birthday' } },
            ],
            ['lost cat, answers to Mango', null, { facts: [{ text: 'answers to Mango' }] }],
        ],
    ],
])('%s', (_, cases) => {
    test.each(cases)('%s', (idea, template, brief) => {
        expect(pack.read(idea, template)).toMatchObject(brief);
    });
});

test.each(['I sketched a bus every day for a month', 'my boss has a problem'])(
    '"%s" names no thing to show',
    (idea) => {
        expect(pack.read(idea).slots.thing).toBeUndefined();
    },
);

test.each([
    ['city pool, not enough lanes', 'store-review', 'drawback'],
    ['city pool, only two lockers', 'store-review', 'drawback'],
    ['city pool, broken tiles', 'store-review', 'drawback'],
    ['roof repairs, broken tiles', 'product-seeding', 'detail'],
])('in "%s" under %s, the fact is a %s', (idea, template, kind) => {
    expect(pack.read(idea, template).facts).toMatchObject([{ kind }]);
});

test.each([
    ['a tailor sews a suit for a funeral', false],
    ['five years sober today', false],
    ['my gran loves death metal', false],
    ["what I wore to my dad's funeral", true],
    ['a teacher notices signs of abuse', true],
])('whether "%s" is sensitive: %s', (idea, isSensitive) => {
    expect(pack.read(idea).traits.includes('sensitive')).toBe(isSensitive);
});
