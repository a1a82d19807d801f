import type { ObjectKind } from '../../../brief';
import type { Clause } from '../clauses';
import { factKind } from '../facts';
import { spokenLength, thingsIn, topicOf, toThing, type Thing } from '../nounPhrase';
import { afterTags, cut, type Phrase } from '../phrase';
import type { Reading } from '../reading';
import { isVenue } from '../setting';
import { TRADE } from '../traits';
import { isOpen, type Rereading } from './rereading';

const NOT_SOLD: ObjectKind[] = ['body', 'room'];
const NAME_LENGTH = 6;

/** A few plain words are a name, even if no list has them. */
function bareName(whole: Phrase): Thing | undefined {
    const name = afterTags(whole, /^.*u/);
    const length = spokenLength(name);
    if (!/^[nwxva][nwxvah]*$/.test(name.tags) || length < 2 || length > NAME_LENGTH)
        return undefined;
    const last = name.words.at(-1);
    const entry = last?.thing ?? last?.likeThing;
    if (/^(?:上门|代)/.test(name.key)) return { whole, name, head: name, kind: 'service' };
    const isAction = /v.*[nh]$/.test(name.tags) && entry;
    return isAction ? undefined : { whole, name, head: name, kind: 'unknown', ...entry };
}

function subjectIn(clause: Clause, isVisit: boolean): Thing | undefined {
    // In 能装下雨伞的挎包, the umbrella only describes the bag.
    const things = [afterTags(clause, /^(?!kqn+[dv]).*u/), clause]
        .flatMap(thingsIn)
        .filter(({ kind }) => !NOT_SOLD.includes(kind));
    const tried = (cut(clause, /^(.*去(?:做|体验|玩))(.+)$/) ?? cut(clause, TRADE))?.[1];
    const housecall = cut(clause, /^(.*?)(上门.{2,4})$/)?.[1];
    if (housecall && things.length === 0) return bareName(housecall);
    return (
        things.find((thing) => isVenue(thing) === isVisit) ?? things[0] ?? bareName(tried ?? clause)
    );
}

function offer(isVisit: boolean): Rereading {
    return ({ lead, reading }, clauses, { isOwner }) => {
        const isReview = isVisit && !isOwner;
        const [first] = clauses;
        // What follows a product's name is a selling point, even if it reads like a lesson.
        const named = reading.form === 'howto' && lead !== first ? toThing(first, true) : undefined;
        if (named)
            return {
                lead: first,
                reading: {
                    form: isReview ? 'review' : 'thing',
                    thing: named,
                    topic: topicOf(named),
                },
            };
        const tried =
            reading.form === 'question' &&
            !/为什么|为啥|如果/.test(lead.key) &&
            subjectIn(lead, isVisit);
        if (tried)
            return {
                lead,
                reading: { form: 'review', question: lead, thing: tried, topic: topicOf(tried) },
            };
        // With a price, 墙面翻新 is a service on offer.
        const isPriced = clauses.slice(1).some((next) => factKind(next) === 'price');
        if (reading.form === 'change' && isPriced && /^[anx]+v$/.test(lead.tags)) {
            const thing: Thing = { whole: lead, name: lead, head: lead, kind: 'service' };
            return { lead, reading: { form: 'service', thing, topic: lead } };
        }
        if (!isOpen(reading, lead)) return undefined;
        if (reading.form === 'thing' || reading.form === 'service')
            return isReview && reading.thing?.kind !== 'skill' && reading.thing?.kind !== 'abstract'
                ? { lead, reading: { ...reading, form: 'review' } }
                : undefined;
        const isAnecdote = /^r?h/.test(lead.tags) && !thingsIn(lead).some(isVenue);
        if (isVisit && isAnecdote) return undefined;
        for (const clause of clauses.slice(0, 2)) {
            const thing =
                subjectIn(clause, isVisit) ??
                (clause === lead && !NOT_SOLD.includes(reading.thing?.kind ?? 'body')
                    ? reading.thing
                    : undefined);
            if (!thing || (thing.kind === 'unknown' && clause !== lead)) continue;
            const sold: Reading['form'] = thing.kind === 'service' ? 'service' : 'thing';
            return {
                lead: clause,
                reading: { form: isReview ? 'review' : sold, thing, topic: topicOf(thing) },
            };
        }
        return undefined;
    };
}

/** The thing sold is the subject, whatever is said about it. */
export const asProduct = offer(false);

/** Likewise the place or the dish that is tried. */
export const asVisit = offer(true);
