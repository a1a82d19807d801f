import { VIDEO_TYPES } from '@/domain/options';
import { sum } from '@/domain/pacing';
import type { Beat } from '@/engine/pack';
import { parseConditions } from '@/engine/wording/parse';
import { holds, scopeOf } from '@/engine/wording/scope';

const FEWEST_ITEMS = 2;

function scenesFrom({ each }: Beat): number {
    if (!each) return 1;
    return each.ofDetails ? each.ask[3] : FEWEST_ITEMS;
}

/** The scenes that beats are sure to give the longest cut, whichever of their conditions hold. */
export function fewestScenes(beats: readonly Beat[]): number {
    const names = beats
        .flatMap(({ when = '' }) => parseConditions(when).flatMap((condition) => condition.names))
        .filter((name) => !/^(?:type|length):/.test(name));
    const cases = [...new Set(names)].reduce(
        (all, name) => all.flatMap((flags) => [flags, [...flags, name]]),
        VIDEO_TYPES.map((type) => [`type:${type}`, 'length:90']),
    );
    return cases.reduce((fewest, flags) => {
        const open = beats.filter(({ when }) => holds(when, scopeOf('calm', flags)));
        return Math.min(fewest, sum(open.map(scenesFrom)));
    }, Infinity);
}
