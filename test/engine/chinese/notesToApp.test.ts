import { describeReadings } from '../describeReadings';
import { read } from './reader';

test.each([
    '脚本：我爸学会了做饭',
    '我爸学会了做饭，不知道咋写',
    '想要个温馨点的，我爸学会了做饭',
    '我爸学会了做饭，想给他拍一条但是别太严肃',
    '能不能写个我爸学会了做饭的段子',
    '就是想拍那种我爸学会了做饭的感觉',
    '想做一个视频大概就是我爸学会了做饭',
    '要一条搞笑视频，我爸学会了做饭，越离谱越好',
    '我爸学会了做饭，60秒以内，配个欢快的音乐',
    '我爸学会了做饭，语气别太凶，讲得慢一点',
    '家人们谁懂啊，我爸学会了做饭',
])('the note to the app in %s is dropped', (idea) => {
    expect(read(idea)).toEqual(read('我爸学会了做饭'));
});

test('talk to the app is dropped', () => {
    const brief = read('帮我写个卖手工皂的，泡沫很细，别太官方', 'product-seeding');
    expect(brief.slots.thing).toBe('手工皂');
    expect(JSON.stringify(brief)).not.toMatch(/帮我|官方/);
});

test('a direction is not spoken', () => {
    const { slots, facts } = read('我弟偷吃我的薯片，结尾拍我的表情');
    expect(slots).toMatchObject({ premise: '我弟偷吃我的薯片', ending: '拍你的表情' });
    expect(facts).toEqual([]);
});

describeReadings('a suggested ending is a direction', read, [
    ['我弟藏零食，最后可以是被狗叼走', null, { slots: { ending: '被狗叼走' }, facts: [] }],
]);

test.each(['准备写一本小说', '拍一条视频需要多久'])('%s is no request', (idea) => {
    expect(read(idea).slots.title).toBe(idea);
});

test.each(['给我的花店写一条', '我的花店，能给整个短视频脚本不', '我的花店，谢谢啦'])(
    '%s is about the shop alone',
    (idea) => {
        expect(read(idea)).toMatchObject({ slots: { title: '我的花店' }, facts: [] });
    },
);
