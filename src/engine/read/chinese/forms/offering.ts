import type { Trait } from '../../../brief';
import { DURATION } from '../amounts';
import { isObject, thingsIn, topicOf, toThing, type Thing } from '../nounPhrase';
import { afterTags, cut, dropEnd, dropStart, slice, type Phrase } from '../phrase';
import type { FormReader, Reading } from '../reading';

const REVIEW_WORD =
    /^(?:(?:今天)?(?:带你们?|带大家|去|来|深度|真实|沉浸式)?(?:探店|打卡|盲测|横评|测评|评测|实测|开箱|试吃|试喝|试用|试色|试穿|避雷|踩雷|拔草|探访|[试尝]了(?:一?下)?|初?体验)|食记|(?:使用|入住|真实)(?:感受|体验|心得|报告))$/;
const WORTH =
    /^(.+?)(,?(?:新手|小白|普通人|学生党|带娃|一个人|到底|究竟|真的|还)*(?:值不值得?.{0,3}|值得.{0,3}吗|值吗|亏不亏|划算吗|好不好[吃用喝玩]?|好[吃用喝玩]吗|怎么样|有那么.{1,3}吗|是不是智商税|是智商税吗|能不能买|能买吗|能吃?回本吗|坑不坑|靠不靠谱|靠谱吗|真?便宜吗|能用吗|有没有必要[买办去]))$/;
const AFTER_USE = new RegExp(
    `^(.+?)((?:使用|[用穿开住])了?)(${DURATION})(.*(?:感受|体验|心得|评价|报告))$`,
);
const PITCH =
    /^(?:我们(?:做|开发|设计)了一?[个款]|(?:给大家|给你们|强烈)?(?:推荐|安利|种草|分享|介绍|宣传|推广)(?:一下|给你们|给大家)?|(?:新品)?(?:上新|上市|到货|上架|开售)[了啦]?|来[了啦]|招生|转让|vlog|日常|(?:现.){2}|(?:产地|工厂|厂家)直[发销]|天花板)$/;
const NOTICES: [Trait, RegExp][] = [
    [
        'notice:event',
        /(?:骑行?|跑团?|徒步|爬山|露营|球局?|桌游|读书会|活动|拼车|飞盘)(?:招人|招募|约人|缺.{0,2}人|报名)|[招纳]新(?!员|人)/,
    ],
    [
        'notice:hiring',
        /招聘|诚聘|急招|招人|招募|征才|诚征|(?<![一两三几妙绝\d])招(?![牌待呼])(?:[一两\d]+[名个位]|.{0,3}(?:兼职|全职|学徒|店员|店长|前台|阿姨)|.{1,3}[师员工])|店想?[找缺]一?个.{0,3}(?:阿姨|师傅|学徒|帮手|工)$/,
    ],
    [
        'notice:appeal',
        /寻[猫狗人物主]|失物招领|^捡到.*(?:[卡证]|钥匙)$|[求找]领养|募捐|筹款|[猫狗鸟鹉].{0,8}[走跑飞][丢失]了$|[猫狗]丢了$/,
    ],
    [
        'notice:thanks',
        /粉丝.{0,2}[破满到过][\d一二两三五十百千万]|[破满].{1,4}粉|店.{0,4}满.{1,2}周年|(?:感谢|谢谢)(?:一下)?(?:大家|你们|粉丝|各位|新?老[顾客学会])/,
    ],
    [
        'notice:closure',
        /(?:暂停营业|停业|闭店|店休|公休|歇业|(?:放假|停[水电气课])通知)|店.*(?:休息|放假|搬)|节放假.{1,2}天$/,
    ],
    [
        'notice:sale',
        /(?:旺铺|店铺|门面|商铺)(?:转让|出租)|清仓|大促|促销|特卖|甩卖|[店租铺]到期|全场.{0,4}[折减价]/,
    ],
    [
        'notice:event',
        /开始报名|开放报名|^(?:[本这下]个?)?(?:周|星期)[一二三四五六日天][^,我]{0,4}点半?[^,我了]{5,}$|开业|开张|开幕|周年庆|店庆|试营业|义诊$|[周号日].*(?:举办|办|有).*(?:市集|市场|活动|会|展|赛)$/,
    ],
    [
        'owner',
        /(?:照常|正常|恢复)营业|店.*不打烊|起.{0,6}[涨调](?:价|[一二两三五\d])|^我们搬家啦$|^新店在|营业时间.*[改调]|[明后]天.{0,4}停[水电气]$|^诚?[招找].{0,2}室友$/,
    ],
];
/** Something named, then its day and its hour or place. */
const SCHEDULED =
    /^[^我你他她,]{3,}?(?:[本这下]个?)?(?:(?:周|星期)[一二三四五六日天]|\d+月\d+[日号])(?:[^,了]{0,6}点半?|在[^,了]{3,})$/;
const HIRED = /^(.*?(?:招聘|诚聘|急招|招募|诚征|招))(.+)$/;

function about(form: Reading['form'], thing: Thing): Reading {
    return { form, thing, topic: topicOf(thing) };
}

function withoutAround(phrase: Phrase, pattern: RegExp): Phrase {
    return dropEnd(dropStart(phrase, pattern), pattern);
}

export const readReview: FormReader = (clause, { labels }) => {
    const used = cut(clause, AFTER_USE);
    const owned = used && toThing(used[0]);
    if (owned) return { ...about('review', owned), span: used[2] };
    const asked = cut(clause, WORTH);
    const visited = cut(clause, /^(.{2,4}探店)(.+)$/)?.[1];
    const named = withoutAround(asked?.[0] ?? visited ?? clause, REVIEW_WORD);
    const isReview = named !== clause || /探店|测评|评测|实测|开箱|避雷|踩雷/.test(labels);
    const thing = isReview ? toThing(afterTags(named, /^mq(?=[^u]+$)/), true) : undefined;
    if (/体验/.test(clause.key) && !isObject(thing)) return undefined;
    if (!thing) return undefined;
    const premise = dropStart(clause, /^探店$/);
    return { ...about('review', thing), premise, question: asked ? clause : undefined };
};

export const readNotice: FormReader = (clause, { labels }) => {
    const isScheduled =
        SCHEDULED.test(clause.key) && !clause.words[0]?.cast && !clause.key.includes('每');
    const trait =
        NOTICES.find(([, cue]) => cue.test(clause.key) || cue.test(labels))?.[0] ??
        (isScheduled ? 'notice:event' : undefined);
    if (!trait || /(?:开业|清仓|促销|招聘)的|第.天/.test(clause.key)) return undefined;
    const job = trait === 'notice:hiring' ? (cut(clause, HIRED)?.[1] ?? clause) : undefined;
    const post = job && dropEnd(afterTags(job, /^mq/), /^(?:[一两三\d]+[名位]|[了啦])$/);
    const role = post && /^.{2,6}$/.test(post.key) && /[nhaw]$/.test(post.tags) ? post : undefined;
    const [thing] = thingsIn(role ? slice(clause, 0, -role.words.length) : clause);
    return {
        form: 'notice',
        thing,
        role,
        traits: /appeal|thanks/.test(trait) ? [trait] : [trait, 'owner'],
    };
};

function readNamed(clause: Phrase, isExpected: boolean): Reading | undefined {
    const pitched = withoutAround(clause, PITCH);
    const thing = toThing(pitched, isExpected || pitched !== clause) ?? toThing(clause);
    if (!thing) return undefined;
    const reading = about(
        thing.kind === 'service' || thing.kind === 'class' ? 'service' : 'thing',
        thing,
    );
    return {
        ...reading,
        task: /^[tsd]*w$/.test(clause.tags) && thing.kind === 'skill' ? clause : undefined,
    };
}

export const readThing: FormReader = (clause) => readNamed(clause, false);

/** For a clause that a price or terms follow. */
export const readOffer: FormReader = (clause) => readNamed(clause, true);
