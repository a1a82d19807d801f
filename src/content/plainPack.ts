import type { NicheTable, Pack } from '@/engine/pack';
import { createPlainReader } from '@/engine/read/plain';
import { folded, type PlainLexicon } from '@/engine/read/plain/cues';
import { plainStems } from '@/engine/read/plain/stems';

import { withStocks } from './stock';
import { toPack } from './toPack';

interface PlainFiles {
    common: unknown;
    lexicon: PlainLexicon;
    niches: unknown[];
    stock: unknown;
    storylines: unknown[];
    world: { kits: unknown; kinds: unknown };
}

/** People leave out accents, so triggers are compared without them. */
function withFoldedTriggers(table: NicheTable): NicheTable {
    return { ...table, rows: table.rows.map(([triggers, ...rest]) => [folded(triggers), ...rest]) };
}

/** The pack of a language that has no grammar module. */
export function plainPack({ common, lexicon, niches, stock, storylines, world }: PlainFiles): Pack {
    const files = {
        ...world,
        common,
        niches: (niches as NicheTable[]).map(withFoldedTriggers),
        storylines: withStocks(storylines, { stock }),
    };
    return toPack(files, createPlainReader(lexicon), plainStems);
}
