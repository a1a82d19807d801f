import type { BriefSlots } from '../../../brief';
import { nounPhraseAt } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    hasWord,
    isVerb,
    isWord,
    say,
    until,
    type Phrase,
    type Token,
} from '../words/token';
import { findRole, roleSlots } from './role';

const LONGEST_OCCASION = 36;
const LINKS = 'in on at during while before after without with'.split(' ');

const TRYING = /^(?:heat|rain|snow|storm|season|winter|summer|dark|monsoon|hot|cold|wet|busi)/;

/** "In a kitchen" is where any chef works. Weather, a figure, a name or a lack make it another day. */
function setsApart(token: Token): boolean {
    return (
        token.isName ||
        /\d/.test(token.low) ||
        TRYING.test(token.low) ||
        isWord(token, 'no', 'only', 'without', 'while', 'during')
    );
}

/** What sets this day apart from others of its kind: "in a heatwave", "with no staff". */
function findOccasion(main: Phrase): string | undefined {
    const start = main.findIndex((token, index) => {
        const next = main.slice(index + 1, index + 3);
        const isCompany = token.low === 'with' && !isWord(at(main, index + 1), 'no', 'only');
        return index > 0 && isWord(token, ...LINKS) && !isCompany && !hasWord(next, 'life');
    });
    if (start < 0) return undefined;
    const words = until(
        main.slice(start),
        (token, index) => token.low === 'with' && at(main, start + index + 1).low === 'me',
    );
    const isUsable =
        words.length > 1 && say(words).length <= LONGEST_OCCASION && !hasWord(words, 'as');
    return isUsable && words.some(setsApart) ? say(words) : undefined;
}

/** The job in "a baker's Sunday" or "vet morning". */
function leadingRole(main: Phrase): BriefSlots {
    const start = isWord(first(main), 'a', 'an') ? 1 : 0;
    const job = nounPhraseAt(main.slice(start, start + 1));
    const isAlone = at(main, start + 1).sense?.kind !== 'person';
    return job?.kind === 'person' && !job.head.isPlural && isAlone ? roleSlots(job) : {};
}

/** "Day as a vet in Leeds" is a heading. Its speaker would say "I'm a vet in Leeds". */
function introduction(main: Phrase, job: BriefSlots): string | undefined {
    // "My first fair as a seller" is about the fair.
    const as = main.findIndex((token) => token.low === 'as');
    if (!job.role || (as > 0 && !hasCue(main.slice(0, as), 'stint', 'routine'))) return undefined;
    const end = main.findIndex((token) => token.text === job.role?.split(' ').at(-1)) + 1;
    const tail = end > 0 ? main.slice(end) : [];
    const continues = first(tail).tag === 'prep' || isVerb(first(tail), 'ing');
    return `I'm ${job['role.a']}${continues ? ` ${say(tail)}` : ''}`;
}

/** Adds to a day's slots who lives it, and what sets it apart. */
export function withOccasion(slots: BriefSlots, main: Phrase): BriefSlots {
    const named = slots.role ? slots : roleSlots(findRole(main, true));
    const job = named.role ? named : leadingRole(main);
    return { ...slots, ...job, sentence: introduction(main, job), occasion: findOccasion(main) };
}
