import { describeReadings } from '../describeReadings';
import { read } from './reader';

test.each([
    ['twist-drama', '保姆总往阁楼送饭，住在里面的是房主', 'plot', { twist: '住在里面的是房主' }],
    ['twist-drama', '男孩每天买两张车票。另一张留给了妹妹', 'plot', { twist: '另一张留给了妹妹' }],
    ['comedy', '我爸说要戒烟，改成嗑了三斤瓜子', 'situation', { turn: '改成嗑了三斤瓜子' }],
    ['before-after', '从180斤减到140斤', 'change', { goal: '140斤' }],
    ['before-after', '坚持跳绳两个月，轻了6斤', 'experiment', { turn: '轻了6斤' }],
    ['day-in-life', '乡镇兽医', 'routine', { role: '乡镇兽医' }],
    ['tutorial', '糖醋排骨', 'howto', { task: '做糖醋排骨' }],
    ['tutorial', '教奶奶发红包', 'howto', { task: '发红包' }],
    ['product-seeding', '终于找到不磨脚的凉鞋了', 'thing', { thing: '凉鞋' }],
    ['store-review', '昨天陪同事去了猫咖', 'review', { thing: '猫咖' }],
])('%s settles %s', (template, idea, form, slots) => {
    expect(read(idea, template)).toMatchObject({ form, slots, facts: [] });
});

describeReadings('a tutorial makes a task of a bare subject', read, [
    ['铁锅生锈处理', 'tutorial', { slots: { task: '处理铁锅生锈' } }],
    ['象棋', 'tutorial', { slots: { task: '玩象棋' } }],
    ['Excel一键排版', 'tutorial', { slots: { task: '用Excel一键排版' } }],
    ['自制豆浆', 'tutorial', { slots: { task: '自制豆浆' } }],
]);

describeReadings('a day or a makeover finds who or what it follows', read, [
    ['护士下了夜班都在干嘛', 'day-in-life', { form: 'routine', slots: { role: '护士' } }],
    ['给外婆换个发型', 'before-after', { slots: { cast: '外婆' } }],
    ['练书法第三年', 'before-after', { form: 'experiment', slots: { task: '练书法' } }],
]);

test.each([
    ['twist-drama', '我们店上新了蛋挞。每天十点出炉'],
    ['comedy', '保温杯能装一升，不漏水'],
    ['day-in-life', '老板总是画饼'],
    ['before-after', '新品口红，59元'],
    ['store-review', '我家猫把沙发抓坏了'],
])('%s gives way to %s', (template, idea) => {
    expect(read(idea, template)).toEqual(read(idea));
});

describeReadings('what goes wrong, and what only heads an idea', read, [
    ['烤蛋糕总是回缩', 'tutorial', { slots: { task: '搞定“烤蛋糕总是回缩”' } }],
    ['嘴上说不饿，其实吃了三碗', 'comedy', { form: 'situation' }],
    ['暑假上门喂猫，一次30', 'product-seeding', { form: 'service' }],
    ['暑假上门遛狗，一次30', 'product-seeding', { form: 'service' }],
    ['白衬衫发黄了怎么洗回来', 'tutorial', { slots: { task: '白衬衫发黄了怎么洗回来' } }],
    ['废弃猪圈改成书房', 'before-after', { slots: { thing: '废弃猪圈', goal: '书房' } }],
    ['花店店员上班vlog', 'day-in-life', { slots: { premise: '花店店员上班' } }],
    ['买车最后悔的3件事', null, { traits: ['list:mistakes'] }],
    ['【租房指南】如何看懂合同', null, { facts: [{ kind: 'subtitle', text: '租房指南' }] }],
    ['早起一个月，身体有什么变化', 'before-after', { facts: [{ kind: 'subtitle' }] }],
]);
