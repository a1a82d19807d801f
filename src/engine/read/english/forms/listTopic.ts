import { isAnimate, isSubstantial, nounPhraseAt, nounPhrasesIn } from '../syntax/nounPhrase';
import { at, first, isCue, isTag, isVerb, isWord, last, skip, type Phrase } from '../words/token';
import type { Draft } from './draft';

/** What the items are about: the activity after "for" or "before", or the words before the unit. */
export function aboutOf(modifiers: Phrase, after: Phrase): Pick<Draft, 'topic' | 'task'> {
    if (
        first(after).tag === 'to' &&
        last(after).tag !== 'prep' &&
        isTag(at(after, 2), 'det', 'poss', 'noun', 'adj') &&
        modifiers.every((token) => token.tag !== 'noun')
    )
        return { task: after.slice(1) };
    if (first(after).tag === 'prep' && at(after, 1).low === 'being')
        return { topic: after.slice(1) };
    const gerund = after.findIndex(
        (token, index) =>
            token.verb?.form === 'ing' &&
            (at(after, index - 1).tag === 'prep' || isWord(at(after, index - 1), 'when', 'while')),
    );
    if (gerund > 0)
        return isVerb(at(after, gerund), 'ing')
            ? { task: after.slice(gerund) }
            : { topic: nounPhraseAt(after, gerund)?.tokens };
    const subject = nounPhraseAt(skip(modifiers, (token) => token.tag !== 'noun'));
    if (
        subject &&
        (isCue(subject.head, 'mass') || subject.head.isName || subject.head.verb?.form === 'ing')
    )
        return { topic: subject.tokens };
    const object = nounPhrasesIn(after).find(
        (noun) =>
            isWord(at(after, noun.start - 1), 'about', 'of', 'in', 'for') &&
            isSubstantial(noun) &&
            (!isAnimate(noun) || (noun.start === 1 && first(after).low === 'of')),
    );
    return { topic: object?.tokens ?? (first(after).low === 'of' ? after.slice(1) : undefined) };
}
