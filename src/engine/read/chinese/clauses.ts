import { MONEY, NUMBER } from './facts';
import { cut, dropEnd, dropStart, phraseOf, slice, type Phrase, type Word } from './phrase';

export interface Clause extends Phrase {
    /** The punctuation that follows it, folded. */
    mark: string;
}

const BREAK = /^[,。!?:;|丨…~—()【】[\]→]$/;
const HAN = /[\u3400-\u9fff]/;
const COMMA: Word = { text: '，', key: ',', tag: '.', cost: 0 };
const COLON: Word = { ...COMMA, text: '：', key: ':' };
const TRAILING_PRICE = new RegExp(`^(?:${NUMBER}.)?${MONEY}(?:起|一.)?(?:$|[, 。!])`);
const JOINS_ACROSS_SPACE = /^(?:vs|pk|还是|对比|和)$/;
/** These open a new clause even where no comma was typed. */
const OPENS_CLAUSE = /^(?:没想到|万万没想到|谁知|殊不知|结果)$/;

/** A space is a comma, unless it only sets off a Latin word or a number. */
function isCommaSpace(before?: Word, after?: Word, following?: Word): boolean {
    if (!before || !after) return true;
    if (JOINS_ACROSS_SPACE.test(before.key) || JOINS_ACROSS_SPACE.test(after.key)) return false;
    if (before.tag === 'm' && !HAN.test(before.key))
        return (
            HAN.test(after.key) &&
            after.tag !== 'q' &&
            (after.key.length > 1 || 'mv'.includes(after.tag))
        );
    if (/^[¥$]/.test(after.key)) return true;
    if (!HAN.test(before.key)) return false;
    // Someone who spaces Latin words does so on both sides.
    const isLopsided = after.tag === 'x' && HAN.test(following?.key ?? '');
    return HAN.test(after.key) || isLopsided || (after.tag === 'm' && 'nqxw'.includes(before.tag));
}

export function splitClauses({ words }: Phrase): Clause[] {
    const clauses: Clause[] = [];
    let open: Word[] = [];
    let isQuoted = false;
    const close = (mark: string): void => {
        const phrase = dropEnd(dropStart(phraseOf(open), /^[-.·]$/), /^[-.·]$/);
        const last = clauses.at(-1);
        if (/[^._"]/.test(phrase.tags)) clauses.push({ ...phrase, mark });
        else if (last) last.mark += mark;
        open = [];
    };
    words.forEach((word, index) => {
        const [before, after] = [words[index - 1], words[index + 1]];
        if (word.tag === '"') {
            isQuoted =
                '“《'.includes(word.key) &&
                words.slice(index).some(({ key }) => '”》'.includes(key));
        }
        const isStop = word.key === '.' && before?.tag !== 'm' && before?.key !== 'vs';
        const isBreak =
            word.tag === '_' ? isCommaSpace(before, after, words[index + 2]) : BREAK.test(word.key);
        const isCaptioned =
            word.key === ':' && /^(?:人群|受众|价格|地址)$/.test(phraseOf(open).key);
        if ((isBreak || isStop) && !isQuoted && !isCaptioned) return close(word.key);
        const isTurning =
            OPENS_CLAUSE.test(word.key) &&
            !/[udg]/.test(before?.tag ?? '') &&
            !/^(?:公布|出来|如何)/.test(after?.key ?? '');
        if (isTurning && open.length > 2 && words.length - index > 2) close(',');
        if (
            before?.thing &&
            word.tag === 'm' &&
            TRAILING_PRICE.test(phraseOf(words.slice(index, index + 8)).key)
        )
            close(',');
        open.push(word);
    });
    close('');
    return clauses;
}

export function joinClauses(clauses: Clause[]): Phrase {
    const words: Word[] = [];
    for (const clause of clauses) words.push(...clause.words, clause.mark === ':' ? COLON : COMMA);
    return phraseOf(words);
}

export function mergeClauses(clauses: Clause[]): Clause {
    return { ...joinClauses(clauses), mark: clauses.at(-1)?.mark ?? '' };
}

const LABEL =
    /^(?:pov|vlog|ootd|diy|主题|选题|标题|想法|求助|挑战|通知|公告|招聘|新品|上新|避雷|踩雷|种草|开箱|测评|评测|实测|教程|干货|科普|口播|日常|搞笑|段子|反转|剧情|(?:反转|搞笑)?短剧|反转剧|好物(?:分享|推荐)|沉浸式|(?:美食)?探店|收藏|必看|建议收藏)$/;
const REQUEST =
    /^((?:请|麻烦)?(?:帮我|给我|我想|我要|想)?(?:写|拍|做|生成|来)一?[个条期段支篇]关于|(?:请|麻烦)?(?:帮我|给我|我想|我要|想)(?:写|拍|生成)(?:一?[个条期段支篇下])?)(.+?)(的?(?:短?视频|影片|短片)?(?:脚本|文案)?)$/;
/** How Xiaohongshu and WeChat paste an emoji: [捂脸]. */
const STICKER = /^[\u4e00-\u9fff]{1,4}r?$/;
const EPISODE = /^(?:[上中下一二三]|\d{1,2})$/;
const TALK = /^(?:(?:今天)?来?(?:聊聊|聊一聊|说说|谈谈|讲讲|聊一下|讲一下)|欢迎收看|pov)$/;

/** Said to the app, about the script. */
const WISH =
    /^(?:不知道[能该要]?(?:怎么拍|拍成?(?:啥|什么)样?)|(?:不要|别|不想)[写拍]?得?太?(?:像.{0,2}广告|硬广|官方|生硬|煽情|啰嗦)了?|(?:语气|脚本|台词)要?.{2,4}一?点|(?:要|写得|拍得|最好|尽量|风格)?(?:搞笑|幽默|走心|接地气|口语化?|有趣|感人)一?点|帮我(?:想想|写写|写一下|[写想出]一?个(?:脚本|文案))|[该要]?怎么拍)$/;
const GENRE = /^[^\da-z]{0,6}(?:段子|短剧|剧情)$/;
const FIELD = /^(?:产品|商品|品名|店名|名称|卖点|特点|亮点|优点|内容)$/;

/** Sets aside labels such as 【探店】 and requests such as 帮我写一个关于…的视频. */
export function setLabelsAside(all: Clause[]): { labels: string; clauses: Clause[] } {
    const isLabel = (clause: Clause): boolean =>
        (clause !== all[0] && WISH.test(clause.key)) ||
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

const TITLE_LENGTH = 26;

/** Cuts an overlong phrase between two words. */
export function toTitle(phrase: Phrase): string {
    if (phrase.text.length <= TITLE_LENGTH) return phrase.text;
    let length = 0;
    const end = phrase.words.findIndex((word) => (length += word.text.length) >= TITLE_LENGTH - 2);
    return `${dropEnd(slice(phrase, 0, Math.max(end, 1)), /^的$/).text}…`;
}
