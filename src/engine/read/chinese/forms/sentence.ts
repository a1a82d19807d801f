import type { Trait } from '../../../brief';
import type { Clause } from '../clauses';
import { thingsIn, toThing } from '../nounPhrase';
import { afterTags, cut, dropEnd, dropStart, slice, type Phrase } from '../phrase';
import type { FormReader, Reading } from '../reading';
import { ADVICE, isShortTopic, mentions } from '../topic';
import { hasPredicate, toDeliberateTask, toTask } from '../verbPhrase';

const WHEN =
    /^(每?当|每次|)(.+?)(的时候|时|的样子|的瞬间|的那一刻| ?be like|是一?种?(?:什么|怎样)样?的?(?:体验|感觉)|的我|的你|之?后|)$/;
const IF = /^(假如|如果|要是|假设)(.+?)(会怎么?样|会发生什么|的话|)$/;
/** These name a subject and claim nothing, whatever verbs they have in them. */
const TITLE =
    /(?:想说的话?|记录|实录|瞬间|现场|现状|合集|大赏|名场面|的状态|面孔|的事|理解的.+|的一生|的(?:真实)?(?:收入|感受|经历|故事|心得|压力|看法|内幕|真相))$/;
const ASKS = /[吗呢]$|([^得动时])[不没]\1|怎么办/;
const PAST =
    /昨[天晚]|上周|去年|那天|那年|小时候|上次|当年|曾经|第一次|差点|终于|^我?本?以为|^我.*(?:发现|捡到|遇到|收到)/;

export const readSituation: FormReader = (clause, { labels }) => {
    const parts = cut(clause, WHEN);
    if (!parts) return undefined;
    const [opener, setup, closer] = parts;
    const isWhole = /^的(?:我|你|样子)$/.test(closer.key) || /^每次.+[都就]/.test(clause.key);
    if (isWhole)
        return {
            form: 'situation',
            setup: clause,
            ...mentions(setup),
            topic: [clause].find(isShortTopic),
        };
    // 当 is also "to work as": 当老师三年.
    const opens = opener.key && (opener.key !== '当' || /[rhnx].*[vwo]/.test(setup.tags));
    const isMarked = opens || /^[^之后]/.test(closer.key) || labels.includes('pov');
    return isMarked && hasPredicate(setup)
        ? { form: 'situation', setup, ...mentions(setup) }
        : undefined;
};

/** What was promised or begun, where the next clause says how it turned out. */
export function readResolve(clause: Phrase): Reading {
    const resolve = cut(
        clause,
        /^(.*?(?:说好的?|说|发誓|决定|打算|本来想|本想|计划)了?)(.+)$/,
    )?.[1];
    const task = resolve && toDeliberateTask(resolve);
    const { thing, topic } = mentions(clause);
    return { form: 'situation', setup: clause, task, thing, topic: task ?? topic };
}

export const readWhatIf: FormReader = (clause) => {
    const claim = cut(clause, IF)?.[1];
    if (!claim) return undefined;
    const comma = clause.tags.indexOf('.');
    if (comma > 0 && /^你/.test(claim.key) && !clause.tags.includes('i')) {
        return {
            form: 'statement',
            claim: clause,
            traits: ['advice'],
            ...mentions(slice(clause, comma + 1)),
        };
    }
    const supposed = comma > 0 ? slice(clause, 1, comma) : claim;
    return !supposed.key || supposed.tags.includes('i')
        ? undefined
        : { form: 'whatif', claim: supposed, thing: thingsIn(supposed)[0] };
};

export const readQuestion: FormReader = (clause) => {
    const why = cut(clause, /^((?:这就是)?为什么)(我[^们].+)$/)?.[1];
    if (why && !/总|老是|还|这么|不[了到着下]/.test(why.key)) {
        return {
            form: 'statement',
            claim: why,
            traits: ['why', ...adviceTraits(why)],
            thing: mentions(why).thing,
            topic: [mentions(why).topic, clause].find(isShortTopic),
        };
    }
    const hasQuestionWord =
        clause.tags.includes('i') &&
        !/(?:(?<!为)(?:什么|啥)|谁|哪|怎么).{0,3}[都也]|知道|告诉|问|这就是|懂|讨论|商量|纠结/.test(
            clause.key,
        );
    if (!hasQuestionWord && !ASKS.test(clause.key) && !clause.mark.includes('?')) return undefined;
    const traits: Trait[] = /为什么|为啥|为何/.test(clause.key) ? ['why'] : [];
    const { thing, topic } = mentions(afterTags(clause, /^i/));
    // A question with 为什么 or 怎么 can follow 聊聊 as it stands.
    const whole = hasQuestionWord ? dropEnd(clause, /^[呢啊呀]$/) : undefined;
    return {
        form: 'question',
        question: clause,
        traits,
        thing,
        topic: (topic &&
        clause.key.startsWith(topic.key) &&
        !/^[nvw]/.test(clause.tags.slice(topic.words.length))
            ? [topic]
            : [whole, topic]
        ).find(isShortTopic),
    };
};

function adviceTraits(clause: Phrase): Trait[] {
    const urging = cut(clause, ADVICE)?.[0];
    if (!urging) return [];
    return /[别不没]/.test(urging.key.slice(-4)) ? ['advice', 'against'] : ['advice'];
}

export const readAdvice: FormReader = (clause) => {
    const traits = adviceTraits(clause);
    const isReported = /^r?h.*[v"]/.test(clause.tags) && /[说叫让劝]/.test(clause.key);
    if (!traits.length || isReported || /[i"]|vlb/.test(clause.tags) || ASKS.test(clause.key))
        return undefined;
    return toThing(clause)
        ? undefined
        : { form: 'statement', claim: clause, traits, ...mentions(clause) };
};

/** A declarative clause: the speaker's own past, a story about others, or a plain statement. */
export function readSentence(clause: Clause, isStory: boolean): Reading {
    if (!hasPredicate(clause)) {
        const { thing, topic } = mentions(clause);
        return { form: 'unknown', thing, topic: /^[tsavzf]$/.test(clause.tags) ? clause : topic };
    }
    if (TITLE.test(clause.key) && !/[了是]/.test(clause.key)) {
        const { thing, topic } = mentions(clause);
        return { form: 'unknown', thing, topic: isShortTopic(clause) ? clause : topic };
    }
    const claim = dropStart(clause, /^(?:其实|说真的|说实话|但是?|所以)$/);
    const said = { claim, ...mentions(claim) };

    const isDone = /[vw][^.og]*l/.test(clause.tags.replace(/lu/g, '')) && /[了过]/.test(clause.key);
    const hasHappened =
        isDone || PAST.test(clause.key) || clause.words.some(({ key }) => key === '被');
    const isMine = clause.key.includes('我');
    const actor = /^[^vwpj]*h/.test(clause.tags.replace(/v+l?n?u/, ''))
        ? clause.words.find((word) => word.cast)
        : undefined;
    const isAboutOthers = isStory
        ? (actor ?? /[他她]/.test(clause.key))
        : actor?.cast === 'cast:stranger' ||
          (actor?.cast !== 'cast:child' && actor && isDone && /h.*v.*h/.test(clause.tags));
    const isGeneral = /的人(?:也|都|就|更)?[能会要可]/.test(clause.key);
    if (isAboutOthers && !isMine && !isGeneral) {
        return { form: 'plot', ...said, setup: claim };
    }
    if (hasHappened || isStory) {
        const first = cut(claim, /^(.*第一次)(.+)$/);
        const task =
            first && !first[0].words.some((word) => word.cast) ? toTask(first[1]) : undefined;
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
