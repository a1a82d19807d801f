import type { Form } from '../../../brief';
import { standingAlone } from '../facts';
import type { Draft } from '../forms/draft';
import { splitTurn } from '../forms/situation';
import type { Idea } from '../idea';
import { happeningsOf } from '../leftovers';
import { clauseSlots } from '../slots/clauses';
import { findThing } from '../slots/thing';
import { readClause } from '../syntax/clause';
import { hasCue } from '../words/token';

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
        slots: { ...clauseSlots('setup', setup), ...clauseSlots('turn', turn) },
        rest: hasSequel ? rest.slice(0, -1) : rest,
        clause: readClause(setup),
        task: draft.task,
        thing: findThing(setup),
    };
}

export function asSketch(idea: Idea, draft: Draft): Draft | null {
    return TOLD.includes(draft.form) ? withPunchline(idea, draft) : null;
}
