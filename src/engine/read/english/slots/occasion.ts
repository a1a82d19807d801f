import type { BriefSlots } from '../../../brief';
import { nounPhraseAt } from '../syntax/nounPhrase';
import { at, hasWord, isWord, say, until, type Phrase } from '../words/token';
import { roleSlots } from './role';
import { withArticle } from './thing';

const LONGEST_OCCASION = 36;
const LINKS = 'in on at during while before after without with'.split(' ');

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
    return isUsable ? say(words) : undefined;
}

/** The job in "a baker's Sunday" or "vet morning". */
function leadingRole(main: Phrase): BriefSlots {
    const start = isWord(at(main, 0), 'a', 'an') ? 1 : 0;
    const job = nounPhraseAt(main.slice(start, start + 1));
    const isAlone = at(main, start + 1).sense?.kind !== 'person';
    const slots = job?.kind === 'person' && !job.head.isPlural && isAlone ? roleSlots(job) : {};
    const lacksArticle = slots.role && start === 0 && at(main, 1).low === "'s";
    return lacksArticle ? { ...slots, sentence: `this is ${withArticle(say(main))}` } : slots;
}

export function occasionSlots(main: Phrase): BriefSlots {
    return { ...(hasWord(main, 'as') ? {} : leadingRole(main)), occasion: findOccasion(main) };
}
