import type { Form, Trait } from '../../brief';
import type { Clause } from './clauses';
import type { Thing } from './nounPhrase';
import type { Phrase } from './phrase';

export const PLAIN_SLOTS = [
    'premise',
    'setup',
    'claim',
    'question',
    'goal',
    'span',
    'role',
    'list',
    'unit',
    'units',
] as const;

/** These have a `.you` form. */
export const ADDRESSED_SLOTS = ['topic', 'task', 'turn', 'twist', 'a', 'b'] as const;

type PhraseSlot = (typeof PLAIN_SLOTS)[number] | (typeof ADDRESSED_SLOTS)[number];

/** What one clause says, if it is the idea's main one. */
export interface Reading extends Partial<Record<PhraseSlot, Phrase>> {
    form: Form;
    thing?: Thing;
    traits?: Trait[];
    count?: number | null;
}

export interface Context {
    /** The idea's labels, folded, such as 探店. */
    labels: string;
    /** The speaker may run what the idea names, so it is not reviewed. */
    isOwner: boolean;
    /** Words that a slot may need although the idea lacks them. */
    added: Record<'make' | 'must' | 'of', Phrase>;
}

export type FormReader = (clause: Clause, context: Context) => Reading | undefined;
