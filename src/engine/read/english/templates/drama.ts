import type { Form } from '../../../brief';
import type { Draft } from '../forms/draft';
import { readPlot } from '../forms/story';
import { isOnSale } from '../forms/thing';
import type { Idea } from '../idea';
import { OFFER_FORMS } from '../leftovers';
import { first, hasCue, isVerb, isWord } from '../words/token';

const KEPT: Form[] = ['plot', 'whatif', 'question', 'howto', 'list', 'comparison', 'notice'];

/** Anything that happens to someone in particular is a plot. An opinion or a real grief is not. */
export function asDrama(idea: Idea, draft: Draft): Draft | null {
    const { clause, opening, twist, hint } = idea;
    if (!clause || KEPT.includes(draft.form) || draft.traits?.includes('owner')) return null;
    const isGeneral =
        isWord(first(clause.subject), 'you', 'your') ||
        isVerb(first(clause.subject), 'ing') ||
        (clause.actor?.determiner.length === 0 && clause.finite.tag !== 'verb');
    const isTrue = draft.form === 'event' && (hint === 'event' || hasCue(opening, 'sensitive'));
    const isOffer = OFFER_FORMS.includes(draft.form) && isOnSale(idea);
    if (isTrue || (twist.length === 0 && (isGeneral || isOffer))) return null;
    return readPlot({ ...idea, hint: 'plot' });
}
