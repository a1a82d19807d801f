import { HANDHELD_KINDS, isAmong } from '../../../brief';
import { splitClauses } from '../clauses';
import { readRoutine } from '../forms/doing';
import { thingsIn } from '../nounPhrase';
import { afterTags, slice, type Phrase, type Word } from '../phrase';
import { isShortTopic } from '../topic';
import { toDeliberateTask } from '../verbPhrase';
import { isOpen, type Rereading } from './rereading';

const HOW_SPENT = /怎么过的?$|[干忙做](?:嘛|啥|些?什么)$|一天.*多少钱?$/;

function isJob({ tag, cast, key }: Word): boolean {
    return tag === 'h' && !/^(?:人|们|\d+后)$/.test(key) && (!cast || /work|stranger/.test(cast));
}

/** The occupation that opens a clause. In 陪老师买菜 the teacher is someone else. */
function roleIn(clause: Phrase): Phrase | undefined {
    const end = clause.words.findIndex((word, at) => isJob(word) && clause.tags[at + 1] !== 'h');
    const role = afterTags(slice(clause, 0, end + 1), /^.*u|^ro(?:mq)?/);
    const isOther =
        /[rpjlo.]/.test(role.tags) ||
        (/^[陪带帮送看找请去教]./.test(role.key) && role.tags.startsWith('v'));
    return isOther || !isShortTopic(role) ? undefined : role;
}

/** A bare occupation is the role, and anything else that fills a day is its topic. */
export const asDay: Rereading = ({ reading }, clauses, context) => {
    const [first] = clauses;
    const isProduct = reading.form === 'thing' && isAmong(HANDHELD_KINDS, reading.thing?.kind);
    const isRemark = /^r?h+[dgb]/.test(first.tags) && /总|老是|又|很|太|不/.test(first.key);
    const isAsked = reading.form === 'question' && HOW_SPENT.test(first.key);
    const isListed = reading.form === 'experiment' && clauses.length > 2;
    if (!(isOpen(reading, first) || isAsked || isListed) || isProduct || (isRemark && !isAsked))
        return undefined;
    for (const lead of clauses) {
        const routine = readRoutine(lead, context);
        if (routine) return { lead, reading: routine };
    }
    const role = roleIn(first);
    const [opening, ...tail] = splitClauses(first);
    const rest = [...tail, ...clauses.slice(1)];
    if (opening && (opening.key === role?.key || (tail.length && rest.length > 1)))
        return { lead: opening, reading: { form: 'routine', role, topic: opening }, rest };
    const topic = [first, role, tail.at(-1)].find(isShortTopic);
    if (!topic || (!role && first.tags.includes('l'))) return undefined;
    const namesDay = first.tags.includes('u') || /(?:[日天]|生活)$|vlog/.test(first.key);
    const task = role || namesDay ? undefined : toDeliberateTask(first);
    return {
        lead: first,
        reading: {
            form: 'routine',
            role,
            topic,
            question: reading.question,
            task,
            thing: task && thingsIn(task).at(-1),
        },
    };
};
