import type { BriefSlots } from '../../../brief';
import { sayToCreator } from '../syntax/secondPerson';
import { first, isCue, isTag, say, type Phrase } from '../words/token';

/** A slot that holds the user's words whole, with its `.you` form. */
export function clauseSlots(name: 'turn' | 'twist' | 'a' | 'b', phrase: Phrase): BriefSlots {
    return phrase.length === 0
        ? {}
        : { [name]: say(phrase), [`${name}.you`]: sayToCreator(phrase) };
}

const LONGEST_TOPIC = 44;

/** The phrase, if "let's talk about…" can be said of it. */
export function asTopic(phrase: Phrase): Phrase | undefined {
    return say(phrase).length <= LONGEST_TOPIC &&
        !(phrase.length === 1 && isCue(first(phrase), 'vague')) &&
        !isTag(first(phrase), 'pron', 'num', 'price', 'prep')
        ? phrase
        : undefined;
}
