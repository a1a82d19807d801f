import type { Trait } from '../../../brief';
import type { Clause } from '../clauses';
import { spokenLength, thingsIn, TOPIC_LENGTH, topicOf, toThing } from '../nounPhrase';
import { afterTags, cut, dropEnd, dropStart, slice, type Phrase } from '../phrase';
import type { FormReader, Reading } from '../reading';
import { hasPredicate, toDeliberateTask, toTask } from '../verbPhrase';

const WHEN =
    /^(每?当|每次|)(.+?)(的时候|时|的样子|的瞬间|的那一刻| ?be like|是一?种?(?:什么|怎样)样?的?(?:体验|感觉)|的我|的你|之?后|)$/;
const IF = /^(假如|如果|要是|假设)(.+?)(会怎么?样|会发生什么|的话|)$/;
const ADVICE =
    /^(.*?(?:千万别|千万不要|不要再?|别再?|不建议你?|一定要|建议你?|劝你|应该|没必要))([^别不].*?)(了?)$/;
const ASKS = /[吗呢]$|(.)[不没]\1|怎么办/;
const PAST = /昨[天晚]|上周|去年|那天|那年|小时候|上次|当年|曾经|第一次|差点|终于|以为/;

/** What a sentence is about: the act that it advises on, else its subject, else a noun in it. */
function topicOfSentence(clause: Phrase): Phrase | undefined {
    const advised = cut(clause, ADVICE)?.[1];
    const subject = slice(clause, 0, Math.max(clause.tags.search(/[odgbi]/), 0));
    const isVague = /^[rhtkmqa]*$|^r[^u]|l/.test(subject.tags);
    const named = isVague ? undefined : toThing(subject);
    const topic =
        (named && topicOf(named)) ??
        (isVague ? undefined : toDeliberateTask(subject)) ??
        (advised && toDeliberateTask(advised));
    if (topic && topic.key.length > 1 && spokenLength(topic) <= TOPIC_LENGTH) return topic;
    const activity = clause.words.findIndex((word) => word.tag === 'w' && word.thing);
    return (
        thingsIn(clause)[0]?.name ??
        (activity < 0 ? undefined : slice(clause, activity, activity + 1))
    );
}

function mentions(clause: Phrase): Pick<Reading, 'thing' | 'topic'> {
    return { thing: thingsIn(clause).at(-1), topic: topicOfSentence(clause) };
}

export const readSituation: FormReader = (clause, labels) => {
    const parts = cut(clause, WHEN);
    if (!parts) return undefined;
    const [opener, setup, closer] = parts;
    // 当 is also "to work as": 当老师三年.
    const opens = opener.key && (opener.key !== '当' || /[rhnx].*[vwo]/.test(setup.tags));
    const isMarked = opens || /^[^之后]/.test(closer.key) || labels.includes('pov');
    return isMarked && hasPredicate(setup)
        ? { form: 'situation', setup, ...mentions(setup) }
        : undefined;
};

export const readWhatIf: FormReader = (clause) => {
    const claim = cut(clause, IF)?.[1];
    if (!claim) return undefined;
    const comma = clause.tags.indexOf('.');
    if (comma > 0 && /^你/.test(claim.key) && !clause.tags.includes('i')) {
        const condition = slice(clause, 0, comma);
        return {
            form: 'statement',
            claim: clause,
            condition,
            traits: ['advice'],
            ...mentions(slice(clause, comma + 1)),
        };
    }
    const supposed = comma > 0 ? slice(clause, 1, comma) : claim;
    return { form: 'whatif', claim: supposed, thing: thingsIn(supposed)[0] };
};

export const readQuestion: FormReader = (clause) => {
    const why = cut(clause, /^((?:这就是)?为什么)(我.+)$/)?.[1];
    if (why && !/总|老是|还|这么|不[了到着下]/.test(why.key)) {
        return {
            form: 'statement',
            claim: why,
            traits: ['why', ...adviceTraits(why)],
            ...mentions(why),
        };
    }
    const hasQuestionWord =
        clause.tags.includes('i') &&
        !/(?:什么|谁|哪|怎么).{0,3}[都也]|知道|告诉|问|这就是/.test(clause.key);
    if (!hasQuestionWord && !ASKS.test(clause.key) && !clause.mark.includes('?')) return undefined;
    const traits: Trait[] = /为什么|为啥|为何/.test(clause.key) ? ['why'] : [];
    return { form: 'question', question: clause, traits, ...mentions(afterTags(clause, /^i/)) };
};

function adviceTraits(clause: Phrase): Trait[] {
    const urging = cut(clause, ADVICE)?.[0];
    if (!urging) return [];
    return /[别不没]/.test(urging.key.slice(-4)) ? ['advice', 'against'] : ['advice'];
}

/** A declarative clause: the speaker's own past, a story about others, or a plain statement. */
export function readSentence(clause: Clause, isStory: boolean): Reading {
    if (!hasPredicate(clause)) return { form: 'unknown', ...mentions(clause) };
    const claim = dropStart(clause, /^(?:其实|说真的|说实话|但是?|所以)$/);
    const said = { claim, ...mentions(claim) };
    const advice = adviceTraits(clause);
    if (advice.length && !isStory) return { form: 'statement', ...said, traits: advice };
    const isDone = /[vw][^.og]*l/.test(clause.tags.replace(/lu/g, '')) && /[了过]/.test(clause.key);
    const hasHappened =
        isDone || PAST.test(clause.key) || clause.words.some(({ key }) => key === '被');
    const isMine = clause.key.includes('我');
    const actor = /^[^vwpj]*h/.test(clause.tags.replace(/v+l?n?u/, ''))
        ? clause.words.find((word) => word.cast)
        : undefined;
    if (actor && !isMine && (isStory || actor.cast?.trait === 'cast:stranger')) {
        return { form: 'plot', ...said, setup: claim };
    }
    if (hasHappened || isStory) {
        const task = /^我?第一次/.test(claim.key)
            ? toTask(dropStart(claim, /^(?:我|第一次)$/))
            : undefined;
        return {
            form: 'event',
            ...said,
            topic: task ?? said.topic,
            task,
            setup: claim,
            traits: ['past'],
        };
    }
    const task = toDeliberateTask(claim);
    return {
        form: 'statement',
        ...said,
        task,
        topic: task ?? said.topic,
        claim: task?.key === claim.key ? undefined : claim,
    };
}
