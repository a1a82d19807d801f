import type { Form } from '../../../brief';
import type { Clause } from '../clauses';
import type { MainClause } from '../mainClause';
import type { Context, Reading } from '../reading';

export interface Settled extends MainClause {
    /** The clauses that still need a role. By default, all but the lead. */
    rest?: Clause[];
}

/** Undefined leaves the first reading as it is. */
export type Rereading = (
    main: MainClause,
    clauses: [Clause, ...Clause[]],
    context: Context,
) => Settled | undefined;

const UNMARKED: Form[] = ['thing', 'service', 'statement', 'event', 'plot', 'unknown'];
const LONGEST_LEAD = 30;

/** Whether no word of the idea announced its form. */
export function isOpen({ form, traits }: Reading, lead: Clause): boolean {
    return (
        UNMARKED.includes(form) &&
        !traits?.includes('advice') &&
        !traits?.includes('why') &&
        lead.key.length <= LONGEST_LEAD
    );
}
