import { describeReadings } from '../describeReadings';
import { read } from './reader';

test('a twist stays out of everything else', () => {
    const { slots, ...rest } = read('我爸每晚偷偷溜出去，没想到他竟然在跳广场舞');
    const { twist, 'twist.you': _, ...others } = slots;
    expect(twist).toBe('他在跳广场舞');
    expect(JSON.stringify([others, rest])).not.toMatch(/广场舞|dance/);
});

describeReadings('a drama is cut where it reveals something', read, [
    ['天天来蹭饭的大爷竟是房东', 'twist-drama', { slots: { twist: '大爷是房东' } }],
    [
        '同桌总抢我的橡皮，转学那天才知道她想留个纪念',
        'twist-drama',
        { slots: { premise: '同桌总抢我的橡皮', twist: '她想留个纪念' } },
    ],
    [
        '来修水管的师傅是我的小学老师',
        'twist-drama',
        { form: 'plot', slots: { twist: '师傅是我的小学老师' } },
    ],
    [
        '保安拦下一个老头，经理跑来叫了他一声爸',
        'twist-drama',
        { slots: { title: '保安拦下一个老头' } },
    ],
    ['天天帮我的大爷，背地里替我交了房租', 'twist-drama', { slots: { cast: '大爷' } }],
]);

describeReadings('a twist needs no verb before it', read, [
    ['小区里最瘦的大叔竟是举重冠军', 'twist-drama', { slots: { twist: '大叔是举重冠军' } }],
    ['阁楼总有响声，装了监控发现是猫', 'twist-drama', { slots: { twist: '是猫' } }],
]);
