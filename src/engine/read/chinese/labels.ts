import type { Fact } from '../../brief';
import type { Clause } from './clauses';
import { isWish, withoutRequest } from './notes';
import { dropEnd, type Phrase } from './phrase';
import { ADVICE } from './topic';
import { TRADE } from './traits';

const LABEL =
    /^(?:pov|vlog|ootd|diy|4k|主题|选题|标题|想法|求助|挑战|通知|公告|招聘|新品|上新|避雷|踩雷|种草|开箱|测评|评测|实测|(?:保姆级|超?详细|新手)?教程|纯?干货|科普|口播|日常|搞笑|悬疑|段子|反转|剧情|(?:反转|搞笑|悬疑)?短剧|反转剧|好物(?:分享|推荐)|沉浸式|(?:美食)?探店|打卡|收藏|必看|建议收藏)$/;
/** What a post's title shouts before or after it says anything. */
const CHATTER =
    /^(?:(?:姐妹|家人|宝子|宝妈|兄弟|朋友|友友)们|谁懂啊?|救命啊?|天[哪呐啊]|笑死我?了?|笑不活了|哈哈+|破防了|挖到宝了|无限回购|闭眼入|绝了|惊了|震惊|离谱|听劝|注意|速看|码住|快?冲|踩雷了|我宣布|答应我|不是广告|无广|深夜放毒|有手就[会行]|[巨超](?:简单|详细|实用))+$/;
/** How Xiaohongshu and WeChat paste an emoji: [捂脸]. */
const STICKER = /^[\u4e00-\u9fff]{1,4}r?$/;
const EPISODE = /^(?:[上中下一二三]|\d{1,2})$/;
const FIELD =
    /^(?:产品|商品|品名|店名|名称|卖点|特点|亮点|优点|内容|脚本|剧本|文案|故事|视频|创意|设定|梗概|大纲|题目|思路|需求|要求)$|^.个(?:优点|卖点|亮点|特点)$/;
const GENRE = /(?:[写拍做来]|^我?想?要)一?[个条段][^\da-z的]{0,6}(?:段子|剧情?|故事)$/;

/** 宅家无聊？ only leads in to the idea. */
const LEAD_IN = /^[^,]{0,6}(?:无聊|没事干|没事做|没思路|没灵感)$/;

interface Labelled {
    labels: string;
    clauses: Clause[];
    /** Those of the clauses that only head the idea. */
    headings: Clause[];
}

/** Sets aside labels such as 【探店】 and requests such as 帮我写一个关于…的视频. */
export function setLabelsAside(typed: Clause[]): Labelled {
    const notes = typed.filter(
        (clause, at) => isWish(clause, typed[at - 1]) || GENRE.test(clause.key),
    );
    const all = typed
        .filter((clause) => notes.length === typed.length || !notes.includes(clause))
        .map(withoutRequest);
    const isLabel = ({ key, mark }: Clause): boolean =>
        (mark === ':' && FIELD.test(key)) ||
        LABEL.test(key) ||
        CHATTER.test(key) ||
        (mark.startsWith(')') && EPISODE.test(key)) ||
        (mark.startsWith(']') && STICKER.test(key));
    const kept = all.every(isLabel) ? all : all.filter((clause) => !isLabel(clause));
    const namesNext = Boolean(kept[1]?.words.at(-1)?.thing ?? kept[1]?.words.at(-1)?.likeThing);
    // A heading may name something, so it is kept, behind the idea itself.
    const isHeading = ({ key, mark }: Clause): boolean =>
        (namesNext && (TRADE.test(key) || /(?:神器|好物)(?:推荐|分享)?$/.test(key))) ||
        /^[】\]]/.test(mark) ||
        (mark.startsWith('?') && LEAD_IN.test(key)) ||
        /^.{2,3}探店$|^.{2,4}必[看入]$|[^的]看过来$/.test(key) ||
        (mark === '|' && kept[1]?.mark !== '|' && key.length < 4);
    const headings = kept.filter(isHeading);
    const clauses = [...kept.filter((clause) => !isHeading(clause)), ...headings];
    const labels = [...notes, ...all.filter((clause) => isLabel(clause) || isHeading(clause))];
    return { labels: labels.map((label) => label.key).join(' '), clauses, headings };
}

/** A heading or a further question says nothing of the subject that could be spoken as a fact. */
export function isSubtitle({ kind }: Fact, clause: Phrase, headings: readonly Clause[]): boolean {
    const isHeading = headings.some(({ key }) => key === clause.key);
    const asks = clause.tags.includes('i') && !/[都也就]/.test(clause.key);
    return kind === 'detail' ? isHeading || asks : isHeading && /^\d+$/.test(clause.key);
}

const SPEAKS = /^的?(?:提醒|建议|忠告|科普|告诉你)$/;

/** Takes out whoever is named before a colon as giving the advice that follows. */
export function takeSpeaker(all: Clause[]): { speaker?: Clause; clauses: Clause[] } {
    const [first, ...rest] = all;
    const who = first && dropEnd(first, SPEAKS);
    const isSpeaker = first?.mark === ':' && rest.length > 0 && /^[^vrpu]*h$/.test(who?.tags ?? '');
    const advises = who !== first || ADVICE.test(rest[0]?.key ?? '');
    return isSpeaker && advises ? { speaker: first, clauses: rest } : { clauses: all };
}
