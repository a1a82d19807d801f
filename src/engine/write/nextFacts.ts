import { speechSeconds } from '@/domain/speech';

import { factsOfKind, type Fact, type FactKind } from '../brief';
import type { Draft } from '../plan/draft';
import { withFlags, withValues, type Scope } from '../wording/scope';

const LONGEST_SCRAP_SECONDS = 2;
const MOST_SCRAPS = 2;

/** Scraps such as "cleaned" and "resoled" sound right only as the run that was typed. */
function nextOf(facts: readonly Fact[], { request, pack }: Draft): string | undefined {
    const firstWhole = facts.findIndex(
        ({ shape, said, text }) =>
            (said ?? shape) !== undefined ||
            speechSeconds(text, request.language) > LONGEST_SCRAP_SECONDS,
    );
    const scraps = facts
        .slice(0, firstWhole < 0 ? MOST_SCRAPS : Math.min(firstWhole, MOST_SCRAPS))
        .map(({ text }) => text);
    return scraps.join(pack.common.joiners.list) || (facts[0]?.said ?? facts[0]?.text);
}

/** Fills `detail` and `fact` with the first that are still unsaid. */
export function withNextFacts(scope: Scope, unsaid: readonly Fact[], draft: Draft): Scope {
    const ofKind = (kind: FactKind): Fact[] => factsOfKind(kind, unsaid);
    const detail = nextOf(ofKind('detail'), draft);
    const fact = detail ?? nextOf(ofKind('price'), draft) ?? nextOf(ofKind('terms'), draft);
    const shape = ofKind('detail')[0]?.shape;
    const whole = shape === 'sentence' || shape === 'command';
    return withValues(withFlags(scope, { whole }), { detail, fact });
}
