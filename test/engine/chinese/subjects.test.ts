import { describeReadings } from '../describeReadings';
import { read } from './reader';

test('a long topic gives its most telling word as the subject', () => {
    expect(read('为什么明明很累还是会失眠').subject).toBe('失眠');
});

describeReadings('a topic or a keyword is whole', read, [
    ['50岁学游泳一点都不晚', null, { slots: { topic: '50岁学游泳' } }],
    ['我哥又迷路了', null, { keywords: expect.arrayContaining(['哥哥']) }],
]);

test('a hashtag is never part of a word', () => {
    expect(read('去气象局参观').keywords).not.toContain('气象');
});

test('props are portable, and are found at the end of a long text', () => {
    const { props } = read(`${'你在厨房里走来走去。'.repeat(400)}最后拿起剪刀。`);
    expect(props).toEqual([{ name: '剪刀', word: '剪刀' }]);
});
