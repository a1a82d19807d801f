import type { BriefSlots } from '../../../brief';
import type { Draft } from '../forms/draft';
import { nounPhraseAt } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    hasWord,
    isCue,
    isVerb,
    isWord,
    last,
    say,
    until,
    type Phrase,
    type Token,
} from '../words/token';
import { findRole, roleSlots } from './role';

const LONGEST_OCCASION = 40;
const MOST_WORDS = 12;
const LINKS = 'in on at during while before after without with'.split(' ');

const TRYING =
    /^(?:heat|rain|snow|storm|season|winter|summer|dark|monsoon|hot|cold|wet|busi|fog|blizzard|freez|peak|rush)/;
const UNAIDED =
    /^(?:(?:all )?(?:on (?:my|our) own|by (?:myself|ourselves))|alone|solo|single-handed(?:ly)?|for the (?:very )?(?:first|last) time)(?: |$)/;

/** "In a kitchen" is where any chef works. Weather, a figure, a name or a lack make it another day. */
function setsApart(token: Token, index: number, words: Phrase): boolean {
    const next = at(words, index + 1);
    return (
        token.isName ||
        /\d/.test(token.low) ||
        TRYING.test(token.low) ||
        isWord(token, 'no', 'only', 'without', 'while', 'during', 'before', 'after') ||
        // "Opening night", "the last day", "a bank holiday".
        (index > 0 &&
            token.tag !== 'det' &&
            token.tag !== 'poss' &&
            token.tag !== 'prep' &&
            (isCue(next, 'time') || next.low === 'holiday'))
    );
}

/** How many words open a circumstance here: one for "during", three for "the night before". */
function linkAt(main: Phrase, index: number): number {
    const [token, next] = [at(main, index), at(main, index + 1)];
    if (
        token.low === 'the' &&
        isCue(next, 'time') &&
        isWord(at(main, index + 2), 'before', 'after')
    )
        return 3;
    const isCompany = token.low === 'with' && !isWord(next, 'no', 'only') && next.tag !== 'num';
    return Number(
        isWord(token, ...LINKS) && !isCompany && !hasWord(main.slice(index + 1, index + 3), 'life'),
    );
}

/** What sets this day apart from others of its kind: "in a heatwave", "with no staff". */
function findOccasion(main: Phrase): Phrase {
    for (let start = Math.max(1, main.length - MOST_WORDS); start < main.length; start++) {
        const words = until(
            main.slice(start),
            (token, index) => token.low === 'with' && at(main, start + index + 1).low === 'me',
        );
        if (say(words).length > LONGEST_OCCASION || hasWord(words, 'as')) continue;
        if (
            UNAIDED.test(say(words)) &&
            at(main, start - 1).tag !== 'det' &&
            at(main, start - 1).tag !== 'poss'
        )
            return words;
        const link = linkAt(main, start);
        const own = until(words, (_, index) => index >= link && linkAt(words, index) > 0);
        if (link > 0 && words.length > 1 && own.some(setsApart)) return words;
    }
    return [];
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

/** Adds to a day who lives it and what sets it apart, which its task then does not repeat. */
export function withOccasion(day: Draft, main: Phrase): Draft {
    const slots = day.slots ?? {};
    const named = slots.role ? slots : roleSlots(findRole(main, true));
    const job = named.role ? named : leadingRole(main);
    const occasion = findOccasion(main);
    const task = day.task && until(day.task, (token) => token === first(occasion));
    // To "spend the day" or to "go" is nothing without the rest.
    const isNeeded =
        task?.length !== day.task?.length &&
        (isCue(last(task ?? []), 'time') || isWord(last(task ?? []), 'go'));
    return {
        ...day,
        task: isNeeded ? day.task : task,
        slots: {
            ...slots,
            ...job,
            sentence: introduction(main, job),
            occasion: isNeeded ? undefined : say(occasion),
        },
    };
}
