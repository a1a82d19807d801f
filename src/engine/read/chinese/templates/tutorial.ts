import type { ObjectKind } from '../../../brief';
import { LEARNER, LESSON } from '../forms/howto';
import { spokenLength, thingsIn, TOPIC_LENGTH, toThing } from '../nounPhrase';
import {
    afterTags,
    concat,
    cut,
    dropEnd,
    dropStart,
    phraseOf,
    type Phrase,
    type Word,
} from '../phrase';
import { COOKED } from '../roles';
import { toDeliberateTask } from '../verbPhrase';
import { isOpen, type Rereading } from './rereading';

/** What one learns to do with a thing. Each verb is written alike in both scripts. */
const LEARNT: Partial<Record<ObjectKind, string>> = {
    toy: '玩',
    software: '用',
    gadget: '用',
    appliance: '用',
    cosmetic: '用',
    clothing: '穿',
    plant: '打理',
};

const TROUBLE = /^[^不]{2,}(?:了|发[黄霉黑臭]|起球|漏[水气]|生锈|掉[^,]{1,2}|异响|卡顿|反味|打结)$/;

/** What keeps going wrong is the task only in quotes: 搞定“馒头总是塌”. */
const KEEPS_FAILING =
    /^(.{2,}(?:总是|老是|总爱).+?|.{4,}?(?=咋办|怎么办|还[能有]救吗))()(咋办|怎么办|还[能有]救吗|)$/;

function word(text: string, tag: string): Word {
    return { text, key: text, tag, cost: 0 };
}

function remedyFor(topic: Phrase): Phrase | undefined {
    const trouble = cut(topic, KEEPS_FAILING)?.[0];
    return (
        trouble && phraseOf([word('搞定', 'v'), word('“', '"'), ...trouble.words, word('”', '"')])
    );
}

/** A topic with a verb in it can follow 教你 as it stands. */
function taught(topic: Phrase, kind: ObjectKind = 'unknown'): Phrase {
    const [trouble, remedy] = cut(topic, /^(.{2,})(处理|清理|清洗|修复|去除|保养|整理)$/) ?? [];
    if (trouble && remedy) return concat(remedy, trouble);
    const isTrouble = TROUBLE.test(topic.key);
    const isTool = topic.words[0]?.thing?.kind === 'software' && /^.(?:d*v|d+w)/.test(topic.tags);
    const isAction = /[vw](?!l?u)|^mq/.test(topic.tags) || topic.key.startsWith('自制');
    if (isAction && !isTrouble && !isTool) return topic;
    const text = (!isTrouble && LEARNT[isTool ? 'software' : kind]) || '搞定';
    return phraseOf([word(text, 'v'), ...dropEnd(topic, /^了$/).words]);
}

/** A bare action or noun phrase is what the video teaches. */
export const asTutorial: Rereading = ({ lead, reading }, [first], { added }) => {
    const isStep = lead !== first && reading.form === 'experiment';
    const asksForRemedy = lead === first && reading.form === 'question' && remedyFor(first);
    if ((!isOpen(reading, first) && !isStep && !asksForRemedy) || /^首?先/.test(first.key))
        return undefined;
    const topic = dropStart(dropEnd(first, LESSON), LEARNER);
    const whole = toThing(topic);
    // A verb is part of a dish's name, but not of a plant's or a hairstyle's.
    const named =
        whole && (COOKED.includes(whole.kind) || !/v|^mq/.test(topic.tags)) ? whole : undefined;
    const isDish = named && COOKED.includes(named.kind) && !topic.key.startsWith('自制');
    // Who is taught, or where it is done, comes before the action.
    const action = afterTags(
        topic,
        topic.key.startsWith('教') ? /^vr?h+/ : /^(?:mq)?[nsh](?=v.*n$)/,
    );
    const isBare = /^[^riol.y]+l?$/.test(topic.tags) && spokenLength(topic) <= TOPIC_LENGTH - 2;
    const task = isDish
        ? concat(added.make, named.name)
        : (remedyFor(topic) ??
          toDeliberateTask(action) ??
          (isBare ? taught(topic, named?.kind) : undefined));
    const thing = named ?? thingsIn(action).at(-1);
    return task && { lead: first, reading: { form: 'howto', task, topic, thing } };
};
