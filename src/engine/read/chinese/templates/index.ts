import type { TemplateId } from '@/domain/options';

import { isOffer } from '../facts';
import type { Dictionary } from '../lexicon';
import { findRuns, type Phrase } from '../phrase';
import { asDay } from './day';
import { asMakeover } from './makeover';
import { asProduct, asVisit } from './offer';
import type { Rereading } from './rereading';
import { asDrama, asSketch } from './story';
import { asTutorial } from './tutorial';

/** The template says what the user means, but an idea with a marked form of its own keeps it. */
export const REREADINGS: Partial<Record<TemplateId, Rereading>> = {
    'twist-drama': asDrama,
    comedy: asSketch,
    'before-after': asMakeover,
    'day-in-life': asDay,
    tutorial: asTutorial,
    'product-seeding': asProduct,
    'store-review': asVisit,
};

const ON_SALE = /我们店|本店|上新|新品/;

/** A shop's offer stays an offer, and no template makes fiction of the speaker's own grief. */
export function clashesWith(idea: Phrase, template: TemplateId, { cues }: Dictionary): boolean {
    if (template === 'product-seeding' || template === 'store-review') return false;
    if (isOffer(idea) || ON_SALE.test(idea.key)) return true;
    const isGrief =
        idea.key.includes('我') && findRuns(idea, cues).some(({ value }) => value === 'sensitive');
    return isGrief && (template === 'twist-drama' || template === 'comedy');
}
