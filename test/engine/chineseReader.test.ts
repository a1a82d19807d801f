import fc from 'fast-check';

import { lexicon } from '@/content/zh-Hans/lexicon';
import { TEMPLATE_IDS } from '@/domain/options';
import { MEANINGS, OBJECT_KINDS, TRAITS } from '@/engine/brief';
import { createChineseReader } from '@/engine/read/chinese';
import { tidyIdea } from '@/engine/read/tidyIdea';

import { missingSlots } from './readerContract';

const kits = [
    { id: 'coffee', words: ['咖啡', '拿铁'] },
    { id: 'dance', words: ['跳舞', '广场舞'] },
];
const read = createChineseReader(lexicon, kits);

describe('forms', () => {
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
});

describe('clauses', () => {
    test.each(['，', ' ', ', '])('facts keep their kind and qualifier around "%s"', (comma) => {
        const idea = ['海盐拿铁', '16元起', '豆子是自己烘的', '第二杯半价', '就是有点甜'].join(
            comma,
        );
        expect(read(idea).facts).toEqual([
            { kind: 'price', text: '16元起' },
            { kind: 'detail', text: '豆子是自己烘的', shape: 'sentence' },
            { kind: 'terms', text: '第二杯半价' },
            { kind: 'drawback', text: '有点甜' },
        ]);
    });

    test('listed steps become items', () => {
        const brief = read('凉面：先煮面，再过凉水，最后拌酱');
        expect(brief).toMatchObject({ form: 'howto', slots: { task: '做凉面' } });
        expect(brief.items.map((item) => item.said)).toEqual(['煮面', '过凉水', '拌酱']);
    });

    test('a twist stays out of everything else', () => {
        const { slots, ...rest } = read('我爸每晚偷偷溜出去，没想到他竟然在跳广场舞');
        const { twist, 'twist.you': _, ...others } = slots;
        expect(twist).toBe('他在跳广场舞');
        expect(JSON.stringify([others, rest])).not.toMatch(/广场舞|dance/);
    });

    test('a direction is not spoken', () => {
        const { slots, facts } = read('我弟偷吃我的薯片，结尾拍我的表情');
        expect(slots).toMatchObject({ premise: '我弟偷吃我的薯片', ending: '拍你的表情' });
        expect(facts).toEqual([]);
    });

    test('a negated verb has no meaning', () => {
        expect(read('室友嫌弃我').meaning).toBe('judges');
        expect(read('室友从不嫌弃我').meaning).toBeNull();
    });

    test('props are portable, and are found at the end of a long text', () => {
        const { props } = read(`${'你在厨房里走来走去。'.repeat(400)}最后拿起剪刀。`);
        expect(props).toEqual([{ name: '剪刀', word: '剪刀' }]);
    });
});

describe('the template settles doubts', () => {
    test.each([
        [
            'twist-drama',
            '保姆总往阁楼送饭，住在里面的是房主',
            'plot',
            { twist: '住在里面的是房主' },
        ],
        [
            'twist-drama',
            '男孩每天买两张车票。另一张留给了妹妹',
            'plot',
            { twist: '另一张留给了妹妹' },
        ],
        ['comedy', '我爸说要戒烟，改成嗑了三斤瓜子', 'situation', { turn: '改成嗑了三斤瓜子' }],
        ['before-after', '从180斤减到140斤', 'change', { goal: '140斤' }],
        ['before-after', '坚持跳绳两个月，轻了6斤', 'experiment', { turn: '轻了6斤' }],
        ['day-in-life', '乡镇兽医', 'routine', { role: '乡镇兽医' }],
        ['tutorial', '糖醋排骨', 'howto', { task: '做糖醋排骨' }],
        ['tutorial', '教奶奶发红包', 'howto', { task: '发红包' }],
        ['product-seeding', '终于找到不磨脚的凉鞋了', 'thing', { thing: '凉鞋' }],
        ['store-review', '昨天陪同事去了猫咖', 'review', { thing: '猫咖' }],
    ])('%s: %s', (template, idea, form, slots) => {
        expect(read(idea, template)).toMatchObject({ form, slots, facts: [] });
    });

    test('activities are the items of a day', () => {
        const { items } = read('花艺师，修枝，包花束', 'day-in-life');
        expect(items.map((item) => item.said)).toEqual(['修枝', '包花束']);
    });

    test('fiction is not sensitive, but a true loss is', () => {
        expect(read('司机在葬礼上收到一封信', 'twist-drama').traits).not.toContain('sensitive');
        expect(read('我外公去年去世了', 'twist-drama').traits).toContain('sensitive');
    });

    test.each([
        ['twist-drama', '我们店上新了蛋挞。每天十点出炉'],
        ['comedy', '保温杯能装一升，不漏水'],
        ['day-in-life', '老板总是画饼'],
        ['before-after', '新品口红，59元'],
        ['store-review', '我家猫把沙发抓坏了'],
    ])('%s gives way to %s', (template, idea) => {
        expect(read(idea, template)).toEqual(read(idea));
    });

    test('talk to the app is dropped', () => {
        const brief = read('帮我写个卖手工皂的，泡沫很细，别太官方', 'product-seeding');
        expect(brief.slots.thing).toBe('手工皂');
        expect(JSON.stringify(brief)).not.toMatch(/帮我|官方/);
    });
});

describe('highlights and traits', () => {
    test('a gist drops only stress', () => {
        expect(read('我家胖猫今天居然学会了开冰箱').slots.gist).toBe('我家胖猫学会了开冰箱');
        expect(read('室友每天半夜起来给仙人掌唱歌').slots.gist).toBeUndefined();
    });

    test('a number keeps what it counts, and an absent object is not filmed', () => {
        expect(read('手工皮鞋，缝了40个小时').slots.stat).toBe('缝了40个小时');
        expect(read('没有烤箱的日子').slots.object).toBeUndefined();
        expect(read('我弟弄坏了我的吉他').slots.object).toBe('吉他');
    });

    test.each([
        ['寻狗，白色比熊', 'notice:appeal'],
        ['粉丝满五千了', 'notice:thanks'],
        ['砍价的3句话术', 'list:phrases'],
        ['摆摊教会我的事', 'lesson'],
    ])('%s is marked %s', (idea, trait) => {
        expect(read(idea).traits).toContain(trait);
    });

    test('the 别 of 特别 forbids nothing', () => {
        expect(read('今年的冬天特别冷').traits).not.toContain('against');
    });
});

describe('short forms', () => {
    test.each([
        ['开花店赔了八万，想跟大家聊一聊', { spark: '赔了八万' }],
        ['车站旁边新开的那家羊汤馆值得去吗', { spark: '值得去吗' }],
        ['不掉毛的浴巾，到手35', { feature: '不掉毛', sum: '35元' }],
        ['山楂条，12一袋，不加糖', { feature: '不加糖', sum: '12一袋' }],
        ['湖边的茶馆，人均40，就是蚊子太多', { sum: '人均40' }],
        ['旧木门改茶几', { sentence: '我把旧木门改成了茶几' }],
        ['如何叠衬衫', { sentence: '教你叠衬衫' }],
        ['邮递员的一天', { sentence: '这是邮递员的一天' }],
        ['我弟把吉他和雨伞都弄坏了', { objects: '吉他和雨伞' }],
        ['我姐总是偷穿我的外套', { 'deed.you': '偷穿你的外套' }],
        ['四本治失眠的书', { units: '本' }],
        ['租房的三大误区', { units: '个' }],
    ])('%s', (idea, slots) => {
        expect(read(idea).slots).toMatchObject(slots);
    });

    test('a cut-off modifier is no spark, and the price of a part is no sum', () => {
        expect(read('退休老师开的馄饨店').slots.spark).toBeUndefined();
        expect(read('河边的农家乐，烤鱼88一份').slots.sum).toBeUndefined();
    });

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
});

describe('kinds of idea that are easily misread', () => {
    test.each([
        [null, '挑芒果看三点：颜色、软硬、气味', { form: 'list', count: 3 }],
        [null, '话剧社招新', { form: 'notice', traits: expect.arrayContaining(['notice:event']) }],
        [null, '旧物交换周日在小区花园', { form: 'notice' }],
        [null, '盲测四款薯片', { form: 'review', slots: { thing: '薯片' } }],
        [null, '沙发买布的还是皮的', { form: 'comparison' }],
        [null, '兽医提醒：别给猫喝牛奶', { form: 'statement', slots: { claim: '别给猫喝牛奶' } }],
        ['tutorial', '铁锅生锈处理', { slots: { task: '处理铁锅生锈' } }],
        ['tutorial', '象棋', { slots: { task: '玩象棋' } }],
        ['product-seeding', '能装下雨伞的斜挎包', { kind: 'bag' }],
        ['store-review', '两姐妹开的酸菜鱼', { kind: 'eatery' }],
        ['day-in-life', '护士下了夜班都在干嘛', { form: 'routine', slots: { role: '护士' } }],
        ['before-after', '给外婆换个发型', { slots: { cast: '外婆' } }],
        ['before-after', '练书法第三年', { form: 'experiment', slots: { task: '练书法' } }],
        ['twist-drama', '天天来蹭饭的大爷竟是房东', { slots: { twist: '是房东' } }],
    ])('%s: %s', (template, idea, brief) => {
        expect(read(idea, template)).toMatchObject(brief);
    });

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

    test('a long topic gives its most telling word as the subject', () => {
        expect(read('为什么明明很累还是会失眠').subject).toBe('失眠');
    });
});

describe('a doubtful reading is left out', () => {
    const has = (...values) => expect.arrayContaining(values);
    const said = (...texts) => texts.map((text) => ({ said: text }));

    test.each([
        [null, '给我的花店拍个宣传片', { slots: { premise: '我的花店' }, traits: has('owner') }],
        [
            'store-review',
            '我妈开的馄饨店，小碗12',
            { form: 'thing', traits: has('owner'), facts: [{ kind: 'price' }] },
        ],
        ['product-seeding', '我是做上门保洁的', { form: 'service', traits: has('owner') }],
        ['product-seeding', '海南芒果现摘现发，5斤32', { slots: { thing: '海南芒果' } }],
        ['product-seeding', '旧沙发翻新，300元起', { form: 'service' }],
        ['product-seeding', '这个台灯救了我的书桌', { slots: { thing: '台灯' } }],
        [null, '我弟藏零食，最后可以是被狗叼走', { slots: { ending: '被狗叼走' }, facts: [] }],
        [
            'tutorial',
            '冷萃：磨豆，加水，最后让它泡一晚',
            { items: said('磨豆', '加水', '让它泡一晚') },
        ],
        [
            'day-in-life',
            '七点开门，理货，收银，盘点',
            { items: said('七点开门', '理货', '收银', '盘点') },
        ],
        ['day-in-life', '放学后，打球，写作业', { items: said('打球', '写作业') }],
        ['day-in-life', '傍晚六点，陪奶奶散步', { slots: { title: '傍晚六点，陪奶奶散步' } }],
        [
            'twist-drama',
            '同桌总抢我的橡皮，转学那天才知道她想留个纪念',
            { slots: { premise: '同桌总抢我的橡皮', twist: '她想留个纪念' } },
        ],
        [
            'twist-drama',
            '来修水管的师傅是我的小学老师',
            { form: 'plot', slots: { twist: '是我的小学老师' } },
        ],
        [
            'twist-drama',
            '保安拦下一个老头，经理跑来叫了他一声爸',
            { slots: { title: '保安拦下一个老头' } },
        ],
        ['twist-drama', '天天帮我的大爷，背地里替我交了房租', { slots: { cast: '大爷' } }],
        [
            'store-review',
            '山脚的客栈，风景绝了，空调不太行',
            { slots: { feature: '风景绝了' }, facts: [{ kind: 'detail' }, { kind: 'drawback' }] },
        ],
        [
            'store-review',
            '街角的面馆，卤肉饭15块',
            { facts: [{ kind: 'price', text: '卤肉饭15块' }] },
        ],
        ['store-review', '巷口的烤鸭，好吃到不行', { facts: [{ kind: 'detail' }] }],
        [null, '便利店招早班兼职，20元一小时', { form: 'notice', slots: { role: '早班兼职' } }],
        [null, '本店中秋正常营业', { form: 'notice' }],
        [null, '乒乓球局缺一个人', { traits: has('notice:event') }],
        [null, '领养前问清楚三件事', { form: 'list', count: 3 }],
        [null, '买电脑必看四点', { slots: { topic: '买电脑' } }],
        ['before-after', '练琴第一天vs第五年', { form: 'comparison', slots: { b: '第五年' } }],
        ['before-after', '领养的小狗，刚到家vs两年后', { slots: { a: '刚到家' } }],
        ['tutorial', 'Excel一键排版', { slots: { task: '用Excel一键排版' } }],
        ['tutorial', '自制豆浆', { slots: { task: '自制豆浆' } }],
        [null, '50岁学游泳一点都不晚', { slots: { topic: '50岁学游泳' } }],
        [null, '我哥又迷路了', { keywords: has('哥哥') }],
    ])('%s: %s', (template, idea, brief) => {
        expect(read(idea, template)).toMatchObject(brief);
    });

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

    test.each(['准备写一本小说', '拍一条视频需要多久'])('%s is no request', (idea) => {
        expect(read(idea).slots.title).toBe(idea);
    });

    test('a hashtag is never part of a word', () => {
        expect(read('去气象局参观').keywords).not.toContain('气象');
    });
});

test('Traditional text is read alike and never converted', () => {
    const added = { ...lexicon.added, these: ['這個', '這隻', '這杯'] };
    const readTraditional = createChineseReader({ ...lexicon, added }, kits);
    expect(readTraditional('黑糖拿鐵，買一送一')).toMatchObject({
        kit: 'coffee',
        slots: { 'thing.this': '這杯黑糖拿鐵' },
        facts: [{ kind: 'terms', text: '買一送一' }],
    });
    expect(read('我媽總是催我').slots['cast.you']).toBe('你媽媽');
});

test('the lexicon names only kinds, meanings and traits that exist', () => {
    const traits = [
        ...Object.keys(lexicon.cues),
        ...Object.keys(lexicon.cast).map((group) => `cast:${group}`),
    ];
    const measures = Object.values(lexicon.things)
        .flatMap(Object.keys)
        .filter((key) => key !== 'none');
    expect(OBJECT_KINDS).toEqual(expect.arrayContaining(Object.keys(lexicon.things)));
    expect(MEANINGS).toEqual(expect.arrayContaining(Object.keys(lexicon.meanings)));
    expect(TRAITS).toEqual(expect.arrayContaining(traits));
    expect(lexicon.added.these).toEqual(
        expect.arrayContaining(measures.map((measure) => `这${measure}`)),
    );
});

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
