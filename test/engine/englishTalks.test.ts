import { pack } from '@/content/en';

test.each([
    ['4 myths about owls', 'list:myths'],
    ['6 parking scams', 'list:warnings'],
    ['odd facts about moss', 'list:facts'],
    ['5 things to do in Ghent', 'list:places'],
    ['underrated beaches in Wales', 'list:places'],
    ['overrated picnic spots in Oslo', 'list:places'],
    ['songs that fix a bad mood', 'list:picks'],
    ['3 saving rules my aunt taught me', 'list:tips'],
])('"%s" is a %s', (idea, trait) => {
    expect(pack.read(idea)).toMatchObject({
        form: 'list',
        traits: expect.arrayContaining([trait]),
    });
});

test('a bare unit takes its subject from the words before it', () => {
    expect(pack.read('8 years of busking, 4 lessons').slots.list).toBe(
        'lessons from 8 years of busking',
    );
});

test('a saying is a claim', () => {
    expect(pack.read('less is more').slots.claim).toBe('less is more');
});

test('a wish to make a video, and a closing please, are not part of the idea', () => {
    expect(pack.read("I'd love to do one on allotments").slots.title).toBe('Allotments');
    expect(pack.read('Return your trolley please').slots.title).toBe('Return your trolley');
});

test.each([
    ['day as a roofer in a heatwave', { role: 'roofer', occasion: 'in a heatwave' }],
    ['deliver leaflets with me on my scooter', { occasion: 'on my scooter' }],
    ['welder on a night shift', { sentence: "I'm a welder on a night shift" }],
    ["florist's Friday", { role: 'florist', sentence: "I'm a florist" }],
])('the day "%s" keeps what sets it apart', (idea, slots) => {
    expect(pack.read(idea, 'day-in-life').slots).toMatchObject(slots);
});

test('"in my life" is no occasion', () => {
    expect(pack.read('day in my life as a roofer', 'day-in-life').slots.occasion).toBeUndefined();
});

test('the parts of a day get the articles that they were typed without', () => {
    const { items } = pack.read('Thursday, museum, long walk, noodles, swim', 'day-in-life');
    expect(items.map(({ said }) => said)).toEqual([
        'the museum',
        'a long walk',
        'noodles',
        'a swim',
    ]);
});
