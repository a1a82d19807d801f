import { spokenLength, thingsIn, TOPIC_LENGTH, topicOf, toThing } from './nounPhrase';
import { afterTags, cut, dropStart, slice, type Phrase } from './phrase';
import type { Reading } from './reading';
import { toDeliberateTask } from './verbPhrase';

export const ADVICE =
    /^(.*?(?:千万别|千万不要|不要再?|(?<![特区分告级性类识差个离])别再?|不建议你?|一定要|建议你?|劝你|应该|没必要))([^别不].*?)(了?)$/;

export function isShortTopic(topic?: Phrase): topic is Phrase {
    return topic !== undefined && topic.key.length > 1 && spokenLength(topic) <= TOPIC_LENGTH;
}

/** What stands before a sentence's comment, unless it is only a person or a time. */
function subjectOf(clause: Phrase): Phrase | undefined {
    const named =
        cut(clause, /^(关于)([^,]+)(.*)$/)?.[1] ?? cut(clause, /^([^我你他她,]{2,4})(比.+)$/)?.[0];
    if (named) return named;
    const end = Math.max(clause.tags.search(/(?<=[^d])[odgbi]|(?<=^[nw]+)p/), 0);
    const subject = slice(clause, 0, end);
    if (/^[rhtkmqd]*$|^r[^u]|[l."]|[hprmq]$|^h[ktq]/.test(subject.tags)) return undefined;
    const thing = toThing(subject);
    const isDefined =
        /^(?:.?是|不?等于|不如)$/.test(clause.words[end]?.key ?? '') &&
        !/[uc]$|^c|^hv/.test(subject.tags);
    return thing ? topicOf(thing) : isDefined ? subject : toDeliberateTask(subject);
}

/** A short noun says too little of the sentence that it stands in. */
function longestNoun(clause: Phrase): Phrase | undefined {
    return [...clause.tags.matchAll(/[nx]+/g)]
        .map((run) => slice(clause, run.index, run.index + run[0].length))
        .filter(
            ({ key, words }) =>
                key.length > 2 && words.every((word) => !word.isGuess && word.key.length > 1),
        )
        .sort((a, b) => b.key.length - a.key.length)[0];
}

/** What a sentence is about: its subject, else the act that it advises on, else a noun in it. */
export function mentions(clause: Phrase): Pick<Reading, 'thing' | 'topic'> {
    const subject = subjectOf(clause);
    const urged = cut(clause, ADVICE)?.[1];
    const advised = urged && dropStart(urged, /^急着$/);
    // In 一个拿着扫把的人, the broom only describes someone.
    const [thing] = [subject, clause, subject && slice(subject, 0, subject.tags.indexOf('u'))]
        .flatMap((part) => (part ? thingsIn(afterTags(part, /^.*u/)) : []))
        .sort((a, b) => Number(a.kind === 'room') - Number(b.kind === 'room'));
    const activity = clause.words.findIndex(
        (word) => /^(?:skill|abstract)$/.test(word.thing?.kind ?? '') && word.tag === 'w',
    );
    const topic = [
        subject,
        advised && !/^(?:买|试试)/.test(advised.key)
            ? toDeliberateTask(advised)
            : advised && toThing(slice(advised, 1))?.name,
        activity < 0 ? undefined : slice(clause, activity, activity + 1),
        clause.words.some((word) => word.cast) ? undefined : (thing?.name ?? longestNoun(clause)),
    ].find(isShortTopic);
    return { thing, topic };
}
