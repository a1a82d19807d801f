import { joinClauses } from '../clauses';
import { dropStart } from '../phrase';
import { PREMISE_LENGTH, THEN, TURN } from '../roles';
import { mentions } from '../topic';
import { hasPredicate } from '../verbPhrase';
import { isOpen, type Rereading } from './rereading';

/** Anything that happens to someone is a plot. A bare noun or an opinion is not. */
export const asDrama: Rereading = ({ lead, reading }, [first]) => {
    if (
        (lead === first && !isOpen(reading, first) && reading.form !== 'routine') ||
        !hasPredicate(first)
    )
        return undefined;
    const happens = reading.form === 'event' || /[hrl]|^[^og]*v[^og]*$/.test(first.tags);
    const isNoun = lead === first && reading.form === 'thing' && reading.thing?.kind !== 'person';
    if (!happens || isNoun) return undefined;
    return {
        lead: first,
        reading: { form: 'plot', claim: first, setup: first, ...mentions(first) },
    };
};

/** The final clause is what the situation comes to. */
export const asSketch: Rereading = ({ lead, reading }, [first, ...after]) => {
    const last = after.at(-1);
    const isSketch = lead !== first || reading.form === 'situation' || isOpen(reading, first);
    if (!last || !isSketch || first.mark === ':' || !hasPredicate(first)) return undefined;
    const describesThing = /^k?q?n+d*[og]/.test(first.tags) && !/[rh]/.test(first.tags + last.tags);
    if (describesThing) return undefined;
    const turn = dropStart(dropStart(last, THEN), TURN);
    if (!hasPredicate(turn) || /、|^关于/.test(turn.key)) return undefined;
    const whole = joinClauses([first, ...after]);
    const setup = (lead === first && reading.setup) || first;
    const premise = after.length === 1 && whole.key.length <= PREMISE_LENGTH ? whole : first;
    return {
        lead: first,
        reading: {
            ...(lead === first ? reading : mentions(first)),
            form: 'situation',
            traits: [],
            premise,
            setup,
            turn,
        },
        rest: after.slice(0, -1),
    };
};
