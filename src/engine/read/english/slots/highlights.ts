import type { BriefSlots, Fact, OwnProp } from '../../../brief';
import { shortForms, type ShortFormRules } from '../../shortForms';
import type { Lex } from '../idea';
import { sayToCreator } from '../syntax/secondPerson';

const LONGEST_FEATURE = 32;
/** An amount with no more than its unit: "$9", "£30 an hour". */
const PLAIN_SUM = /^\p{Sc}[\d.,]+k?(?: (?:an?|per) \p{L}+)?$/u;

const RULES: ShortFormRules = {
    // "For kids" is no surprise.
    isFeature: ({ text, label = text }) =>
        label.length <= LONGEST_FEATURE && !text.startsWith('for '),
    sumOf: (price) => PLAIN_SUM.exec(price)?.[0],
    named: (word) => `the ${word}`,
    comma: ', ',
    and: ' and ',
};

/** Short forms of what has been read, for hooks and directions. */
export function highlightSlots(
    slots: BriefSlots,
    facts: Fact[],
    props: OwnProp[],
    lex: Lex,
): BriefSlots {
    const deed = slots['deed.ing'];
    return {
        ...shortForms(facts, props, RULES),
        'thing.noun': slots['thing.short']?.replace(/^(?:the|my|our|your) /, ''),
        'topic.you': slots.topic && sayToCreator(lex(slots.topic)),
        'deed.you': deed && sayToCreator(lex(deed)),
    };
}
