import { pack } from '@/content/en';

test.each([
    ['i want a video where i talk about my first job', 'my first job'],
    [
        'so my idea is my goat runs the farm, something like that but sillier',
        'my goat runs the farm',
    ],
    [
        'not sure how to put this but i want to explain why I left, without sounding rude',
        'why I left',
    ],
    ['ok hear me out, a video where my shoes gossip', 'my shoes gossip'],
    ['need something for instagram about our soup, keep it simple', 'our soup'],
    ['hi there so i need a video about my bees', 'my bees'],
    ['video about my shed but make it look epic', 'my shed'],
    ['Why I Left The Choir | Honest Talk', 'why I left the choir'],
    ['So... We Bought A Barge', 'we bought a barge'],
    ['Did the mud mask do anything?', 'did the mud mask do anything?'],
    ['trams vs buses, honestly', 'trams vs buses'],
    ["I Sold My Boat (Here's Why)", 'I sold my boat'],
    ['[Homemade] Leek Pie', 'leek pie'],
    ['Porch Makeover | Satisfying Timelapse', 'porch makeover'],
    ['Spreadsheets: How To Sort A List', 'how to sort a list'],
    ['AITA for hiding the remote?', 'am I wrong for hiding the remote?'],
])('of "%s", only "%s" is spoken', (idea, premise) => {
    expect(pack.read(idea)).toMatchObject({ slots: { premise }, facts: [] });
});

test('a suggested ending is a direction', () => {
    const idea = 'my aunt packs for every weather, and it could end with us missing the train';
    expect(pack.read(idea)).toMatchObject({
        slots: { ending: 'you missing the train' },
        facts: [],
    });
});

test.each([
    ['the mill closed but I still hear the wheel', undefined],
    ['a woman buys an old coat and there is a key inside', undefined],
    ['A boy skips lunch. Everyone thinks he is broke but he feeds a stray', 'he feeds a stray'],
    ['A man hates the church bell. When it breaks he misses it', 'when it breaks he misses it'],
    ['A baker undercharges a girl. Turns out her gran once hid him', 'her gran once hid him'],
    ['Boy Mocks A Busker, Then Learns The Truth', undefined],
])('the twist of "%s" is %j', (idea, twist) => {
    expect(pack.read(idea, 'twist-drama').slots.twist).toBe(twist);
});

const owner = { traits: expect.arrayContaining(['owner']) };

test.each([
    ['honest take on the night ferry', 'store-review', { slots: { thing: 'night ferry' } }],
    [
        'little soup and sandwich shop, $6',
        'store-review',
        { slots: { 'thing.short': 'the sandwich shop' } },
    ],
    ['falafel window by the park', 'store-review', { kind: 'eatery' }],
    ['caravan site review', 'store-review', { kind: 'stay' }],
    [
        'our apron ties at the front so it fits anyone',
        'product-seeding',
        { slots: { thing: 'apron' } },
    ],
    ['pencil case with a ruler in the lid', 'product-seeding', { slots: { thing: 'pencil case' } }],
    ['my app finds a free desk', 'product-seeding', owner],
    ['my scar cover up', 'before-after', { slots: { thing: 'scar' } }],
    ['scruffy terrier full groom', 'before-after', { kind: 'pet' }],
    ['Menu update: soup is off until spring', null, { form: 'notice' }],
    ['Our deli turns 5 on Friday', null, { form: 'notice' }],
    ['turning the nook by the door into a bench', 'before-after', { slots: { goal: 'a bench' } }],
    [
        'making a skirt out of old sheets',
        'before-after',
        { slots: { thing: 'old sheets', goal: 'a skirt' } },
    ],
    ['hiring vs buying a suit', 'talking-head', { slots: { a: 'hiring a suit' } }],
    ['cheap vs expensive paint', null, { slots: { a: 'cheap paint' } }],
    ['my app plans walks from your door', 'product-seeding', { slots: { thing: 'app' } }],
    ['The Odd Story Of The Stapler', null, { slots: { topic: 'the stapler' } }],
    ['camera case with a spare lid', 'product-seeding', { slots: { thing: 'camera case' } }],
    ['$2 vs $40 pizza', null, { slots: { a: 'the $2 pizza' } }],
    ['my first bowl vs bowl 80', 'before-after', { slots: { b: 'bowl 80' } }],
    ['my uncle vs the voice assistant', 'comedy', { slots: { cast: 'my uncle' } }],
    ['the trick to fluffy rice', 'tutorial', { slots: { task: 'make fluffy rice' } }],
    ["Can't whistle? Start here", 'tutorial', { slots: { task: 'whistle' } }],
    [
        'my first fete as a judge',
        'day-in-life',
        { slots: { sentence: 'this is my first fete as a judge' } },
    ],
    [
        'our flask has a cup in the lid so you can share',
        'product-seeding',
        { slots: { 'angle.object': 'the cup' } },
    ],
    ["POV: dad's reversing into the garage", 'comedy', { slots: { cast: 'Dad' } }],
])('"%s" is read for what it is about', (idea, template, brief) => {
    expect(pack.read(idea, template)).toMatchObject(brief);
});

test.each([
    ['I went to work at 5 every morning for a month', 'before-after', 'gist'],
    ['Revise with me the evening before my exam', 'day-in-life', 'gist'],
    ['I ate at the oldest cafe on the main street', 'store-review', 'angle.object'],
    ['room 12', 'twist-drama', 'sentence'],
    ['Why I never lend tools to neighbours anymore', 'talking-head', 'spark'],
])('"%s" under %s has no %s', (idea, template, slot) => {
    expect(pack.read(idea, template).slots[slot]).toBeUndefined();
});

describe('what frames an idea', () => {
    test.each([
        ['could you make a short video about our candle workshop?', 'Our candle workshop'],
        ['POV: the kettle is slower than you lol', 'The kettle is slower than you'],
        ['TIFU by microwaving a fork', 'I messed up by microwaving a fork'],
        ['hwo to clean a matress', 'How to clean a mattress'],
        ['my ipad survived lisbon', 'My iPad survived Lisbon'],
        ['I carried ten litres of paint', 'I carried ten litres of paint'],
    ])('%s', (idea, title) => {
        expect(pack.read(idea).slots.title).toBe(title);
    });

    test('a direction is kept apart from what is said', () => {
        const { slots, facts } = pack.read(
            'my uncle gives terrible directions, and end with me in a field',
        );
        expect(slots).toMatchObject({
            premise: 'my uncle gives terrible directions',
            ending: 'you in a field',
        });
        expect(facts).toEqual([]);
    });
});
