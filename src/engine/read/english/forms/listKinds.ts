import { VENUE_KINDS, type Trait } from '../../../brief';
import {
    isAnimate,
    isOneOf,
    isSubstantial,
    nounPhraseAt,
    nounPhrasesIn,
    type NounPhrase,
} from '../syntax/nounPhrase';
import { traitsThatHold } from '../traits';
import {
    at,
    first,
    hasCue,
    isCue,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    skip,
    until,
    type Phrase,
    type Token,
} from '../words/token';
import type { Draft } from './draft';
import { findVow } from './never';

export function listKind(unit: Phrase): Trait | null {
    if (isCue(first(unit), 'wording')) return 'list:phrases';
    const kinds = ['mistakes', 'tips', 'reasons', 'types', 'picks'] as const;
    const kind = kinds.find((cue) => first(unit).cues[cue] === unit.length);
    return kind ? `list:${kind}` : null;
}

/** What is to be done with the items outweighs their name: "habits to quit" are mistakes. */
export function kindByPurpose(head: Token, after: Phrase): Trait | null {
    const does = (...verbs: string[]): boolean =>
        after.some((token) => verbs.includes(token.verb?.base ?? ''));
    const isThings = head.singular === 'thing';
    if (isThings && does('say')) return 'list:phrases';
    const isMeans =
        isCue(head, 'reasons', 'types', 'wording') ||
        (isCue(head, 'tips') && head.singular !== 'habit');
    if (
        !isMeans &&
        hasCue(
            until(after, (token) => isWord(token, 'who', 'if', 'when', 'before', 'after')),
            'shunned',
        )
    )
        return 'list:mistakes';
    return isThings && does('know', 'learn', 'tell', 'check', 'notice', 'help', 'wish', 'surprise')
        ? 'list:tips'
        : null;
}

/** When or for whom the list is, as it could open a sentence: "before you rent". */
export function occasionOf(after: Phrase): string | undefined {
    const start = after.findIndex((token) => isWord(token, 'before', 'when', 'if', 'for'));
    return start >= 0 && start < after.length - 1 ? say(after.slice(start)) : undefined;
}

/** Finer kinds, which decide what is said of each item: a scam is spotted, and a town is visited. */
export function finerKinds(head: Token, noun: NounPhrase, after: Phrase): Trait[] {
    const counts = (...units: string[]): boolean => units.includes(head.singular);
    return traitsThatHold({
        'list:never': findVow(after) === (first(after).low === 'that' ? 1 : 0),
        'list:warnings': counts('flag', 'scam', 'trap', 'sign', 'symptom'),
        'list:places':
            counts('place', 'spot', 'city', 'town', 'country', 'island', 'hike', 'trip') ||
            isOneOf(noun, VENUE_KINDS) ||
            /^to (?:do|see) (?:in|near|around) [A-Z]/.test(say(after)),
    });
}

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
