import { describeReadings } from '../describeReadings';
import { read } from './reader';

const said = (...texts) => texts.map((text) => ({ said: text }));

test('listed steps become items', () => {
    const brief = read('凉面：先煮面，再过凉水，最后拌酱');
    expect(brief).toMatchObject({ form: 'howto', slots: { task: '做凉面' } });
    expect(brief.items.map((item) => item.said)).toEqual(['煮面', '过凉水', '拌酱']);
});

test('activities are the items of a day', () => {
    const { items } = read('花艺师，修枝，包花束', 'day-in-life');
    expect(items.map((item) => item.said)).toEqual(['修枝', '包花束']);
});

describeReadings('every step or part of a day is kept', read, [
    ['冷萃：磨豆，加水，最后让它泡一晚', 'tutorial', { items: said('磨豆', '加水', '让它泡一晚') }],
    [
        '七点开门，理货，收银，盘点',
        'day-in-life',
        { items: said('七点开门', '理货', '收银', '盘点') },
    ],
    ['放学后，打球，写作业', 'day-in-life', { items: said('打球', '写作业') }],
    ['傍晚六点，陪奶奶散步', 'day-in-life', { slots: { title: '傍晚六点，陪奶奶散步' } }],
]);

test('a step is an order, and the same words in a day are an activity', () => {
    expect(read('酸辣土豆丝：土豆切成丝，泡水，大火炒').items[0]).toMatchObject({
        said: '把土豆切成丝',
        shape: 'command',
        object: '土豆',
    });
    const day = read('卖花第3天：进货，剪枝，收摊，收入180', 'day-in-life');
    expect(day.items.map(({ said }) => said)).toEqual(['进货', '剪枝', '收摊']);
    expect(day.items[0].shape).toBe('activity');
});
