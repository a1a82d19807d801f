import type { Fact, FactKind } from '../../brief';
import { dropStart, type Phrase } from './phrase';

export const NUMBER = '(?:\\d[\\d.]{0,8}[万千百wk]?|[一二两三四五六七八九十百千万几半]{1,6})多?';
export const MONEY = `(?:[¥$]\\d[\\d.]{0,8}|人均(?:不到|只要|才)? ?${NUMBER}(?:元|块钱?)?|${NUMBER} ?(?:元|块钱|块[\\d一二三四五六七八九]?|毛钱|rmb|台币))`;
export const DURATION = `(?:${NUMBER}个?多?半?(?:小时|分钟|星期|礼拜|周末|天|周|年|秒)|${NUMBER}个多?半?月)半?`;

const PRICE = new RegExp(
    `${MONEY}|(?:价格?|只要|只卖|到手|门票|[月年次季]卡|预算|成本|月租) ?\\d|^一[个份杯碗斤盒晚位件只次节] ?[\\d.]{1,8}$|^\\d[\\d.]{0,8}(?:一[个份杯碗斤盒晚位件只]|起|/.|$)|\\d[\\d.]{1,8}(?:起|一[个份杯碗斤盒晚位件只台次节套双])|\\d[包斤盒件瓶袋支]\\d[\\d.]{1,8}(?:包邮)?$|\\d\\.9(?:$|[一两三四五].$)`,
);
const PRICE_INSIDE = new RegExp(
    `(?:不到|只要|只花了?|花了?|才|仅|低至|预算|成本|月租|原价)?${MONEY}(?:以内|以下|左右|起|一[个份杯碗斤盒晚位件只])?`,
);
const NOT_A_PRICE = /[月时年底]薪|工资|存款|[存赚攒借欠亏省捡]|红包|奖金|收入/;
const OFFER = new RegExp(
    `买.{1,3}送|满\\d+.?[减送]|${NUMBER}折|半价|包邮|免[运费单]|优惠|立减|限时|限量|秒杀|团购|赠送|特价|预售|第二[杯件份]|前\\d+名|(?:到店|下单|进店|开业|充\\d+).{0,2}送`,
);
const BOOKING =
    /预约|预订|预定|私信|私讯|报名|下单|链接|营业|点.?(?:收摊|打烊|关门)|截止|地址|电话|自提|配送|仅限|只在|供应|发货|包[吃住]|包.[饭餐]|双休|月休|月薪|时薪|底薪|名额/;
const DATE = new RegExp(
    `^(?:[每本这下]个?)?(?:(?:周|星期|礼拜)[一二三四五六日天末]|${NUMBER}月${NUMBER}[日号]?|(?:每天|每晚)?(?:[早晚]上?|[上中下]午)?(?:${NUMBER}点|\\d+:\\d))(?:[\\d:~到至周一二三四五六七八九十两日号点半早晚上中下午起-]|开始|休息|放假|出炉|出摊|开门|开课|上课|才有|限定|恢复)*$`,
);
const DRAWBACK =
    /^(?:缺点|唯一的?(?:缺点|不足|问题)|美中不足|可惜)|[太偏略小较]贵|有点(?:贵|咸|吵|小|少|远|慢|重|油|腻|挤|硬|甜|难|久|偏|薄|厚|大|[旧脏乱暗闷淡窄])|[太偏略](?:咸|吵|小|少|远|慢|重|油|腻|挤|硬|甜)|不好(?:停车|找|吃|用|喝|洗)|难(?:停车|找|吃|用|喝)|[要得]排|等位|排队.{0,2}久|(?:一般般?|普通)$|(?:服务|态度|隔音|续航|质量|卫生).{0,2}[差慢]|上菜.{0,2}慢|[分份]量.?[少小]|不新鲜|没有?(?:停车|座位)|容易(?:坏|脏|皱|掉|起球)/;
const BUT = /^(?:但是?|不过|只是|可是)$/;
const BUT_BAD = /^(?:就是|但|不过|只是).*(?:有点|太|不|没|难|贵|慢|少|小|远|吵|差|要)/;
const LEAD_IN = /^(?:而且|并且|另外|然后|(?:唯一的?)?缺点就?是)$/;

export function isOffer(phrase: Phrase): boolean {
    return OFFER.test(phrase.key);
}

export function factKind({ key }: Phrase, isForSale = true): FactKind {
    if (
        isForSale &&
        (DRAWBACK.test(key) || BUT_BAD.test(key)) &&
        !/不[会用太需]?[太贵腻要]|不错/.test(key)
    ) {
        return 'drawback';
    }
    if (PRICE.test(key) && !NOT_A_PRICE.test(key) && !/[满减充]\d/.test(key)) return 'price';
    return isForSale && (OFFER.test(key) || BOOKING.test(key) || DATE.test(key))
        ? 'terms'
        : 'detail';
}

export function toFact(clause: Phrase, isForSale: boolean): Fact {
    const kind = factKind(clause, isForSale);
    const said = dropStart(kind === 'drawback' ? dropStart(clause, BUT) : clause, LEAD_IN);
    return { kind, text: said.text || clause.text };
}

/** A price that is only part of its clause, with its qualifier. Two prices are left where they are. */
export function priceInside({ key, text }: Phrase): Fact | null {
    const found = NOT_A_PRICE.test(key) ? null : PRICE_INSIDE.exec(key);
    if (!found) return null;
    const end = found.index + found[0].length;
    const countsPieces = /^[一两几]块$/.test(found[0]);
    if (countsPieces || PRICE_INSIDE.test(key.slice(end))) return null;
    return { kind: 'price', text: text.slice(found.index, end) };
}
