import { PHYSICAL_KINDS, VENUE_KINDS, type Build } from '../../brief';
import { thingSlots } from './slots/thing';
import { isCommand, readClause } from './syntax/clause';
import { isOneOf, isSubstantial, nounPhrasesIn } from './syntax/nounPhrase';
import { at, first, isCue, isNegative, isVerb, isWord, type Phrase } from './words/token';

function shapeOf(words: Phrase): Build['shape'] {
    if (readClause(words)) return 'sentence';
    if (isCommand(words)) return 'command';
    return isVerb(first(words), 'ing') ? 'activity' : undefined;
}

/** The first thing that the words say is there. */
function objectIn(words: Phrase): string | undefined {
    const noun = nounPhrasesIn(words).find(
        (found) =>
            isSubstantial(found) &&
            // In "folds flat", the lone word after the verb is no noun.
            (found.tokens.length > 1 || found.head.classes.startsWith('n')) &&
            (isCue(found.head, 'feature') ||
                (found.head.sense?.isListed && isOneOf(found, PHYSICAL_KINDS, VENUE_KINDS))) &&
            !isWord(at(words, found.start - 1), 'like', 'than', 'per') &&
            !words.slice(0, found.start).some((word) => isNegative(word) || word.low === 'without'),
    );
    return noun && thingSlots(noun)['thing.you'];
}

export function buildOf(words: Phrase): Build {
    const [shape, object] = [shapeOf(words), objectIn(words)];
    return { ...(shape && { shape }), ...(object && { object }) };
}
