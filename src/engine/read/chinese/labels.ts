import type { Clause } from './clauses';
import { cut, dropEnd, dropStart } from './phrase';
import { ADVICE } from './topic';

const LABEL =
    /^(?:pov|vlog|ootd|diy|主题|选题|标题|想法|求助|挑战|通知|公告|招聘|新品|上新|避雷|踩雷|种草|开箱|测评|评测|实测|教程|干货|科普|口播|日常|搞笑|段子|反转|剧情|(?:反转|搞笑)?短剧|反转剧|好物(?:分享|推荐)|沉浸式|(?:美食)?探店|收藏|必看|建议收藏)$/;
const REQUEST =
    /^((?:请|麻烦)?(?:帮我|给我|我想|我要|想)?(?:写|拍|做|生成|来)一?[个条期段支篇]关于|(?:请|麻烦)?(?:帮我|给我|我想|我要|想)(?:写|拍|生成)(?:一?[个条期段支篇下])?)(.+?)(的?(?:短?视频|影片|短片)?(?:脚本|文案)?)$/;
/** How Xiaohongshu and WeChat paste an emoji: [捂脸]. */
const STICKER = /^[\u4e00-\u9fff]{1,4}r?$/;
const EPISODE = /^(?:[上中下一二三]|\d{1,2})$/;
const TALK = /^(?:(?:今天)?来?(?:聊聊|聊一聊|说说|谈谈|讲讲|聊一下|讲一下)|欢迎收看|pov)$/;

const TONE =
    '(?:搞笑|幽默|走心|接地气|口语化?|有趣|感人|悬疑|治愈|温馨|温暖|怀旧|文艺|高级|轻松|自然|真实|正式|煽情|沙雕|燃|暖)';
/** Said to the app, about the script. */
const WISHES = [
    /^(?:但是?|就是|可是)?我?(?:也|还)?(?:不知道|不晓得|没想好|不会)[能该要从]{0,2}(?:怎么|咋|如何|哪儿?)?(?:[拍写]|开头|宣传|介绍|下手)/,
    /^(?:但是?|就是|可是)?[又也]?(?:不要|别|不想)[写拍搞弄]?得?(?:太|那么)?(?:像.{0,2}广告|硬广|官方|生硬|煽情|啰嗦|说教|鸡汤|严肃|正式|卖惨|尬)[了的]?$/,
    /^(?:语气|脚本|台词|文案|节奏|风格|开头)要?.{2,5}(?:一?点|一?些)$/,
    new RegExp(
        `^(?:想?要一?个?|来个|写得|拍得|最好|尽量|风格|结[尾局]要?)?${TONE}(?:一?点|一?些|风格)的?$`,
    ),
    new RegExp(
        `^(?:(?:想?要一?个?|结[尾局]要)${TONE}的?|有点${TONE}的?那种|(?:最好|要)有?个?反转)$`,
    ),
    /^(?:请|麻烦|能不能|你)?帮我(?:想想|写写|看看|润色|[写想弄]一?下|[写想出编]一?个(?:脚本|文案|剧本|开头))|^求个?(?:脚本|文案)$|^[该要]?(?:怎么|咋)[拍写]好?呢?$/,
    /^我?想(?:给.{1,3})?(?:(?:[拍做发]|记录)一?[条个期下](?:短?视频|抖音|小红书)?|拍下来|(?:宣传|推广)一?下)$/,
    /^(?:发|[想要]发|用来发)(?:抖音|小红书|视频号|快手|b站)用?的?$|^(?:我?不想?(?:露脸|出镜)|谢谢|拜托了?)$/,
];
const GENRE = /^[^\da-z]{0,6}(?:段子|短剧|剧情)$/;
const FIELD =
    /^(?:产品|商品|品名|店名|名称|卖点|特点|亮点|优点|内容|脚本|剧本|文案|故事|视频|创意|设定|梗概|大纲|题目|思路|需求|要求)$|^.个(?:优点|卖点|亮点|特点)$/;

/** Sets aside labels such as 【探店】 and requests such as 帮我写一个关于…的视频. */
export function setLabelsAside(all: Clause[]): { labels: string; clauses: Clause[] } {
    const isLabel = (clause: Clause): boolean =>
        WISHES.some((wish) => wish.test(clause.key)) ||
        GENRE.test(cut(clause, REQUEST)?.[1].key ?? '') ||
        (clause.mark === ':' && FIELD.test(clause.key)) ||
        LABEL.test(clause.key) ||
        (clause.mark.startsWith(')') && EPISODE.test(clause.key)) ||
        (clause.mark.startsWith(']') && STICKER.test(clause.key));
    const kept = all.every(isLabel) ? all : all.filter((clause) => !isLabel(clause));
    // A heading in brackets may name something, so it is kept, behind the idea itself.
    const isHeading = (clause: Clause): boolean =>
        /^[】\]]/.test(clause.mark) || /^.{2,3}探店$|看过来$/.test(clause.key);
    const clauses = [...kept.filter((clause) => !isHeading(clause)), ...kept.filter(isHeading)];
    const [first] = clauses;
    if (first) {
        const requested = cut(first, REQUEST)?.[1];
        const idea = dropStart(requested ? dropStart(requested, /^卖$/) : first, TALK);
        if (idea.key) clauses[0] = { ...idea, mark: first.mark };
    }
    const labels = all.filter((clause) => isLabel(clause) || isHeading(clause));
    return { labels: labels.map((label) => label.key).join(' '), clauses };
}

const SPEAKS = /^(?:提醒|建议|忠告|科普|告诉你)$/;

/** Takes out whoever is named before a colon as giving the advice that follows. */
export function takeSpeaker(all: Clause[]): { speaker?: Clause; clauses: Clause[] } {
    const [first, ...rest] = all;
    const who = first && dropEnd(first, SPEAKS);
    const isSpeaker = first?.mark === ':' && rest.length > 0 && /^[^vrpu]*h$/.test(who?.tags ?? '');
    const advises = who !== first || ADVICE.test(rest[0]?.key ?? '');
    return isSpeaker && advises ? { speaker: first, clauses: rest } : { clauses: all };
}
