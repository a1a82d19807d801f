import type { Form } from '../../../brief';
import { standingAlone } from '../facts';
import { OFFER_FORMS, type Draft } from '../forms/draft';
import { splitTurn } from '../forms/situation';
import { readPlot } from '../forms/story';
import type { Idea } from '../idea';
import { happeningsOf } from '../items';
import { clauseSlots } from '../slots/clauses';
import { findThing } from '../slots/findThing';
import { readClause } from '../syntax/clause';
import { first, hasCue, isVerb, isWord, say } from '../words/token';

const KEPT: Form[] = ['plot', 'whatif', 'question', 'howto', 'list', 'comparison', 'notice'];

/** Anything that happens to someone in particular is a plot. An opinion or a real grief is not. */
export function asDrama(idea: Idea, draft: Draft): Draft | null {
    const { clause, opening, twist, hint } = idea;
    if (!clause || KEPT.includes(draft.form) || draft.traits?.includes('owner')) return null;
    const isGeneral =
        isWord(first(clause.subject), 'you', 'your', 'it') ||
        isVerb(first(clause.subject), 'ing') ||
        (clause.actor?.determiner.length === 0 && clause.finite.tag !== 'verb');
    const isConfessed = clause.finite.meaning === 'fails' && first(clause.subject).low === 'i';
    const isTrue =
        draft.form === 'event' && (hint === 'event' || isConfessed || hasCue(opening, 'sensitive'));
    const isReport = [...OFFER_FORMS, 'change', 'experiment'].includes(draft.form);
    if (isTrue || (twist.length === 0 && (isGeneral || isReport))) return null;
    return readPlot({ ...idea, hint: 'plot' });
}

const FEWEST_SETUP_WORDS = 5;
const TOLD: Form[] = ['statement', 'event', 'plot', 'experiment', 'change'];

/** The last sentence or clause is the punchline, and stays out of the premise. */
function withPunchline(idea: Idea, draft: Draft): Draft | null {
    const { clause, rest } = idea;
    if (!clause || hasCue(idea.opening, 'sensitive') || idea.twist.length > 0) return null;
    const told = draft.premise ?? idea.main;
    const sequel = standingAlone(happeningsOf(rest.slice(-1), idea)[0] ?? []);
    const hasSequel = readClause(sequel) !== null;
    const [setup, turn] = hasSequel
        ? [told, sequel]
        : splitTurn(told, readClause(told)?.subject ?? []);
    if (turn.length === 0 || !readClause(setup)) return null;
    return {
        form: 'situation',
        premise: hasSequel || setup.length >= FEWEST_SETUP_WORDS ? setup : told,
        slots: { setup: say(setup), ...clauseSlots('turn', turn) },
        rest: hasSequel ? rest.slice(0, -1) : rest,
        clause: readClause(setup),
        task: draft.task,
        thing: findThing(setup),
    };
}

export function asSketch(idea: Idea, draft: Draft): Draft | null {
    return TOLD.includes(draft.form) ? withPunchline(idea, draft) : null;
}
