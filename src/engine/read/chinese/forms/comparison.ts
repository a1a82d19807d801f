import { spokenLength, TOPIC_LENGTH, toThing } from '../nounPhrase';
import { afterTags, cut, dropEnd, dropStart, slice, type Phrase } from '../phrase';
import type { FormReader } from '../reading';
import { toTask } from '../verbPhrase';

const VERSUS = /^(.+?)( ?(?:vs\.?|pk|对比) ?)(.+)$/;
const EITHER = /^(.+?)(,? ?还是 ?)(.+)$/;
const BOTH =
    /^(.+?)([和与跟])(.+?)(,?(?:到底|究竟)?(?:哪.{1,7}|谁更.+|有(?:什么|啥|何)(?:区别|不同|差别)|的(?:区别|差别|差距|对比)|(?:区别|差别|差)在哪里?|该?怎么选|选哪.+|对比))$/;
const CHOOSE = /^(.*(?:到底|究竟|应该|该|选择|选|是|.买(?=.{1,3}的$)))(.+)$/;
const VERDICT = /^(?:更?好|更?划算|呢|到底|哪个.*|谁更.*|怎么选)$/;

function isOption(side: Phrase): boolean {
    if (/^.{1,3}的$/.test(side.key) && !side.tags.includes('r')) return true;
    return !/^[rh]+$|^[tcd]+$|l/.test(side.tags) && Boolean(toThing(side) ?? toTask(side));
}

/** Two sides that start or end alike are being compared: 婚前的他和婚后的他. */
function cutParallel(clause: Phrase): ReturnType<typeof cut> {
    const parts = cut(clause, /^([^,]{3,12})([和与])([^,]{3,12})$/);
    const [a, b] = [parts?.[0].key ?? '', parts?.[2].key ?? ''];
    const isAlike = a.slice(0, 2) === b.slice(0, 2) || a.slice(-2) === b.slice(-2);
    return isAlike && Math.abs(a.length - b.length) < 2 ? parts : null;
}

const THEN_AND_NOW =
    /^(.*?)(小时候|以前|过去|当年|第[一1].{1,2})([和与跟])(现在|长大后|第.{1,4}[天年周月次])(的?对比|)$/;

export const readComparison: FormReader = (clause) => {
    const ages = cut(clause, THEN_AND_NOW);
    if (ages)
        return {
            form: 'comparison',
            a: ages[1],
            b: ages[3],
            topic: clause,
            thing: toThing(dropEnd(ages[0], /^的$/)),
        };
    const versus = cut(clause, VERSUS) ?? cut(clause, BOTH) ?? cutParallel(clause);
    const parts = versus ?? cut(clause, EITHER);
    if (!parts) return undefined;
    const left = dropEnd(cut(parts[0], CHOOSE)?.[1] ?? parts[0], VERDICT);
    const b = dropStart(dropEnd(parts[2], VERDICT), /^(?:选|该)$/);
    // What both sides share is said only before the first: 毕业后租房还是买房.
    const shared =
        b.tags === 't' ? /^.+(?=t$)/ : /[fh]|^r/.test(b.tags) ? /^/ : /^(?:.*f|t*h|t)(?=[vw])/;
    const a = afterTags(left, shared);
    const fits = [a, b].every((side) => side.key && spokenLength(side) <= TOPIC_LENGTH);
    if (!fits || (!versus && !(isOption(a) && isOption(b)))) return undefined;
    const asks = !versus || clause.tags.includes('i');
    const topic = slice(clause, 0, clause.words.findIndex((word) => word === b.words.at(-1)) + 1);
    return {
        form: 'comparison',
        a,
        b,
        topic: versus ? topic : clause,
        question: asks ? clause : undefined,
    };
};
