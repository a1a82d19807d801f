import { DURATION, NUMBER } from '../amounts';
import type { Clause } from '../clauses';
import { factKind } from '../facts';
import { thingsIn, toThing, type Thing } from '../nounPhrase';
import { afterTags, cut, dropStart, slice, type Phrase } from '../phrase';
import type { Reading } from '../reading';
import { THEN } from '../roles';
import { isShortTopic } from '../topic';
import { toDeliberateTask } from '../verbPhrase';
import { isOpen, type Rereading } from './rereading';

const RANGE = /^((?:.*从)?)([^,]{2,8}?)([瘦减养练长涨胖]?到|变成?|改成?)([^,了]{2,8})(,.*|)$/;
const SO_FAR = new RegExp(`^(.+?)(的?第${DURATION}|(?:现在|如今|后来)的样子)$`);
const TOOK = new RegExp(`^(.*(?:[花用]了?|历时|耗时))(${DURATION}(?:零${DURATION})?)([^的]*)$`);
const OUTCOME = new RegExp(
    `^(?:现在|如今|终于|结果)..|^.{0,3}(?:瘦|轻|减|掉)了${NUMBER}|两个人$|判若两人|焕然一新|像新的|跟新的`,
);

function changing(clause: Phrase): Thing | undefined {
    const pet = clause.words.findIndex(({ thing }) => thing?.kind === 'pet');
    return thingsIn(clause).at(-1) ?? (pet < 0 ? undefined : toThing(slice(clause, pet, pet + 1)));
}

function readLead(lead: Clause, { form, thing: named }: Reading): Reading | undefined {
    const [opener, from, , goal] = cut(lead, RANGE) ?? [];
    if (from && goal && (opener?.key || !/[rvlp]/.test(from.tags))) {
        const state: Thing = { whole: from, name: from, head: from, kind: 'abstract' };
        const thing = (opener && changing(opener)) ?? toThing(from) ?? state;
        const whole = slice(
            lead,
            0,
            lead.words.findIndex((word) => word === goal.words.at(-1)) + 1,
        );
        return { form: 'change', thing, goal, topic: isShortTopic(whole) ? whole : thing.name };
    }
    const isNamed =
        form === 'thing' &&
        named?.kind !== 'abstract' &&
        !(named?.kind === 'unknown' && changing(lead)) &&
        !named?.name.tags.includes('v');
    const thing = isNamed ? named : changing(lead);
    const task = isNamed ? undefined : toDeliberateTask(lead);
    return thing && { form: 'change', thing, task, topic: [task].find(isShortTopic) ?? thing.name };
}

/** How far something has come: 练琴第三年, 老屋现在的样子. */
function readProgress(lead: Clause): Reading | undefined {
    const named = cut(lead, SO_FAR)?.[0];
    if (!named || !isShortTopic(named)) return undefined;
    const thing = changing(afterTags(named, /^.*u/));
    if (thing && !toDeliberateTask(named)) return { form: 'change', thing, topic: named };
    return /[vw]/.test(named.tags)
        ? { form: 'experiment', task: named, topic: named, thing }
        : undefined;
}

/** Whatever is named changes, and what it comes to is kept for the end. */
export const asMakeover: Rereading = (main, clauses) => {
    const { lead } = main;
    if (main.reading.form === 'comparison') return undefined;
    const isOffer = main.reading.form === 'service';
    const reading =
        (isOpen(main.reading, lead) && !isOffer && readLead(lead, main.reading)) ||
        readProgress(lead) ||
        main.reading;
    if (reading.form !== 'change' && reading.form !== 'experiment') return undefined;
    const rest = clauses.filter((clause) => clause !== lead);
    const outcome = rest.find(
        (clause) => OUTCOME.test(clause.key) && factKind(clause) === 'detail',
    );
    const span = reading.span ?? clauses.map((clause) => cut(clause, TOOK)?.[1]).find(Boolean);
    return {
        lead,
        reading: { ...reading, span, turn: outcome && dropStart(outcome, THEN) },
        rest: rest.filter((clause) => clause !== outcome),
    };
};
