import type { ScriptRequest } from '@/domain/options';

import {
    FIXED_KINDS,
    HANDHELD_KINDS,
    VENUE_KINDS,
    type Brief,
    type FactKind,
    type ObjectKind,
} from '../brief';
import { mentions } from '../overlap';
import type { Pack } from '../pack';
import { SPARE } from '../wording/rank';
import { scopeOf, withFlags, withPhrases, withValues, type Scope } from '../wording/scope';

function factsOf(brief: Brief, kind: FactKind): string[] {
    return brief.facts.filter((fact) => fact.kind === kind).map((fact) => fact.text);
}

/** Everything that wordings can use before a storyline is chosen. */
export function briefScope(brief: Brief, request: ScriptRequest, pack: Pack): Scope {
    const isAmong = (kinds: readonly ObjectKind[]): boolean => kinds.includes(brief.kind);
    const listed = (texts: string[]): string => texts.join(pack.common.joiners.list);
    const asSaid = (kind: FactKind): string =>
        listed(
            brief.facts
                .filter((fact) => fact.kind === kind)
                .map(({ text, said = text }, at) => (at === 0 || kind !== 'price' ? said : text)),
        );
    const beyondTitle = brief.facts.filter(({ text }) => !mentions(brief.slots.title, text));
    const options = scopeOf(request.style, [
        `type:${request.videoType}`,
        `on:${request.platform}`,
        `length:${request.lengthSec}`,
        `form:${brief.form}`,
        `means:${brief.meaning}`,
        `kind:${brief.kind}`,
        ...brief.traits,
        SPARE,
    ]);
    const flagged = withFlags(options, {
        handheld: isAmong(HANDHELD_KINDS),
        physical: isAmong(HANDHELD_KINDS) || isAmong(FIXED_KINDS),
        visitable: isAmong(VENUE_KINDS),
        items: brief.items.length > 0,
        priceInTitle: factsOf(brief, 'price').some((price) => mentions(brief.slots.title, price)),
        rich: brief.facts.length > 1,
    });
    const filled = withValues(flagged, {
        ...brief.slots,
        details: listed(factsOf(brief, 'detail')),
        price: listed(factsOf(brief, 'price')),
        terms: listed(factsOf(brief, 'terms')),
        drawback: listed(factsOf(brief, 'drawback')),
        'price.said': asSaid('price'),
        'terms.said': asSaid('terms'),
        'drawback.said': asSaid('drawback'),
        extras: listed(beyondTitle.map((fact) => fact.text)),
        facts: listed(brief.facts.map((fact) => fact.text)),
        total: brief.count?.toString(),
    });
    return withPhrases(filled, [
        ['', pack.common.phrases],
        ['kind.', pack.kinds.unknown],
        ['kind.', pack.kinds[brief.kind]],
    ]);
}
