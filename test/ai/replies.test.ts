import { fillBlanks, openBlanks } from '@/domain/blanks';
import { captionFits } from '@/domain/caption';
import { LENGTHS, PLATFORMS } from '@/domain/options';
import { SCENE_COUNTS, totalSeconds } from '@/domain/pacing';
import { SECTION_KINDS } from '@/domain/script';

import { sample } from '../document/sample';
import { expectFailure, replyWith, withFakeProvider } from './support';

const ai = withFakeProvider();

const hook = (line) => ({ line, framing: 'close', action: 'Wave.', overlay: '' });
const scene = (index, seconds) => ({
    index,
    heading: `Part ${index}`,
    summary: 'It goes on.',
    seconds,
});
const shot = (sceneIndex, line = 'Look.', framing = 'wide') => ({
    sceneIndex,
    framing,
    action: 'Point.',
    line,
});
const openingWith = (...first) => ({ shots: [shot(1, ...first), shot(2), shot(3)] });
const texts = (items) => items.map((item) => item.text);
const price = { token: '[price]', question: 'How much?', seconds: 1 };

function written(changes, options) {
    ai.fake.answerWith(replyWith(changes));
    return ai.write({ options });
}

function rewritten(kind, changes, script) {
    ai.fake.answerWith(replyWith(changes));
    return ai.rewrite(kind, script);
}

describe('a whole script', () => {
    test.each(LENGTHS)(
        'fills %i s and carries nothing of the Instant engine',
        async (lengthSec) => {
            const script = await ai.write({ options: { lengthSec } });

            expect(totalSeconds(script.scenes)).toBe(lengthSec);
            expect(script.plan).toBeNull();
            expect(script.scenes.map(({ beat }) => beat)).toEqual(
                Array(SCENE_COUNTS[lengthSec]).fill(null),
            );
            expect(script.shots).toMatchObject(
                script.scenes.map(({ id }) => ({ sceneId: id, props: [], place: null })),
            );
        },
    );

    test.each([
        [
            'prose with braces around a fence',
            (json) => `See {this}:\n\`\`\`\n${json}\n\`\`\`\n{end}`,
        ],
        ['thinking without its opening tag', (json) => `Maybe {"a": 1}.</think>${json}`],
        ['a byte order mark', (json) => `\ufeff${json}`],
    ])('is read through %s', async (_, wrap) => {
        ai.fake.answerWith({ text: wrap(replyWith({ caption: 'Found' }).text) });
        expect((await ai.write()).caption).toBe('Found');
    });

    test('is not taken from thinking that never ended', async () => {
        ai.fake.answerWith({ text: `<think>${replyWith({}).text}` });
        await expectFailure(ai.write(), 'invalid-reply');
    });

    test.each([
        [
            [3, 5, 4],
            [3, 5, 4],
        ],
        [
            [10, 20, 10],
            [3, 6, 3],
        ],
        [
            ['2.5', '5', 2.5],
            [3, 6, 3],
        ],
        [
            [0, -4, 'soon'],
            [4, 4, 4],
        ],
        [
            [1e300, null, 1],
            [8, 2, 2],
        ],
    ])('has the seconds %j mended to %j', async (given, mended) => {
        const { scenes } = await written({
            scenes: given.map((seconds, at) => scene(at + 1, seconds)),
        });
        expect(scenes.map(({ seconds }) => seconds)).toEqual(mended);
    });

    test('moves seconds to a scene whose lines need them', async () => {
        const { scenes } = await written(openingWith('wheel '.repeat(15)));
        expect(scenes.map(({ seconds }) => seconds)).toEqual([7, 3, 2]);
    });

    test('has scenes and shots put in order, also when counted from zero', async () => {
        const script = await written({
            scenes: [scene(2, 4), scene(0, 4), scene(1, 4)],
            shots: [shot(2, 'D'), shot(0, 'A'), shot(1, 'C'), shot(0, 'B')],
        });
        const headingOf = ({ sceneId }) => script.scenes.find(({ id }) => id === sceneId).heading;
        expect(script.shots.map((entry) => `${headingOf(entry)}${entry.line}`)).toEqual([
            'Part 0A',
            'Part 0B',
            'Part 1C',
            'Part 2D',
        ]);
    });

    test.each([
        ['Close-Up', 'close'],
        ['extreme closeup', 'extreme-close'],
        ['OVER_THE_SHOULDER', 'over-shoulder'],
        ['Wide shot', 'wide'],
    ])('reads the framing %j as %s', async (given, framing) => {
        expect((await written(openingWith('Look.', given))).shots[0].framing).toBe(framing);
    });

    test.each([
        ['It is **so** *good*.', 'It is so good.'],
        ['***Wow***, __look__ _here_.', 'Wow, look here.'],
        ['**Very *very* nice** and **so *fast***', 'Very very nice and so fast'],
        ['> Press `go`, ~~now~~.', 'Press go, now.'],
        ['- See [us](https://example.com).', 'See us.'],
        ['## One\nline', 'One line'],
        ['真的**很快**，*马上*好', '真的很快，马上好'],
        ['2*3*4 or 5 * 6', '2*3*4 or 5 * 6'],
        ['#1 is @_my_shop_', '#1 is @_my_shop_'],
        ['-5 out, f*** it', '-5 out, f*** it'],
    ])('has the line %j spoken as %j', async (given, line) => {
        expect((await written(openingWith(given))).shots[0].line).toBe(line);
    });

    test('has its tags normalised', async () => {
        const { hashtags } = await written({
            hashtags: ['bike life', '＃Fun #fun', '#साइकिल!', '#', '#a #b #c'],
        });
        expect(texts(hashtags)).toEqual(['#bikelife', '#Fun', '#साइकिल', '#a', '#b']);
    });

    test.each(PLATFORMS)('has a long caption fitted to %s', async (platform) => {
        const { caption, hashtags } = await written(
            { caption: 'Ride home 🚲 '.repeat(200) },
            { platform },
        );
        expect(caption).toMatch(/^Ride home 🚲 Ride/);
        expect(captionFits(caption, platform, texts(hashtags))).toBe(true);
    });

    test('keeps the blanks that its text uses', async () => {
        const { blanks } = await written({
            ...openingWith('Only [price].'),
            blanks: [{ ...price, token: 'price' }, price, { ...price, token: '[unused]' }],
        });
        expect(blanks).toEqual([{ ...price, answer: null }]);
    });

    test('keeps a hook that runs over by less than the estimate’s error', async () => {
        const line = 'Flat tyre on the way in? You can still ride home today.';
        expect((await written({ hook: hook(line) })).hook.line).toBe(line);
    });

    test.each([
        ['too many scenes', { scenes: [1, 2, 3, 4].map((index) => scene(index, 3)) }],
        ['a scene without a shot', { shots: [shot(1), shot(3)] }],
        ['four shots in a scene', { shots: [1, 1, 1, 1, 2, 3].map((index) => shot(index)) }],
        ['a shot without a scene', { shots: [1, 2, 3, 9].map((index) => shot(index)) }],
        ['a shot without a line', openingWith(' \u200b')],
        ['an unknown framing', openingWith('Look.', 'drone')],
        ['more speech than time', openingWith('wheel '.repeat(50))],
        ['a hook far past 3 s', { hook: hook('wheel '.repeat(10)) }],
        ['a blank in the hook', { hook: hook('Only [price].'), blanks: [price] }],
        ['two different tags', { hashtags: ['#a', '#A', '#b'] }],
        ['no caption', { caption: '' }],
        ['no checklist', { checklist: [''] }],
        ['a field past the editor’s limit', { props: ['x'.repeat(5001)] }],
    ])('with %s is invalid after one retry', async (_, changes) => {
        await expectFailure(written(changes), 'invalid-reply');
        expect(ai.fake.requests).toHaveLength(2);
    });
});

describe('one section', () => {
    test.each(SECTION_KINDS)('a new %s replaces that section alone', async (kind) => {
        const before = JSON.stringify(sample);
        const next = await rewritten(kind, {});

        expect(next[kind]).not.toEqual(sample[kind]);
        expect({ ...next, [kind]: sample[kind] }).toEqual(JSON.parse(before));
    });

    test('new scenes keep the current count and ids, and sum to the length again', async () => {
        const { scenes } = await ai.rewrite('scenes', {
            ...sample,
            scenes: sample.scenes.slice(1),
        });
        expect(scenes).toMatchObject([
            { id: 'b', seconds: 6 },
            { id: 'c', seconds: 6 },
        ]);
    });

    test('emptied scenes get the usual count, and no shots are asked for', async () => {
        const emptied = { ...sample, scenes: [], shots: [] };
        expect((await ai.rewrite('shots', emptied)).shots).toEqual([]);
        expect((await ai.rewrite('scenes', emptied)).scenes).toHaveLength(3);
        expect(ai.fake.requests).toHaveLength(1);
    });

    test('checklist items that come back keep their ticks', async () => {
        const { checklist } = await rewritten('checklist', {
            checklist: ['Sweep', '- [ ] Wipe the lens'],
        });
        expect(checklist.map(({ done }) => done)).toEqual([false, true]);
    });

    test('an answer already given is written in, and a new blank is asked', async () => {
        const day = { token: '[day]', question: 'Which day?', seconds: 1 };
        const answered = fillBlanks(sample, { '[price]': '£9' });
        const next = await rewritten(
            'caption',
            { caption: '[price] on [day]', blanks: [day] },
            answered,
        );

        expect(next.caption).toBe('£9 on [day]');
        expect(openBlanks(next)).toEqual([{ ...day, answer: null }]);
    });

    test('a long answer of the user’s is not held against the model', async () => {
        const answer = 'that depends on the wheel and on how many holes we happen to find in it';
        const answered = fillBlanks(sample, { '[price]': answer });
        const { shots } = await rewritten('shots', openingWith('Well, [price].'), answered);
        expect(shots[0].line).toBe(`Well, ${answer}.`);
    });

    test.each([
        ['shots', 'overrun their scene', openingWith('wheel '.repeat(15))],
        ['props', 'are the same as before', { props: texts(sample.props) }],
        [
            'hashtags',
            'crowd out the caption',
            { hashtags: ['a', 'b', 'c'].map((tag) => tag.repeat(800)) },
        ],
    ])('%s that %s are invalid', async (kind, _, changes) => {
        await expectFailure(rewritten(kind, changes), 'invalid-reply');
    });
});
