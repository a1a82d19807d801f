import { pack } from '@/content/en';

test.each([
    ['6 parking scams', 'list:warnings'],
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

test.each([
    ['is a heat pump worth it', 'frame:worth'],
    ['Should cyclists pay road tax?', 'frame:debate'],
    ['how a zip works', 'frame:works'],
    ['why moss grows on one side', 'frame:cause'],
    ['what happens if you skip a dental check', 'frame:consequence'],
    ['history of the paperclip', 'frame:history'],
    ['how to tell if a roof is failing', 'frame:signs'],
    ['a letter to my teenage self', 'frame:younger'],
    ['how I beat my stammer', 'frame:overcame'],
    ['how I plan a week', 'frame:method'],
    ['why a violin costs so much', 'frame:cost'],
    ['what nobody tells you about boats', 'frame:untold'],
    ['Happy 30th birthday Sam', 'frame:tribute'],
    ['take the stairs', 'frame:urge'],
])('"%s" promises a talk with the %s', (idea, frame) => {
    expect(pack.read(idea, 'talking-head').traits).toContain(frame);
});

test.each(["don't take the stairs", 'stop ironing jeans', 'why I left the choir'])(
    '"%s" has no stock heading',
    (idea) => {
        expect(pack.read(idea, 'talking-head').traits).not.toContain('framed');
    },
);

test('a dated change is news', () => {
    expect(pack.read('The pool closes early from Monday').form).toBe('notice');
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
    ['deliver leaflets with me in the rain', { occasion: 'in the rain' }],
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
