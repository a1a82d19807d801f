import type { TemplateId } from '@/domain/options';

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
