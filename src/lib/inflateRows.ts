import { inflateJson } from './inflateJson';

type Row = string[];

/** Some rows of a table: the first cell of each, and all of their cells deflated together. */
export type Shard = [firstCells: string[], deflated: string];

/** Reads a table that metro.deflate.js wrote. A row inflates when it is read past its first cell. */
export function inflateRows(shards: readonly Shard[]): Row[] {
    return shards.flatMap(([firstCells, deflated]) => {
        let rest: Row[] | undefined;
        return firstCells.map((first, at) => {
            const row = [first];
            const whole = (): Row => {
                rest ??= inflateJson(deflated) as Row[];
                if (row.length === 1) row.push(...(rest[at] ?? []));
                return row;
            };
            return new Proxy(row, {
                get: (_, key) => (key === '0' ? first : Reflect.get(whole(), key)),
            });
        });
    });
}
