import { pack } from '@/content/en';

const { read } = pack;
const spoken = (idea, template) => read(idea, template).facts.map(({ text, said = text }) => said);

test.each([
    ['our cobbler van, heels mended at your door', 'you get heels mended at your door'],
    ['my payroll service, small charities', "it's for small charities"],
    ['cotton pads, last about a year', 'they last about a year'],
    ['cello lessons, Sunday afternoons', "it's on Sunday afternoons"],
    ['French tutoring, grammar and conversation', 'it covers grammar and conversation'],
    ['plum jam, ships Friday', 'it ships Friday'],
    ['oven cleaning, first visit half price', 'the first visit is half price'],
    ['gutter cleaning, 3 bed house £70', 'a 3 bed house is £70'],
    ['piano lessons, 30 min sessions', 'you get 30 minute sessions'],
    ['felt hats, only 4 left', 'there are only 4 left'],
])('the pitch "%s" says "%s"', (idea, said) => {
    expect(spoken(idea, 'product-seeding')).toContain(said);
});

test.each([
    ['falafel stand, vegan options', 'detail', 'there are vegan options'],
    ['ferry review: left early', 'detail', 'it left early'],
    ['tyre shop review: free tea', 'detail', "there's free tea"],
    ['hostel review: pillow too thin', 'drawback', 'the pillow is too thin'],
    ['harbour cafe, 8-3 daily', 'terms', "it's open 8-3 daily"],
])('the review "%s" has the %s "%s"', (idea, kind, said) => {
    expect(read(idea, 'store-review').facts).toMatchObject([{ kind, said }]);
});

test.each([
    ['Closed Friday for stocktaking', "we're closed Friday for stocktaking"],
    ['pastry chef wanted', 'we need a pastry chef'],
    ['church fete this Sunday', "there's a church fete this Sunday"],
    ['missing ferret, last seen by the canal', "we're looking for a missing ferret"],
])('the notice "%s" is announced as "%s"', (idea, sentence) => {
    expect(read(idea).slots.sentence).toBe(sentence);
});

test.each([
    ['steam 6 mins', 'steam for 6 minutes'],
    ['20 mins under the grill', 'give it 20 minutes under the grill'],
    ['lid off', 'take the lid off'],
    ['2 tbsp honey', 'add 2 tbsp of honey'],
    ['really hot wok', 'use a really hot wok'],
    ['freezer overnight', 'leave it in the freezer overnight'],
    ['parsley last', 'finish with the parsley'],
])('the step "%s" is said "%s"', (step, said) => {
    const { items } = read(`Leek soup: wash the leeks, ${step}, serve`, 'tutorial');
    expect(items[1]).toMatchObject({ said, shape: 'command' });
});

test('a listed question keeps its mark', () => {
    const { items } = read('2 questions for a builder: when can you start, what will it cost');
    expect(items.map(({ said }) => said)).toEqual(['when can you start?', 'what will it cost?']);
});

test.each([
    ['my uncle names his tractors and i want to make something about that, might be sweet'],
    ["no idea where this is going but my uncle names his tractors, he's fine being filmed"],
    ['my uncle names his tractors, i have some clips of him, need more followers'],
])('of "%s", nothing said to the app is kept', (idea) => {
    expect(read(idea)).toMatchObject({
        slots: { premise: 'my uncle names his tractors' },
        facts: [],
    });
});

test('examples are items, and a planned last shot is the ending', () => {
    const idea =
        "a video where i show all my hats, like the beret and the fez, and at the end i'm buying a cap";
    expect(read(idea)).toMatchObject({
        slots: { premise: 'all my hats', ending: 'you buying a cap' },
        items: [{ said: 'the beret' }, { said: 'the fez' }],
    });
});

test('a level of skill is the audience', () => {
    expect(read('how to darn a sock, absolute beginner')).toMatchObject({
        slots: { audience: 'absolute beginners' },
        facts: [],
    });
});

test.each([
    ['our flask has a wide lid so you can add ice', 'has a wide lid', 'you can add ice'],
    ['our rug is reversible, so it lasts longer', 'is reversible', 'it lasts longer'],
    ['we make coats with big pockets so a book fits', 'have big pockets', 'a book fits'],
    ['our kettle boils so fast', 'boils so fast', undefined],
])('"%s" has a feat and its benefit', (idea, feat, benefit) => {
    const { slots } = read(idea, 'product-seeding');
    expect([slots.feat, slots.benefit]).toEqual([feat, benefit]);
});

test.each([
    ["As a roofer, here's what I'd never do: work wet, skip the harness", true],
    ["3 shoes I'd never buy", true],
    ['3 things I never knew about bees', false],
])('"%s" lists what the speaker would never do: %s', (idea, isVow) => {
    const { form, traits } = read(idea);
    expect([form, traits.includes('list:never')]).toEqual(['list', isVow]);
});

test.each([
    ['budget app, tracks subscriptions, $3', 'product-seeding', 'it tracks subscriptions'],
    ['fresh pies, collect Fridays', 'product-seeding', undefined],
    ['beach cafe, soggy toast', 'store-review', 'the toast is soggy'],
])('the first note of %j', (idea, template, said) => {
    expect(read(idea, template).facts[0].said).toBe(said);
});

test('a step may open with a verb that is also an adjective', () => {
    const { items } = read('clean a wok: rinse it, dry on the hob, oil it', 'tutorial');
    expect(items[1].said).toBe('dry on the hob');
});

test.each([
    ['milkshake bar, way too loud', 'store-review', "it's way too loud"],
    ['candle making kit: wick, wax, tin', 'product-seeding', 'you get a wick'],
    ['payroll for cafes, fixed monthly fee', 'product-seeding', "there's a fixed monthly fee"],
])('%j opens its notes with a whole sentence', (idea, template, said) => {
    expect(read(idea, template).facts[0].said).toBe(said);
});

test.each([
    ['ironing service, collected Mondays', 'product-seeding', "it's all collected Mondays"],
    ['roadside diner: best pancakes, slow', 'store-review', 'they have the best pancakes'],
    ['nail bar: kept pushing extras, nice chairs', 'store-review', 'they kept pushing extras'],
])('the first note of %j has a subject', (idea, template, said) => {
    expect(read(idea, template).facts[0].said).toBe(said);
});
