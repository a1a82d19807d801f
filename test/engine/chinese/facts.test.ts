import { describeReadings } from '../describeReadings';
import { read } from './reader';

test.each(['，', ' ', ', '])('facts keep their kind and qualifier around "%s"', (comma) => {
    const idea = ['海盐拿铁', '16元起', '豆子是自己烘的', '第二杯半价', '就是有点甜'].join(comma);
    expect(read(idea).facts).toEqual([
        { kind: 'price', text: '16元起' },
        { kind: 'detail', text: '豆子是自己烘的', shape: 'sentence' },
        { kind: 'terms', text: '第二杯半价' },
        { kind: 'drawback', text: '有点甜' },
    ]);
});

describeReadings("a review's remarks are of the right kind", read, [
    [
        '山脚的客栈，风景绝了，空调不太行',
        'store-review',
        { slots: { feature: '风景绝了' }, facts: [{ kind: 'detail' }, { kind: 'drawback' }] },
    ],
    ['街角的面馆，卤肉饭15块', 'store-review', { facts: [{ kind: 'price', text: '卤肉饭15块' }] }],
    ['巷口的烤鸭，好吃到不行', 'store-review', { facts: [{ kind: 'detail' }] }],
]);
