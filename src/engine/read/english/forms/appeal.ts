import type { Idea } from '../idea';
import { isPast, isSpeakers } from '../syntax/clause';
import { nounPhraseAt, nounPhrasesIn } from '../syntax/nounPhrase';
import { at, findCue, first, hasCue, hasWord, isCue, isWord, skip } from '../words/token';
import type { Draft } from './draft';

const MILESTONES = 'followers subscribers subs orders customers sales members'.split(' ');

/** "Lost tortoise, last seen on Monday", "raising money for the school roof". */
export function readAppeal({ main, opening, clause, rest, template }: Idea): Draft | null {
    if (template === 'twist-drama' && clause) return null;
    const start = main
        .slice(0, 3)
        .findIndex((token) => isWord(token, 'lost', 'missing', 'found', 'stolen'));
    const sought =
        start < 0
            ? null
            : (nounPhraseAt(main, start + 1) ??
              nounPhraseAt(main.length === 1 ? (rest[0]?.tokens ?? []) : []));
    const isSearch =
        hasWord(main, 'lost', 'missing', 'found', 'stolen') &&
        (hasCue(opening, 'search') ||
            (main.length === 1 && rest[0]?.opener.low === ':') ||
            (start === 0 && sought?.kind === 'pet' && !clause));
    const asksForHelp = first(main).low === 'help' && at(main, 1).low === 'us';
    const isRequest =
        template !== 'comedy' &&
        (asksForHelp || hasCue(opening, 'charity')) &&
        hasCue(main, 'plea') &&
        !hasWord(main, 'you', 'how', 'things', 'choose', 'pick', 'decide', 'name');
    const isCollection =
        (hasCue(main, 'fundraising') || isRequest) &&
        !(clause && isPast(clause) && !isCue(clause.finite, 'plea')) &&
        first(main).tag !== 'wh';
    if (!isSearch && !isCollection) return null;
    const [next, ...others] = rest;
    return {
        ...(main.length === 1 &&
            next && { premise: [...main, next.opener, ...next.tokens], rest: others }),
        form: 'notice',
        traits: ['notice:appeal'],
        thing: isSearch ? (sought ?? clause?.actor) : null,
        cast: null,
    };
}

/** "Thank you for 500 orders", "we just hit 2k subscribers". */
export function readThanks({ main, opening, clause, lex }: Idea): Draft | null {
    const thanks = findCue(opening, 'thanks');
    const isMilestone =
        clause !== null &&
        isSpeakers(clause) &&
        hasWord(main, 'hit', 'reached') &&
        (hasWord(main, ...MILESTONES) || hasWord(opening, 'thanks', 'thank'));
    const isSaid =
        thanks !== null &&
        (thanks.start === 0 || (thanks.start < 3 && !clause && first(main).tag !== 'wh')) &&
        at(opening, thanks.end).sense?.kind !== 'paper';
    if (!isSaid && !isMilestone) return null;
    const reason = skip(main, (token) => !isWord(token, 'for', 'to'));
    return {
        form: 'notice',
        traits: ['notice:thanks'],
        premise: isSaid ? [...lex('thank you'), ...reason] : main,
        topic: nounPhrasesIn(isSaid ? reason : main)[0]?.tokens,
        cast: null,
    };
}
