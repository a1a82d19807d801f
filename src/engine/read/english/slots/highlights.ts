import type { BriefSlots, Fact, OwnProp } from '../../../brief';
import { shortForms, type ShortFormRules } from '../../shortForms';
import { sayToCreator } from '../syntax/secondPerson';
import { at, isTag, isWord, say, trim, type Lex, type Phrase } from '../words/token';
import { fitsHook } from './gist';

const LONGEST_FEATURE = 32;
/** An amount with no more than its unit: "$9", "under £50", "£30 an hour". */
const PLAIN_SUM = /^(?:under )?\p{Sc}[\d.,]+k?(?: (?:an?|per) \p{L}+)?$/u;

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
        'thing.noun': slots['thing.short']?.replace(/^(?:.*'s|the|my|our|your) /, ''),
        'topic.you': slots.topic && sayToCreator(lex(slots.topic)),
        'deed.you': deed && sayToCreator(lex(deed)),
    };
}

/** The closing words that set an idea apart, if they stand alone as an echo: "Without an oven?". */
export function findSpark(premise: Phrase): string | undefined {
    const start = premise.findLastIndex(
        (token, index) =>
            token.low === 'without' ||
            (isWord(token, 'in', 'for', 'after', 'under') &&
                isTag(at(premise, index + 1), 'num', 'price')),
    );
    const tail = trim(premise.slice(start));
    const standsAlone =
        start > 1 &&
        tail.length > 1 &&
        fitsHook(tail) &&
        !tail.some((token) => token.isFinite || token.tag === 'mark');
    return standsAlone ? say(tail) : undefined;
}
