import type { TemplateId } from '@/domain/options';

import type { Draft, Rereading } from '../forms/draft';
import type { Idea } from '../idea';
import type { Hint } from '../lexicon';
import { withOccasion } from '../slots/occasion';
import { asDay } from './day';
import { impliedBy } from './implied';
import { asMakeover } from './makeover';
import { asProduct } from './offer';
import { asDrama, asSketch } from './stories';
import { asTutorial } from './tutorial';
import { asVisit } from './visit';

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

/** The template says what the user means, but an idea with a marked form of its own keeps it. */
export function settleByTemplate(idea: Idea, draft: Draft): Draft {
    const template = LABELLED[idea.hint] ?? idea.template ?? impliedBy(idea, draft);
    const settled = (template && REREADINGS[template]?.(idea, draft)) ?? draft;
    return settled.form === 'routine' ? withOccasion(settled, idea.main) : settled;
}
