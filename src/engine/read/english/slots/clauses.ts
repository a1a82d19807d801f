import type { BriefSlots } from '../../../brief';
import { sayToCreator } from '../syntax/secondPerson';
import { say, type Phrase } from '../words/token';

/** A slot that holds the user's words whole, with its `.you` form. */
export function clauseSlots(
    name: 'premise' | 'setup' | 'turn' | 'twist' | 'a' | 'b',
    phrase: Phrase,
    mark = '',
): BriefSlots {
    return phrase.length === 0
        ? {}
        : { [name]: say(phrase) + mark, [`${name}.you`]: sayToCreator(phrase) + mark };
}
