import fc from 'fast-check';

import { TEMPLATE_IDS } from '@/domain/options';
import { tidyIdea } from '@/engine/read/tidyIdea';

import { describeReadings } from '../describeReadings';
import { missingSlots } from '../readerContract';
import { read } from './reader';

test.each([
    [
        '我们家的南瓜馒头',
        'thing',
        {
            'thing.this': '这个南瓜馒头',
            'thing.the': '我们家的南瓜馒头',
            'thing.you': '你们家的南瓜馒头',
            'thing.short': '馒头',
        },
    ],
    ['成人书法课，每周三晚上7点', 'service', { thing: '成人书法课' }],
    ['探店桥头那家刀削面', 'review', { 'thing.this': '这碗刀削面' }],
    ['桥头的茶馆值得去吗', 'review', { 'thing.this': '这家茶馆' }],
    ['如何用微波炉烤红薯', 'howto', { task: '用微波炉烤红薯', thing: '红薯' }],
    ['羽绒服怎么洗', 'howto', { task: '洗羽绒服', premise: '羽绒服怎么洗？' }],
    ['葱油饼的做法', 'howto', { task: '做葱油饼' }],
    ['背单词的四个误区', 'list', { list: '背单词的误区', unit: '误区', topic: '背单词' }],
    ['养猫还是养狗', 'comparison', { a: '养猫', b: '养狗' }],
    ['Kindle和iPad怎么选', 'comparison', { a: 'Kindle', b: 'iPad' }],
    ['连续21天不点外卖', 'experiment', { task: '不点外卖', span: '21天' }],
    ['把车库改成画室', 'change', { thing: '车库', goal: '画室' }],
    ['消防员的一天', 'routine', { role: '消防员' }],
    [
        '当我爸学会了网购',
        'situation',
        { setup: '我爸学会了网购', cast: '我爸', 'cast.you': '你爸爸' },
    ],
    ['假如冰箱会告状', 'whatif', { claim: '冰箱会告状' }],
    ['海水为什么是咸的', 'question', { question: '海水为什么是咸的' }],
    ['我把护照忘在出租车上了', 'event', { claim: '我把护照忘在出租车上了' }],
    ['我姐总是偷穿我的外套', 'statement', { cast: '我姐', 'deed.ing': '偷穿我的外套' }],
    ['爷爷每天给我写信', 'statement', { 'deed.ing': '给我写信' }],
    ['耳机进水了，千万别用吹风机', 'statement', { claim: '千万别用吹风机' }],
    ['花店招一名学徒', 'notice', { role: '学徒', venue: '花店' }],
])('%s is a %s', (idea, form, slots) => {
    expect(read(idea)).toMatchObject({ form, slots });
});

test.each(['the quick brown fox', 'qzx vbn', '猫がとても可愛いです'])(
    '%s is left as typed',
    (idea) => {
        expect(read(idea)).toMatchObject({ form: 'unknown', slots: { title: idea } });
    },
);

describeReadings('a count after a verb makes a list', read, [
    ['挑芒果看三点：颜色、软硬、气味', null, { form: 'list', count: 3 }],
    ['领养前问清楚三件事', null, { form: 'list', count: 3 }],
    ['买电脑必看四点', null, { slots: { topic: '买电脑' } }],
]);

describeReadings('an announcement is a notice', read, [
    ['话剧社招新', null, { form: 'notice', traits: expect.arrayContaining(['notice:event']) }],
    ['旧物交换周日在小区花园', null, { form: 'notice' }],
    ['便利店招早班兼职，20元一小时', null, { form: 'notice', slots: { role: '早班兼职' } }],
    ['本店中秋正常营业', null, { form: 'notice' }],
    ['乒乓球局缺一个人', null, { traits: expect.arrayContaining(['notice:event']) }],
]);

describeReadings('two sides make a comparison', read, [
    ['沙发买布的还是皮的', null, { form: 'comparison' }],
    ['练琴第一天vs第五年', 'before-after', { form: 'comparison', slots: { b: '第五年' } }],
    ['领养的小狗，刚到家vs两年后', 'before-after', { slots: { a: '刚到家' } }],
]);

describeReadings('a test is a review, and advice is a statement', read, [
    ['盲测四款薯片', null, { form: 'review', slots: { thing: '薯片' } }],
    ['兽医提醒：别给猫喝牛奶', null, { form: 'statement', slots: { claim: '别给猫喝牛奶' } }],
]);

const PIECES =
    '我|我妈|猫|老板|的|了|不|把|如何|还是|vs|当|假如|探店|坚持|改造|改成|没想到|结果|才发现|结尾|先|再|的一天|每天|做|洗|拿铁|厨房|跑步|方法|三步|41个|57天|68元|Zeta|，|，|：|、|？| |【|】|“|𠮷'.split(
        '|',
    );

test('any idea gets the slots of its form, and loses no number or name', () => {
    const ideas = fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 10 });
    fc.assert(
        fc.property(ideas, fc.constantFrom(null, ...TEMPLATE_IDS), (pieces, template) => {
            const { text } = tidyIdea(pieces.join(''));
            fc.pre(text !== '');
            const { form, slots, facts, items, subject } = read(text, template);
            expect(missingSlots({ form, slots })).toEqual([]);
            expect(slots.title).toContain(subject);
            const kept = JSON.stringify([
                slots.title,
                slots.premise,
                slots.twist,
                slots.turn,
                slots.ending,
                facts,
                items,
            ]);
            for (const value of text.match(/41|57|68|Zeta/g) ?? []) expect(kept).toContain(value);
        }),
        { seed: 7, numRuns: 3000 },
    );
});

describeReadings('announcements, lists and remedies with no label', read, [
    ['社区羽毛球赛开始报名', null, { form: 'notice' }],
    ['周五晚八点河边放烟花表演', null, { form: 'notice' }],
    ['下月起每碗面涨一块', null, { form: 'notice' }],
    ['露营要带的东西：头灯，防潮垫，垃圾袋', null, { form: 'list' }],
    ['皮鞋发霉了还能救吗', 'tutorial', { form: 'howto' }],
    ['这支防晒霜不粘手', 'product-seeding', { slots: { thing: '防晒霜' } }],
]);
