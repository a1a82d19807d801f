import type { Meaning } from '../../brief';
import type { Dictionary } from './lexicon';
import { spokenLength } from './nounPhrase';
import { dropStart, findRuns, type Phrase } from './phrase';

const TASK_LENGTH = 15;
const FILLER =
    /^(?:我们?|才能|才|就能|就|也能|能|可以|应该|该|要|想|决定|准备|打算|到底|终于|沉浸式|试图)$/;
const STATIVE =
    /^(?:喜欢|觉得|以为|发现|知道|像|成为?|适合|看到|遇到|遇见|收到|忘记?|爱|让|叫|说|劝|建议|被|关于)$/;

/** The phrase as something to do, fit to follow 我决定 or 教你. */
export function toTask(phrase: Phrase): Phrase | undefined {
    const task = dropStart(phrase, FILLER);
    const main = task.tags.replace(/[vw]l?u/g, 'au');
    const isAction = /^(?:[dats]|mq)*b?(?:[vw]|[pj].*[vw])/.test(main) && !/[icyo.]|u$/.test(main);
    const isReport = task.words.some((word) => /^(?:了|被|不是)$/.test(word.key));
    const fits = task.key.length > 1 && spokenLength(task) <= TASK_LENGTH;
    return isAction && !isReport && fits ? task : undefined;
}

/** As `toTask`, where no word such as 如何 says that it is one. */
export function toDeliberateTask(phrase: Phrase): Phrase | undefined {
    const task = toTask(phrase);
    const isComment =
        task && /[vw].*[dgb]|[nw][az]$|f$/.test(task.tags.replace(/[dgb]+[av]u|(?<=p)d/g, ''));
    const isUnfit = task?.words.some(
        (word) => STATIVE.test(word.key) || /^(?:你|大家|[都总又就才也还却]$)/.test(word.key),
    );
    return isComment || isUnfit ? undefined : task;
}

/** Whether it says something, as a sentence does, and does not only name it. */
export function hasPredicate({ tags }: Phrase): boolean {
    return /[vwozbl]|[gd]a|.a$/.test(tags) && tags.length > 1;
}

/** So general that any other verb says more about the idea. */
const WEAK: Meaning[] = ['makes', 'eats', 'buys', 'tries', 'starts', 'learns', 'explains', 'loves'];

export function meaningOf(phrase: Phrase, { meanings }: Dictionary): Meaning | null {
    const verbs = findRuns(phrase, meanings).filter(({ start, end }) => {
        const isNegated = /b[^.]{0,3}$/.test(phrase.tags.slice(0, start));
        return !isNegated && !/^l?u/.test(phrase.tags.slice(end)) && phrase.tags[start] !== 'q';
    });
    return (verbs.find(({ value }) => !WEAK.includes(value)) ?? verbs[0])?.value ?? null;
}
