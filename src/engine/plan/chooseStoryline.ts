import type { TemplateId } from '@/domain/options';

import type { Storyline } from '../pack';
import { bestFirst, type Random } from '../random';
import { parseConditions } from '../wording/parse';
import { allHold, holds, type Scope } from '../wording/scope';

/** With no template, the first rule that holds decides: what the idea is, then type and style. */
const TEMPLATE_RULES: [when: string, template: TemplateId][] = [
    ['twist', 'twist-drama'],
    ['framed !frame:worth/method/urge/signs !items !form:notice/plot', 'talking-head'],
    ['steps/form:howto', 'tutorial'],
    ['form:routine', 'day-in-life'],
    ['form:review', 'store-review'],
    ['form:experiment visitable facts', 'store-review'],
    ['form:change/experiment', 'before-after'],
    ['form:notice', 'product-seeding'],
    ['form:situation/whatif/list:types', 'comedy'],
    ['form:comparison cast', 'comedy'],
    ['form:plot/event funny', 'comedy'],
    ['form:plot', 'twist-drama'],
    ['form:thing/service visitable', 'store-review'],
    ['form:thing/service owner/facts/new !kind:person', 'product-seeding'],
    ['form:statement owner price/terms !cast:family', 'product-seeding'],
    ['advice/why/against/form:list/question/comparison/event', 'talking-head'],
    ['cast deed suspense/emotional/cast:unseen', 'twist-drama'],
    ['cast deed', 'comedy'],
    ['form:statement claim me/you !cast !secret', 'talking-head'],
    ['type:story funny cast/claim/kind:person/pet', 'comedy'],
    ['type:story cast/secret', 'twist-drama'],
    ['form:statement !praise !owner', 'talking-head'],
    ['type:showcase physical', 'product-seeding'],
    ['type:review physical/kind:service/class/software', 'store-review'],
    ['type:tutorial task', 'tutorial'],
    ['type:vlog role/task', 'day-in-life'],
    ['form:thing handheld !type:story/talking-head', 'product-seeding'],
];

export function chooseTemplate(scope: Scope): TemplateId {
    return TEMPLATE_RULES.find(([when]) => holds(when, scope))?.[1] ?? 'talking-head';
}

/** A closer fit nearly always wins. Chance and likes choose among equals. */
const PER_FIT = 3;
const CHANCE = 3;

export function chooseStoryline(
    storylines: readonly Storyline[],
    template: TemplateId,
    scope: Scope,
    random: Random,
): Storyline {
    const open = storylines.filter(
        ({ templates, when }) => templates.includes(template) && holds(when, scope),
    );
    const [best] = bestFirst(open, ({ fit, likes = '' }) => {
        const liked = parseConditions(likes).filter((like) => allHold([like], scope));
        return fit * PER_FIT + liked.length + random() * CHANCE;
    });
    if (!best) throw new Error(`The pack has no ${template} storyline that takes any idea`);
    return best;
}
