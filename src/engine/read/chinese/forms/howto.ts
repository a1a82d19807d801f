import { DURATION, NUMBER } from '../amounts';
import { toCount } from '../items';
import { spokenLength, thingsIn, TOPIC_LENGTH, toThing } from '../nounPhrase';
import {
    afterTags,
    concat,
    cut,
    dropEnd,
    dropStart,
    phraseOf,
    slice,
    type Phrase,
} from '../phrase';
import type { FormReader, Reading } from '../reading';
import { toTask } from '../verbPhrase';

const HOW =
    /^(.*?)((?:到底|应该|该|要)*(?:如何|怎么样|怎样|怎么|这样(?=.$|.[才更最就不]))(?:才能|才)?)(.+)$/;
const TEACH = /^(.{0,8}?)(教(?:会?你们?|大家)(?:如何|怎么|怎样)?)(.+)$/;
const STEPS = new RegExp(`^(.*?)(${NUMBER})(个?(?:步骤|步|招)(?:教你|学会)?)(.+)$`);
const TIMED = new RegExp(`^(${NUMBER}(?:分钟|秒钟?))(学会)?(.+)$`);
export const LESSON =
    /^(?:的|的?(?:快捷|简单|正确|省力)|保姆级|详细|入门|新手|操作|小)?(?:教程|教程来[了啦]|入门|教学|全[流过]程|看过来|做法|步骤|方法|画法|叠法|系法)$/;
export const LEARNER = new RegExp(
    `^(?:新手|小白|[零0]基础|手残党|不会|[也都]能学?会的|零失败的?|手把手|保姆级|${DURATION}学会)$`,
);
const DISH_METHOD = /^(.+?)(的?(?:家常)?)([做画叠系]法)$/;

function howto(task: Phrase | undefined, more: Partial<Reading> = {}): Reading | undefined {
    if (!task) return undefined;
    // In 用微波炉烤红薯, the thing is what is worked on, and not the tool.
    const work = /^只?用/.test(task.key)
        ? afterTags(task, /^d?.(?:mq)?[nx_]+(?=[dav]*[vw])/)
        : task;
    const thing = thingsIn(work).at(-1);
    return { form: 'howto', task, topic: task, thing, ...more };
}

/** 白鞋怎么洗 is 洗白鞋. Where the words cannot be turned round, 怎么 stays in the topic. */
const readHow: FormReader = (clause) => {
    const parts = cut(clause, HOW);
    if (!parts) return undefined;
    const [front, , rest] = parts;
    if (
        /是$/.test(front.key) ||
        /^(?:办|样|了|回事|会|这么|那么|还|又|就|没|也|都|看待)/.test(rest.key)
    )
        return undefined;
    const about = afterTags(dropStart(front, LEARNER), /^a?[rh]+(?![un])/);
    const action = dropEnd(rest, /^[呢啊呀]$/);
    if (!about.key) return howto(toTask(cut(action, /^(.{3,}?)([它他她]?才.+)$/)?.[0] ?? action));
    // 充电 takes no object, and 洗回来 needs the one before it, so 怎么 stays where it is.
    const keepsOrder =
        /^(?:充电|拍照|化妆|走路|.回来)/.test(action.key) && !/[nx]/.test(action.tags);
    if (keepsOrder)
        return { form: 'howto', task: clause, topic: clause, thing: thingsIn(about)[0] };
    const isBareVerb =
        /^[vw](?:$|[dgb]|a$)/.test(action.tags) ||
        (/^[vw]/.test(action.tags) && action.words[1]?.key.startsWith('不'));
    const [object] = thingsIn(about);
    if (isBareVerb) {
        const whole = toThing(about)?.whole;
        const isName = /^[nxw][nxwva]*$/.test(about.tags)
            ? !object
            : /[sf]u[^l]+$/.test(about.tags);
        const target = whole ?? (isName ? about : object?.name);
        const task = target && concat(slice(action, 0, 1), target);
        return howto(task, { topic: whole && action.words.length === 1 ? task : clause });
    }
    // In 煮饺子怎么不破, what follows 怎么 is the result, and the task comes first.
    if (/^(?:[bg]|a+$)/.test(action.tags)) {
        const done = afterTags(about, /^[nx]+/);
        const lacksObject = object && done.key !== about.key && done.tags.endsWith('v');
        return howto(toTask(lacksObject ? concat(done, object.name) : done), { topic: clause });
    }
    // In 倒车入库怎么一把过, what follows 怎么 means nothing without what comes before it.
    const isBound = /[vw]$/.test(about.tags) && !/[nxh]/.test(action.tags);
    const task = isBound
        ? concat(about, action)
        : toTask(/^[ts]+$/.test(about.tags) ? concat(about, action) : action);
    return howto(task, { topic: spokenLength(clause) > TOPIC_LENGTH ? task : clause });
};

const readLesson: FormReader = (clause, { labels }) => {
    const method = cut(clause, DISH_METHOD);
    const made = method && toThing(method[0]);
    const [way] = method?.[2].words ?? [];
    if (made && way) {
        const verb = {
            ...way,
            thing: undefined,
            tag: 'v',
            key: way.key.charAt(0),
            text: way.text.charAt(0),
        };
        return howto(phraseOf([verb, ...made.name.words]), { thing: made });
    }
    const subject = dropEnd(clause, LESSON);
    if (subject === clause && !/教程|教学/.test(labels)) return undefined;
    const taught = dropStart(subject, LEARNER);
    // 手机修图教程 names what is used before what is done.
    const action = taught.tags.includes('u') ? taught : afterTags(taught, /^[nx_]+/);
    return howto(
        toTask(action),
        action.key === taught.key ? {} : { topic: taught, thing: thingsIn(taught).at(-1) },
    );
};

/** 砂锅炖牛腩 names a tool, then what to do with it. */
const readWithTool: FormReader = (clause) => {
    const [tool, verb] = clause.words;
    const isTool = /^(?:appliance|kitchenware)$/.test(tool?.thing?.kind ?? '');
    if (!isTool || !/^[做烤煮炖蒸焖炸煎]$/.test(verb?.key ?? '') || !/^nva?n+$/.test(clause.tags))
        return undefined;
    return howto(slice(clause, 1), { topic: clause });
};

export const readHowto: FormReader = (clause, context) => {
    const steps = cut(clause, STEPS);
    const target = steps?.[3].words.length === 1 ? toThing(steps[0])?.whole : undefined;
    const action = steps && (target ? concat(steps[3], target) : steps[3]);
    const stepped =
        action && action.tags !== 'v'
            ? howto(toTask(action), { count: toCount(steps[1].key) })
            : undefined;
    const isLesson =
        /^(?:只?用[^,了]{2,8}[做拍画叠折变]|[零0]基础学|新手学)/.test(clause.key) &&
        !clause.tags.includes('u');
    const taught = cut(clause, TEACH);
    const timed = cut(clause, TIMED);
    return (
        stepped ??
        (taught ? howto(toTask(taught[2])) : undefined) ??
        readHow(clause, context) ??
        readLesson(clause, context) ??
        readWithTool(clause, context) ??
        (timed && timed[2].tags !== 'v' ? howto(toTask(timed[2])) : undefined) ??
        (isLesson ? howto(toTask(dropStart(clause, LEARNER))) : undefined)
    );
};
