import type { Fact, FactKind } from '../../brief';
import { MONEY, NUMBER } from './amounts';
import { buildOf } from './build';
import type { Dictionary } from './lexicon';
import { dropStart, type Phrase } from './phrase';

const SOLD_BY =
    '(?:[个份杯碗斤盒晚位件只台次节套双袋瓶包副支条箱罐串束张对人盘桌磅盆锅把]|小时|平米?)';
const FIGURE = '\\d[\\d.]{0,8}';
const PRICE_WORD = '(?:价格?|只要|只卖|到手|门票|[月年次季]卡|预算|成本|月租)';
/** 25一袋, 半斤68. */
const BY_MEASURE = `(?:${FIGURE}[一两三四五十]${SOLD_BY}|(?:[一二两三四五半]|\\d{1,2})(?:${SOLD_BY}|两) ?\\d[\\d.]{1,8}(?=包邮|$))`;
const PRICE = new RegExp(
    `${MONEY}|${BY_MEASURE}|${PRICE_WORD} ?(?:\\d|.[百千万]$)|^一${SOLD_BY} ?\\d$|^${FIGURE}(?:起|/.|含|一天|$)|\\d[\\d.]{1,8}起|\\d\\.9(?:$|[一两三四五].$)|花了(?:不到)?${NUMBER}$`,
);
const PRICE_INSIDE = new RegExp(
    `(?:不到|只要|只花了?|花了?|才|仅|低至|预算|成本|月租|原价)?${MONEY}(?:以?内|以下|左右|起|一${SOLD_BY})?|^(?:${FIGURE}一(?:${SOLD_BY}|天)|一${SOLD_BY}${NUMBER})(?=的)|${FIGURE}一${SOLD_BY}$`,
);
/** A price that can stand before 的 and the thing, after any words that only introduce it. */
const SUM = new RegExp(
    `^(?:.{0,2}${PRICE_WORD}|(?:总共|一共)?只?花了?|才|仅)? ?(?:((?:不到)?${MONEY}(?:以?内|以下|左右|起|一${SOLD_BY})?|${BY_MEASURE}|${FIGURE}一天|一晚${NUMBER})|(${NUMBER})$)`,
);
/** On a menu or a price list, a bare number after a name: 牛排38. */
const LISTED_PRICE = /^(?!.*(?:分|龄|高|重|码|号|量|寸|话|度|长|宽|到))[^\da-z]{2,5}\d{2,4}$/;
const NOT_A_PRICE = /[月时年底]薪|工资|存款|[存赚攒借欠亏省捡]|红包|奖金|酬谢|收入/;
const OFFER = new RegExp(
    `买.{1,3}送|满\\d+.?[减送]|${NUMBER}折|半价|包邮|免[运费单]|优惠|立减|限时|限量|秒杀|团购|赠送|特价|预售|第二[杯件份]|前\\d+名|(?:到店|下单|进店|开业|充\\d+|拍.件).{0,2}送|^送(?:${NUMBER}|试|小样|运费)|包[赔退换]|可退|无理由|质保|保修`,
);
const BOOKING =
    /预约|预订|预定|私信|私讯|报名|下单|链接|营业|点.?(?:收摊|打烊|关门)|截止|恢复原价|^限(?![量时])|地址|电话|自提|配送|仅限|只在|供应|发货|包[吃住]|包.[饭餐]|双休|月休|月薪|时薪|底薪|名额|管[吃住]|面试|点.?才?开门/;
const DATE = new RegExp(
    `^(?:[每本这下]个?)?(?:(?:周|星期|礼拜)[一二三四五六日天末]|${NUMBER}月${NUMBER}[日号]?|(?:每天|每晚)?(?:[早晚]上?|[上中下]午)?(?:${NUMBER}点|\\d+:\\d))(?:[\\d:~到至周一二三四五六七八九十两日号点半早晚上中下午起-]|开始|休息|放假|出炉|出摊|开门|开课|上课|才有|限定|恢复)*$`,
);
const DRAWBACK =
    /^(?:缺点|唯一的?(?:缺点|不足|问题)|美中不足|可惜)|[太偏略小较]贵|有点(?:贵|咸|吵|小|少|远|慢|重|油|腻|挤|硬|甜|难|久|偏|薄|厚|大|[旧脏乱暗闷淡窄])|太[冷热闷暗]|(?:隔音|服务|卫生)是真的?差|[太偏略](?:咸|吵|小|少|远|慢|重|油|腻|挤|硬|甜)|不好(?:停车|找|吃|用|喝|洗)|难(?:停车|找|吃|用|喝)|[要得][排等]|(?:味道|口味|环境|服务)一般|等位|排队.{0,2}久|(?:一般般?|普通)$|(?:服务|态度|隔音|续航|质量|卫生).{0,2}[差慢]|上菜.{0,2}慢|[分份]量.?[少小]|不新鲜|没有?(?:停车|座位|空调|电梯|淋浴|热水|厕所|窗户?$)|(?:很|特别|比较)[脏吵挤贵差慢远咸]|(?:另外?|额外|单独)(?:[收付][钱费]|加钱)|脾气[大差]|容易(?:坏|脏|皱|掉|起球)/;
const LETDOWN =
    /(?<![到得的])不太?(?:行|好|专业|干净|卫生|方便|稳定|耐用|划算|值|热情|耐烦|入味|隔音|透气)$|不太好[找停吃喝用闻洗]|不咋|不怎么样|就那样|等于没有|时有时无|[冷热吵挤慢咸贵]得要[命死]|人[巨太超]多|下饺子|有点[柴老腥冲沉干酸糙紧]$|(?<!不|不会|没)踩雷|夹生|(?<![没会])有[烟异霉怪]味|隔壁.*听得|都是空的|[饭菜]都?是[凉馊]的|(?<![只才])[等排]了.{1,4}(?:分钟|小时)|排队.{1,3}小时|(?<!不)(?:一直|老是|疯狂)推销/;
const DENIED = /不[会用太需]?[太贵腻要排等另额]|不错|不容易|..但/;
const BUT = /^(?:就是|可惜|但是?|不过|只是|可是)$/;
const BUT_BAD = /^(?:就是|但|不过|只是).*(?:有点|太|不|没|难|贵|慢|少|小|远|吵|差|要)/;
const LEAD_IN = /^(?:而且|并且|另外|然后|(?:唯一的?)?缺点就?是)$/;

export function isOffer(phrase: Phrase): boolean {
    return OFFER.test(phrase.key);
}

export function factKind({ key }: Phrase, isForSale = true): FactKind {
    const isFault = (DRAWBACK.test(key) || BUT_BAD.test(key)) && !DENIED.test(key);
    if (isForSale && (isFault || LETDOWN.test(key))) return 'drawback';
    const isPrice = PRICE.test(key) || (isForSale && LISTED_PRICE.test(key));
    if (isPrice && !NOT_A_PRICE.test(key) && !/[满减充]\d/.test(key)) return 'price';
    return isForSale && (OFFER.test(key) || BOOKING.test(key) || DATE.test(key))
        ? 'terms'
        : 'detail';
}

export function toFact(clause: Phrase, isForSale: boolean): Fact {
    const kind = factKind(clause, isForSale);
    const said = dropStart(kind === 'drawback' ? dropStart(clause, BUT) : clause, LEAD_IN);
    return { kind, text: said.text || clause.text, ...buildOf(said) };
}

export function sumOf(price: string, fold: Dictionary['fold']): string | undefined {
    const [whole = '', withUnit, bare] = SUM.exec(fold(price)) ?? [];
    const amount = withUnit ?? bare;
    if (!amount) return undefined;
    const typed = price.slice(whole.length - amount.length, whole.length);
    return /\d$/.test(bare ?? '') ? `${typed}元` : typed;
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
