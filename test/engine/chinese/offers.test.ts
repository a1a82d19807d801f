import { describeReadings } from '../describeReadings';
import { read } from './reader';

describeReadings('an owner is known by their words', read, [
    [
        '给我的花店拍个宣传片',
        null,
        { slots: { premise: '我的花店' }, traits: expect.arrayContaining(['owner']) },
    ],
    [
        '我妈开的馄饨店，小碗12',
        'store-review',
        { form: 'thing', traits: expect.arrayContaining(['owner']), facts: [{ kind: 'price' }] },
    ],
    [
        '我是做上门保洁的',
        'product-seeding',
        { form: 'service', traits: expect.arrayContaining(['owner']) },
    ],
]);

describeReadings('the thing is what is sold or tried', read, [
    ['能装下雨伞的斜挎包', 'product-seeding', { kind: 'bag' }],
    ['两姐妹开的酸菜鱼', 'store-review', { kind: 'eatery' }],
    ['海南芒果现摘现发，5斤32', 'product-seeding', { slots: { thing: '海南芒果' } }],
    ['旧沙发翻新，300元起', 'product-seeding', { form: 'service' }],
    ['这个台灯救了我的书桌', 'product-seeding', { slots: { thing: '台灯' } }],
]);
