import type { TemplateId } from '@/domain/options';

import type { Draft, Rereading } from '../forms/draft';
import type { Idea } from '../idea';
import type { Hint } from '../lexicon';
import { first, hasWord } from '../words/token';
import { asDay } from './day';
import { asDrama } from './drama';
import { asMakeover } from './makeover';
import { asProduct, asVisit } from './offer';
import { asSketch } from './sketch';
import { asTutorial } from './tutorial';

const REREADINGS: Partial<Record<TemplateId, Rereading>> = {
    'twist-drama': asDrama,
    comedy: asSketch,
    'before-after': asMakeover,
    'day-in-life': asDay,
    tutorial: asTutorial,
    'product-seeding': asProduct,
    'store-review': asVisit,
};

/** A label in the idea itself outweighs the template. */
const LABELLED: Partial<Record<Hint, TemplateId>> = {
    change: 'before-after',
    routine: 'day-in-life',
    howto: 'tutorial',
};

/** With no template chosen, two shapes are still plain: "…, now…" and a job with notes after it. */
function impliedBy(idea: Idea, { form, thing }: Draft): TemplateId | null {
    const { clause, main, rest } = idea;
    const hasOutcome =
        clause?.finite.low === "couldn't"
            ? rest.some(({ tokens }) => hasWord(tokens, 'now', 'just', 'today'))
            : rest.some(({ tokens }) => first(tokens).low === 'now') &&
              (clause?.finite.low === 'used' || clause?.actor?.kind === 'room');
    if (hasOutcome) return 'before-after';
    return form === 'thing' &&
        thing?.kind === 'person' &&
        thing.core.length === main.length &&
        rest.length > 1
        ? 'day-in-life'
        : null;
}

/** The template says what the user means, but an idea with a marked form of its own keeps it. */
export function settleByTemplate(idea: Idea, draft: Draft): Draft {
    const template = LABELLED[idea.hint] ?? idea.template ?? impliedBy(idea, draft);
    return (template && REREADINGS[template]?.(idea, draft)) ?? draft;
}
