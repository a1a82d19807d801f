import type { ScriptRequest } from '@/domain/options';

import {
    factsOfKind,
    HANDHELD_KINDS,
    isAmong,
    PHYSICAL_KINDS,
    VENUE_KINDS,
    type Brief,
    type Fact,
    type FactKind,
} from '../brief';
import { mentions } from '../overlap';
import type { Common, Pack } from '../pack';
import { SPARE } from '../wording/rank';
import { scopeOf, withFlags, withPhrases, withValues, type Scope } from '../wording/scope';
import { asOneSentence } from './clauses';

function spokenOf(facts: readonly Fact[]): Fact[] {
    return facts.filter(({ kind }) => kind !== 'subtitle');
}

function flagsOf({ kind, items, facts, slots }: Brief): Record<string, boolean> {
    return {
        handheld: isAmong(HANDHELD_KINDS, kind),
        physical: isAmong(PHYSICAL_KINDS, kind),
        visitable: isAmong(VENUE_KINDS, kind),
        items: items.length > 0,
        priceInTitle: factsOfKind('price', facts).some(({ text }) => mentions(slots.title, text)),
        rich: spokenOf(facts).length > 1,
    };
}

function factSlots({ facts, slots }: Brief, joiners: Common['joiners']): Record<string, string> {
    const asTyped = (listed: readonly Fact[]): string =>
        listed.map(({ text }) => text).join(joiners.list);
    // One "it's" serves a whole run of prices.
    const asSaid = (kind: FactKind): string =>
        asOneSentence(
            factsOfKind(kind, facts).map(({ text, said = text }, at) =>
                at === 0 || kind !== 'price' ? said : text,
            ),
            joiners,
        );
    return {
        details: asTyped(factsOfKind('detail', facts)),
        price: asTyped(factsOfKind('price', facts)),
        terms: asTyped(factsOfKind('terms', facts)),
        drawback: asTyped(factsOfKind('drawback', facts)),
        'price.said': asSaid('price'),
        'terms.said': asSaid('terms'),
        'drawback.said': asSaid('drawback'),
        extras: asTyped(facts.filter(({ text }) => !mentions(slots.title, text))),
        facts: asTyped(spokenOf(facts)),
        'facts.said': asOneSentence(
            spokenOf(facts).map(({ text, said = text }) => said),
            joiners,
        ),
    };
}

/** What wordings can use before a template is chosen. */
export function briefScope(brief: Brief, request: ScriptRequest, pack: Pack): Scope {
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
    const filled = withValues(withFlags(options, flagsOf(brief)), {
        ...brief.slots,
        ...factSlots(brief, pack.common.joiners),
        total: brief.count?.toString(),
    });
    return withPhrases(filled, [
        ['', pack.common.phrases],
        ['kind.', pack.kinds.unknown],
        ['kind.', pack.kinds[brief.kind]],
    ]);
}
