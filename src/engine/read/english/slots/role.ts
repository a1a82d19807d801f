import type { BriefSlots } from '../../../brief';
import { nounPhrasesIn, type NounPhrase } from '../syntax/nounPhrase';
import { at, hasWord, isCue, isWord, say, type Phrase } from '../words/token';
import { withArticle } from './thing';

/** Something that one does for a living, unlike being a twin, an introvert or a wheelchair user. */
export function isOccupation({ head, core }: NounPhrase): boolean {
    const isRelation = ['pet', 'child', 'family', 'partner', 'friend'].includes(
        head.sense?.cast ?? '',
    );
    return hasWord(core, 'stay-at-home') || !(isRelation || isCue(head, 'noJob'));
}

export function roleSlots(noun: NounPhrase | null | undefined): BriefSlots {
    if (!noun || !isOccupation(noun)) return {};
    const words = noun.core.filter(
        (token, index) => index > 0 || token.tag !== 'num' || !noun.head.isPlural,
    );
    const role = say(
        words.map((token) =>
            token === noun.head && token.isPlural ? { ...token, text: token.singular } : token,
        ),
    );
    return { role, 'role.a': withArticle(role) };
}

/** The speaker's job: "as a vet", "I'm a vet", "in the life of a vet". */
export function findRole(phrase: Phrase, isRoutine: boolean): NounPhrase | undefined {
    // Nobody does the job on a day off.
    if (isRoutine && /\bdays? off\b/.test(say(phrase))) return undefined;
    return nounPhrasesIn(phrase).find(({ start, kind, determiner }) => {
        const [before, lead] = [at(phrase, start - 2), at(phrase, start - 1)];
        if (isRoutine && lead.tag === 'be' && before.low === 'i') return kind === 'person';
        if (!hasWord(determiner, 'a', 'an') && !(isRoutine && determiner.length === 0))
            return false;
        if (
            isRoutine &&
            (lead.low === 'as' || (lead.low === 'of' && isWord(before, 'life', 'day', 'routine')))
        )
            return (
                kind === 'person' ||
                (kind === 'unknown' && (lead.low === 'as' || before.low === 'life'))
            );
        return (
            kind === 'person' &&
            (lead.low === 'as'
                ? start === 1 || hasWord(phrase, 'i')
                : lead.tag === 'be' && before.low === 'i')
        );
    });
}
