import { read } from './reader';

test.each([
    ['twist-drama', '阁楼锁了十年，夜里却有脚步声', 'twist'],
    ['twist-drama', '门口多了一双鞋。是谁放的？', 'twist'],
    ['store-review', '新开的茶馆，茶像白开水', 'feature'],
    ['tutorial', '不用剪刀拆开包装', 'object'],
    ['day-in-life', '下雪的周日，扫雪，炖汤', 'task'],
    ['before-after', '夜市买回来的绿萝，半年后爬满了墙', 'location'],
    [null, '当社恐遇到热情的司机', 'topic'],
    [null, '为什么我不再熬夜', 'sentence'],
    ['twist-drama', '信箱里多了一张没见过的照片', 'spark'],
])('%s: %s has no %s', (template, idea, slot) => {
    expect(read(idea, template).slots[slot]).toBeUndefined();
});
