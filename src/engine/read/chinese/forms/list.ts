import type { Trait } from '../../../brief';
import { toCount } from '../items';
import { spokenLength, thingsIn, TOPIC_LENGTH, toThing } from '../nounPhrase';
import { concat, cut, dropEnd, dropStart, phraseOf, slice, type Phrase } from '../phrase';
import type { Context, FormReader, Reading } from '../reading';
import { toTask } from '../verbPhrase';

const UNITS: [Trait, RegExp][] = [
    ['list:phrases', /(?:话术|金句|口头禅|短语|句子|俚语|成语|说法|的话|^话)$/],
    ['list:mistakes', /(?:误区|错误?|坑|雷区|陷阱|坏习惯|禁忌|套路|教训|弯路|后悔的决定)$/],
    ['list:reasons', /(?:原因|理由|好处|坏处|信号|迹象|表现|真相|征兆|特征)$/],
    [
        'list:tips',
        /(?:方法|技巧|妙招|建议|窍门|秘诀|习惯|办法|经验|心得|要点|原则|细节|道理|知识|事项|动作|姿势|步骤|公式|提醒|忠告|心机)$/,
    ],
    ['list:types', /(?:类型|种人)$/],
];
const COUNTERS = /^[个种条款件家本部大点类道句样招位首双支座处笔]$/;
const INTRO = /^(?:盘点|分享|推荐|精选|安利|总结|教你|给大家|开箱|测评|这|那些)$/;
const POINTS =
    /^([^,]{2,}?)((?:一定|[只就先必])?要?)(看|记住|牢记|注意|认准|做到|检查)([2-9两三四五六七八])([点处])$/;
const PLACES = phraseOf([{ text: '地方', key: '地方', tag: 'n', cost: 0 }]);

function topicOfList(list: Phrase): Phrase | undefined {
    const of = list.tags.lastIndexOf('u');
    const about = dropEnd(slice(list, 0, of < 0 ? -1 : of), /^(?:小|常见|实用)$/);
    const standsAlone =
        !/[dgbo]v+l?$|h$/.test(about.tags) &&
        (toThing(about) ?? toTask(about) ?? /^[nx]+v$/.test(about.tags));
    if (standsAlone && UNITS.some(([, unit]) => unit.test(list.key))) return about;
    return spokenLength(list) <= TOPIC_LENGTH ? list : undefined;
}

/** What follows the count in 3个习惯改善睡眠, which lists 改善睡眠的习惯. */
function readRemedies(phrase: Phrase, of: Phrase): Reading | undefined {
    const length = /^a?n(?=[vw])/.exec(phrase.tags)?.[0].length ?? 0;
    const unit = slice(phrase, length - 1, length);
    const trait = UNITS.find(([, pattern]) => pattern.test(unit.key))?.[0];
    const task = toTask(dropStart(slice(phrase, length), /^[教帮让]你$/));
    const sign = cut(slice(phrase, length), /^(说明|告诉你|证明|暗示)(.+?)(了?)$/)?.[1];
    if (trait && sign) return { form: 'list', list: concat(sign, of, unit), unit, traits: [trait] };
    if (trait !== 'list:tips' || !task) return undefined;
    return {
        form: 'list',
        list: concat(task, of, slice(phrase, 0, length)),
        unit,
        task,
        topic: task,
        traits: [trait],
    };
}

/** 挑西瓜看三点 ends in its measure word, and lists 挑西瓜要看的点. */
function readPoints(clause: Phrase, { must, of }: Context['added']): Reading | undefined {
    const [topic, , verb, number, unit] = cut(clause, POINTS) ?? [];
    if (!topic || !verb || !unit) return undefined;
    return {
        form: 'list',
        list: concat(topic, must, verb, of, unit.key === '点' ? unit : PLACES),
        unit: unit.key === '点' ? unit : PLACES,
        topic,
        thing: thingsIn(topic).at(-1),
        count: toCount(number?.key ?? ''),
        traits: ['list:tips'],
    };
}

/** 省电的3个技巧, 3个省电技巧 or, with no count, 省电小技巧. */
export const readList: FormReader = (clause, { added }) => {
    const points = readPoints(clause, added);
    if (points) return points;
    const at = clause.words.findIndex(
        (word, index) =>
            word.tag === 'm' &&
            (toCount(word.key) || word.key === '几') &&
            COUNTERS.test(clause.words[index + 1]?.key ?? '') &&
            !/^(?:多|半|月|小时|星期)/.test(clause.words[index + 2]?.key ?? '月'),
    );
    const before = dropEnd(dropStart(slice(clause, 0, Math.max(at, 0)), INTRO), /^这$/);
    const after = dropEnd(
        dropStart(slice(clause, at < 0 ? 0 : at + 2), INTRO),
        /^(?:分享|推荐|合集|盘点|攻略)$/,
    );
    const count = toCount(clause.words[at]?.key ?? '');
    const remedy = at === 0 ? readRemedies(after, added.of) : undefined;
    // 三大误区 is counted with the plain measure word.
    const units =
        at < 0 || clause.words[at + 1]?.key === '大' ? undefined : slice(clause, at + 1, at + 2);
    if (remedy) return { ...remedy, count, units };
    if (!/[nwhx]$/.test(after.tags) && !/^(?:决定|选择)$/.test(after.key)) return undefined;
    const known = /后悔|[别不]要?[做买]的$/.test(before.key)
        ? 'list:mistakes'
        : UNITS.find(([, unit]) => unit.test(after.key))?.[0];
    const isPlural =
        /(?:技巧|妙招|误区|窍门|事项|[^微]信号|迹象|的坑|犯的错|好处|要[带备买]的东西)$|^盘点/.test(
            clause.key,
        );
    // 别犯这3个错 lists 别犯的错.
    const isObject =
        (clause.words[at - 1]?.key === '这' && /^[^r.]*[vwo]$/.test(before.tags)) ||
        /[想问搞弄](?:清楚|明白)$/.test(before.key);
    const isHeading =
        !before.key || before.tags.endsWith('u') || (known && !/[rl]/.test(before.tags));
    const isClause = /[oi]/.test(after.tags) && !after.key.endsWith('东西');
    if (at < 0 ? !isPlural || isClause : !isHeading && !isObject) return undefined;
    if (!known && !after.tags.includes('u') && after.tags !== 'v' && !toThing(after))
        return undefined;
    const about =
        isObject && /^v+$/.test(before.tags) ? concat(added.must, before) : dropEnd(before, /^的$/);
    const list =
        about.key && !after.tags.includes('u')
            ? concat(about, added.of, after)
            : concat(about, after);
    const isPeople = after.tags.endsWith('h') || after.key.endsWith('人');
    return {
        form: 'list',
        list,
        unit:
            (!known && toThing(slice(after, after.tags.lastIndexOf('u') + 1))?.head) ||
            slice(after, -1),
        topic: topicOfList(list),
        thing: known ? thingsIn(list)[0] : undefined,
        count,
        units,
        traits: [known ?? (isPeople ? 'list:types' : 'list:picks')],
    };
};
