import { DURATION, MONEY } from '../amounts';
import { isObject, spokenLength, thingsIn, TOPIC_LENGTH, toThing, type Thing } from '../nounPhrase';
import { afterTags, concat, cut, dropEnd, dropStart, slice, type Phrase } from '../phrase';
import type { FormReader } from '../reading';
import { isShortTopic } from '../topic';
import { toDeliberateTask, toTask } from '../verbPhrase';

const EFFORT = new RegExp(
    `^(?:我(?=$)|只?(?:花了?|用了?|预算|不到)?(?:${MONEY}|${DURATION})|花了?\\d+|低成本|周末|自己|沉浸式)$`,
);
const REMAKE = '(?:大?改造|爆改|翻新|大变身|大变样|焕新|变新|修复|重新装修)';
const INTO = new RegExp(
    `^(.*?[把将]|)(.+?)(${REMAKE}[成为]|(?:改|变|做|装修?|布置|剪|染|磨|刷)成了?|变身|秒变|爆改|改造|改|变)(.{2,})$`,
);
const REMAKE_FIRST = new RegExp(`^(.*?)(${REMAKE}了?)(.+)$`);
const REMAKE_LAST = new RegExp(
    `^(.+?)(大?)(${REMAKE}|(?:收纳|整理|装修|清洁|清洗|打扫)(?=前后))(.*)$`,
);
const BEFORE_AFTER =
    /^(?:的|前后|对比|变化|效果|记录|全过程|过程|计划|日记|记|vlog|挑战|之?后|会怎样|会怎么样|会发生什么|有什么变化)$/;

const GROWN = new RegExp(`^(.+?)((?:[养种留]了?)?)(${DURATION})(的?(?:前后|变化|对比).*)$`);

export const readChange: FormReader = (clause) => {
    const body = /^ru|^mq[bu]/.test(clause.tags) ? clause : dropStart(clause, EFFORT);
    const core = dropEnd(body, BEFORE_AFTER);
    const change = (named: Phrase, task?: Phrase, goal?: Phrase): ReturnType<FormReader> => {
        const unlisted: Thing = { whole: named, name: named, head: named, kind: 'unknown' };
        const isName = isShortTopic(named) && /^[anvw]*[nx]$/.test(named.tags);
        const thing =
            toThing(named) ?? (goal && (thingsIn(named).at(-1) ?? (isName ? unlisted : undefined)));
        return (
            thing && {
                form: 'change',
                thing,
                task,
                goal,
                topic: [goal ? core : task].find(isShortTopic) ?? thing.name,
            }
        );
    };
    const [kept, , span] = cut(body, GROWN) ?? [];
    const grown = kept && toThing(kept);
    if (grown && (grown.kind === 'pet' || isObject(grown)))
        return { form: 'change', thing: grown, topic: grown.name, span };
    const into = cut(core, INTO);
    const isDoer = into && /^(?:改造|爆改|改|变)$/.test(into[2].key) && !thingsIn(into[1]).length;
    if (
        into &&
        !isDoer &&
        !/h$/.test(into[1].tags) &&
        (toThing(into[3]) ?? /改.*[成为]/.test(into[2].key))
    ) {
        const reading = change(into[1], toTask(core), into[3]);
        if (reading) return reading;
    }
    const first = cut(core, REMAKE_FIRST);
    if (first && !/b/.test(first[0].tags)) {
        return change(first[2], toTask(concat(dropEnd(first[1], /^了$/), first[2])));
    }
    const last = cut(body, REMAKE_LAST);
    if (last) {
        const named = dropStart(dropEnd(last[0], EFFORT), /^[给把]$/);
        return change(
            named,
            /变|焕/.test(last[2].key) ? undefined : toTask(concat(last[2], named)),
        );
    }
    const range = cut(core, /^(从?)(.+?)(到)(.+)$/);
    if (range && isObject(toThing(range[1])) && isObject(toThing(range[3])))
        return change(range[1], undefined, range[3]);
    if (!/前后/.test(body.key.slice(core.key.length))) return undefined;
    const named = (toThing(core) ?? thingsIn(core)[0] ?? toThing(slice(core, 0, -1)))?.whole;
    const task = toDeliberateTask(core);
    if (task && !thingsIn(task).length) return { form: 'experiment', task, topic: task };
    return named && change(named, task);
};

const SPANNED = new RegExp(`^(.*?)(${DURATION})(.*)$`);
const LIFE_STAGE =
    /^我?(?:工作|上班|结婚|离婚|毕业|分手|恋爱|北漂|退休|入职|辞职|失业|创业|开店)了?$/;
const RESOLVE = /^(?:我|坚持了?|挑战|连续|尝试|试着|试了|打卡|记录|体验)$/;

export const readExperiment: FormReader = (clause, { labels }) => {
    const parts = cut(clause, SPANNED);
    const isTrial =
        /(?:^|,)我?(?:坚持|挑战|连续|尝试)|挑战$/.test(clause.key) || labels.includes('挑战');
    if (!parts || /[的第]$/.test(parts[0].key)) {
        const task = /^我?(?:挑战|尝试)/.test(clause.key)
            ? toTask(dropStart(clause, RESOLVE))
            : undefined;
        return task && { form: 'experiment', task, topic: task, thing: thingsIn(task).at(-1) };
    }
    const [front, span, back] = parts;
    const isBare =
        (!front.key && /^[vw][^h]*$/.test(back.tags)) ||
        (!back.key && /^a?[vw][nw]?$/.test(front.tags));
    const isRegimen =
        (isBare || /每天|[不戒]|只(?![卖剩有限])|变化|效果|会怎|前后|对比/.test(clause.key)) &&
        /[天周月年期]/.test(span.key);
    if (!isTrial && (!isRegimen || LIFE_STAGE.test(front.key))) return undefined;
    const before = dropEnd(dropStart(front, RESOLVE), /^(?:了|坚持|连续)$/);
    if (before.tags.includes('u') && toThing(before) && !isTrial) return undefined;
    const after = dropStart(dropEnd(back, BEFORE_AFTER), RESOLVE);
    // The duration may part a verb from its object: 喝了一周黑咖啡.
    const isParted = before.tags === 'v' && /^a?n+$/.test(after.tags);
    const part = isParted ? concat(before, after) : before.key ? before : after;
    // In 挑战50元活三天 the duration is the verb's object.
    const task = toTask(/q(?:p.)?v$/.test(part.tags) ? dropStart(clause, RESOLVE) : part);
    return task && { form: 'experiment', task, topic: task, span, thing: thingsIn(task).at(-1) };
};

const DAY = new RegExp(
    `^(.+?)(的?(?:真实)?(?:的.{0,3}一天|真实一天|24小时|从早到晚|一日|日常|(?:的|的?第)${DURATION}|的(?:周[末一五六日]|工作日|工作日常|早晨|清晨|夜晚|晚上|下午|早上|生活)|(?:晨间|晚间|睡前|早起)(?:流程|日常|routine)|routine|vlog)(?: ?vlog|记录|是.{2,6}的)?)$`,
);
const WITH_ME = /^((?:[跟和陪]着?我(?:一起)?|沉浸式))(.+)$/;

export const readRoutine: FormReader = (clause, { labels }) => {
    const body = dropStart(clause, /^(?:记录|分享)(?:一下)?$/);
    if (/一[天日](?:三餐)?都?吃(?:什么|啥)$/.test(body.key))
        return { form: 'routine', topic: body };
    const who = /^想|(?:怎么|如何)[拍剪做]/.test(body.key) ? undefined : cut(body, DAY)?.[0];
    if (!who) {
        const shared = cut(body, WITH_ME)?.[1] ?? (/vlog|日常/.test(labels) ? body : undefined);
        const task = shared && toDeliberateTask(shared);
        return task && { form: 'routine', task, topic: task, thing: thingsIn(task).at(-1) };
    }
    const named = afterTags(who, /^.*u(?=.*h)/);
    const person = /^(?:[nwxhast]|mq?f?|v(?=[nh]))*h/.exec(named.tags)?.[0];
    const role = person ? dropStart(slice(named, 0, person.length), /^一[个名位]$/) : undefined;
    const whole = dropEnd(body, /^(?:vlog|记录|是.{2,6}的|的)$/);
    const topic = spokenLength(whole) > TOPIC_LENGTH + 3 ? (role ?? whole) : whole;
    return {
        form: 'routine',
        role,
        topic,
        task:
            role || /.[fptm]/.test(who.tags) || /[雨雪]/.test(who.key)
                ? undefined
                : toDeliberateTask(who),
    };
};
