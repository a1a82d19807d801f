import { LESSON } from '../forms/howto';
import { spokenLength, thingsIn, TOPIC_LENGTH, toThing } from '../nounPhrase';
import { afterTags, concat, dropEnd } from '../phrase';
import { COOKED } from '../roles';
import { toDeliberateTask } from '../verbPhrase';
import { isOpen, type Rereading } from './rereading';

/** A bare action or noun phrase is what the video teaches. */
export const asTutorial: Rereading = ({ lead, reading }, [first], { added }) => {
    const isStep = lead !== first && reading.form === 'experiment';
    if ((!isOpen(reading, first) && !isStep) || /^首?先/.test(first.key)) return undefined;
    const topic = dropEnd(first, LESSON);
    const whole = toThing(topic);
    // A verb is part of a dish's name, but not of a plant's or a hairstyle's.
    const named =
        whole && (COOKED.includes(whole.kind) || !topic.tags.includes('v')) ? whole : undefined;
    const isDish = named && COOKED.includes(named.kind) && !topic.key.startsWith('自制');
    // Who is taught, or where it is done, comes before the action.
    const action = afterTags(
        topic,
        topic.key.startsWith('教') ? /^vr?h+/ : /^(?:mq)?[ns](?=v.*n$)/,
    );
    const isBare =
        /^[nwxvastmq_]*[nwxv]$/.test(topic.tags) && spokenLength(topic) <= TOPIC_LENGTH - 2;
    const task = isDish
        ? concat(added.make, named.name)
        : (toDeliberateTask(action) ?? (isBare ? concat(added.master, topic) : undefined));
    const thing = named ?? thingsIn(action).at(-1);
    return task && { lead: first, reading: { form: 'howto', task, topic, thing } };
};
