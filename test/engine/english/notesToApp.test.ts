import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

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
    expect(read(idea)).toMatchObject({ slots: { premise }, facts: [] });
});

describeReadings('notes to the app are never spoken', read, [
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
    [
        'something dark but funny about a tailor who sews at night',
        'twist-drama',
        { form: 'plot', slots: { premise: 'a tailor sews at night' } },
    ],
    [
        'not sure if this works but my goat hates rain',
        null,
        { slots: { premise: 'my goat hates rain' } },
    ],
    [
        'I sell mittens and need a video that feels cosy',
        null,
        { slots: { premise: 'I sell mittens' } },
    ],
]);

test('a wish to make a video, and a closing please, are not part of the idea', () => {
    expect(read("I'd love to do one on allotments").slots.title).toBe('Allotments');
    expect(read('Return your trolley please').slots.title).toBe('Return your trolley');
});

test('a suggested ending is a direction', () => {
    const idea = 'my aunt packs for every weather, and it could end with us missing the train';
    expect(read(idea)).toMatchObject({
        slots: { ending: 'you missing the train' },
        facts: [],
    });
});

test('a direction is kept apart from what is said', () => {
    const { slots, facts } = read('my uncle gives terrible directions, and end with me in a field');
    expect(slots).toMatchObject({
        premise: 'my uncle gives terrible directions',
        ending: 'you in a field',
    });
    expect(facts).toEqual([]);
});

test.each([
    'can u whip up a reel about my allotment',
    'would you mind helping me with a post about my allotment?',
    'my allotment. Turn that into a short for me',
    'my allotment, and the last shot is a marrow',
])('"%s" is about the allotment alone', (idea) => {
    expect(read(idea)).toMatchObject({ slots: { title: 'My allotment' }, facts: [] });
});

test('"the last shot is" leaves only the picture', () => {
    expect(read('my allotment, and the last shot is a marrow').slots.ending).toBe('a marrow');
});

test.each([
    'my shed was a tip and I cleared it, have some clips from before',
    "a shift on the ward, can't show the patients",
    'my uncle narrates his driving, we could both be in it',
    'been thinking about how we queue for everything, want to rant a bit',
])('nothing of the note in %j is kept', (idea) => {
    const { facts, items, slots } = read(idea);
    expect([...facts, ...items]).toEqual([]);
    expect(slots.title).not.toMatch(/clips|show|in it|thinking|rant/);
});
