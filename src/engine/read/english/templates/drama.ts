import type { Form } from '../../../brief';
import type { Draft } from '../forms/draft';
import { readPlot } from '../forms/story';
import type { Idea } from '../idea';
import { OFFER_FORMS } from '../leftovers';
import { first, hasCue, isVerb, isWord } from '../words/token';

const KEPT: Form[] = ['plot', 'whatif', 'question', 'howto', 'list', 'comparison', 'notice'];

/** Anything that happens to someone in particular is a plot. An opinion or a real grief is not. */
export function asDrama(idea: Idea, draft: Draft): Draft | null {
    const { clause, opening, twist, hint } = idea;
    if (!clause || KEPT.includes(draft.form) || draft.traits?.includes('owner')) return null;
    const isGeneral =
        isWord(first(clause.subject), 'you', 'your', 'it') ||
        isVerb(first(clause.subject), 'ing') ||
        (clause.actor?.determiner.length === 0 && clause.finite.tag !== 'verb');
    const isTrue = draft.form === 'event' && (hint === 'event' || hasCue(opening, 'sensitive'));
    const isReport = [...OFFER_FORMS, 'change', 'experiment'].includes(draft.form);
    if (isTrue || (twist.length === 0 && (isGeneral || isReport))) return null;
    return readPlot({ ...idea, hint: 'plot' });
}
