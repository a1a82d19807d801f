import type { BriefSlots, Form, Meaning, Trait } from '../../../brief';
import type { Idea } from '../idea';
import type { Clause } from '../syntax/clause';
import type { NounPhrase } from '../syntax/nounPhrase';
import type { Part } from '../syntax/parts';
import type { Phrase } from '../words/token';

/** No word in the idea marks these, so a template may read it otherwise. */
export const PLAIN_FORMS: Form[] = ['thing', 'statement', 'event', 'unknown'];
export const OFFER_FORMS: Form[] = ['thing', 'service', 'review', 'notice'];

/** What a form's rule found. Slots with several wordings are made from the phrases here. */
export interface Draft {
    form: Form;
    slots?: BriefSlots;
    traits?: Trait[];
    /** The idea's first thought, unless given. */
    premise?: Phrase;
    isAsked?: boolean;
    /** The clause that gives the cast, the tense and the meaning. */
    clause?: Clause | null;
    /** That of the clause or the task, unless given. */
    meaning?: Meaning;
    thing?: NounPhrase | null;
    cast?: NounPhrase | null;
    /** Starts with a verb in any form. */
    task?: Phrase;
    /** The task or else the thing, unless given. */
    topic?: Phrase;
    /** What the idea's later parts are, when they are not plain facts. */
    listing?: 'steps' | 'points' | 'story';
    /** The later parts, if the rule used some of them up. */
    rest?: Part[];
    /** Facts taken out of the first thought. */
    details?: Phrase[];
    count?: number;
    /** What the title is made of, when that is more than the premise. */
    headline?: Phrase;
}

/** Reads an idea again, knowing its template. Null leaves the first reading as it is. */
export type Rereading = (idea: Idea, draft: Draft) => Draft | null;

export type FormRule = (idea: Idea) => Draft | null;
