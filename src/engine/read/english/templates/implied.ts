import type { TemplateId } from '@/domain/options';

import { PHYSICAL_KINDS, VENUE_KINDS } from '../../../brief';
import { findPrice, isDated } from '../facts';
import type { Draft } from '../forms/draft';
import { isOnSale } from '../forms/thing';
import type { Idea } from '../idea';
import { isOneOf, nounPhraseAt, nounPhrasesIn } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    hasWord,
    inGroup,
    isCue,
    isTag,
    isVerb,
    isWord,
    last,
} from '../words/token';
import { jobAskedAbout } from './day';

type Sign = (idea: Idea, draft: Draft) => boolean;

/** "I couldn't swim, now I do". */
const hasOutcome: Sign = ({ clause, rest }) =>
    clause?.finite.low === "couldn't"
        ? rest.some(({ tokens }) => hasWord(tokens, 'now', 'just', 'today'))
        : rest.some(({ tokens }) => first(tokens).low === 'now') &&
          (clause?.finite.low === 'used' || clause?.actor?.kind === 'room');

/** "Rusty gate", "dark box room to studio". */
const awaitsChange: Sign = ({ main }, { form, thing }) => {
    if (form !== 'thing' || !thing || thing.kind === 'paper') return false;

    const goal = at(main, thing.end + 1);
    const hasGoal =
        thing.core.length > 1 &&
        isWord(at(main, thing.end), 'to', 'into') &&
        isTag(goal, 'noun', 'adj') &&
        !goal.isName;
    return isOneOf(thing, PHYSICAL_KINDS) && (hasGoal || hasCue(thing.core, 'neglected'));
};

/** "Night porter on a Friday", or a job with notes after it. */
const isJob: Sign = ({ main, rest }, { form, thing }) =>
    (isCue(last(main), 'stint') && jobAskedAbout(main) !== null) ||
    (form === 'thing' &&
        thing?.kind === 'person' &&
        thing.determiner.length === 0 &&
        (thing.end === main.length
            ? rest.length > 1
            : isWord(at(main, thing.end), 'on', 'at', 'in')));

/** "Is the pier arcade still fun?", "I paid $9 for toast at the hotel". */
const judgesPlace: Sign = ({ main, opening }, { form }) => {
    if (form !== 'question' && form !== 'event') return false;
    const place = nounPhrasesIn(main).find((noun) => isOneOf(noun, VENUE_KINDS));
    if (!place || hasWord(place.determiner, 'my', 'our')) return false;
    return form === 'event'
        ? findPrice(opening) !== null
        : place.start === 1 && first(main).tag === 'be' && place.determiner.length > 0;
};

/** "Pancakes: flour, egg, milk". */
const isRecipe: Sign = (idea, { form, thing }) =>
    form === 'thing' &&
    thing?.kind === 'dish' &&
    thing.determiner.length === 0 &&
    idea.rest.length > 2 &&
    idea.rest[0]?.opener.low === ':' &&
    !isOnSale(idea);

/** "Test a battery with a ruler" gives a method, where "test your limits" gives advice. */
const isMethod: Sign = ({ main, hint }, { form }) =>
    form === 'statement' &&
    hint === 'none' &&
    isVerb(first(main), 'base') &&
    (inGroup(first(main), 'instructs') || first(main).meaning === 'finds') &&
    isWord(at(main, nounPhraseAt(main, 1)?.end ?? -1), 'with', 'without', 'using');

/** "I built an app that…", "Cold feet? These wool socks". */
const isPitch: Sign = ({ main, isAsked, rest }, { form, thing, task = [] }) =>
    (isAsked && isWord(first(rest[0]?.tokens ?? []), 'this', 'these', 'our', 'try', 'meet')) ||
    (form === 'event' &&
        first(task).meaning === 'makes' &&
        thing?.kind === 'software' &&
        hasWord(main, 'that'));

/** "Our album lands Friday". */
const isLaunch: Sign = ({ main, clause }, { form }) =>
    form === 'statement' &&
    clause !== null &&
    isDated(main) &&
    (hasWord(clause.subject, 'new')
        ? clause.actor?.kind !== 'person' && !hasWord(clause.subject, 'job')
        : isWord(first(main), 'my', 'our') &&
          inGroup(clause.finite, 'launches') &&
          !isWord(clause.finite, 'starts', 'ends', 'begins'));

const SIGNS: [Sign, TemplateId][] = [
    [hasOutcome, 'before-after'],
    [awaitsChange, 'before-after'],
    [isJob, 'day-in-life'],
    [judgesPlace, 'store-review'],
    [isRecipe, 'tutorial'],
    [isMethod, 'tutorial'],
    [isPitch, 'product-seeding'],
    [isLaunch, 'product-seeding'],
];

/** With no template chosen, some shapes still show which one the writer has in mind. */
export function impliedBy(idea: Idea, draft: Draft): TemplateId | null {
    return SIGNS.find(([shows]) => shows(idea, draft))?.[1] ?? null;
}
