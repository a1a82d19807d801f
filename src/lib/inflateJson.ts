import { inflateSync, strFromU8 } from 'fflate';

/** Reads what metro.deflate.js wrote: two deflated bytes in each UTF-16 code unit. */
export function inflateJson(deflated: string): unknown {
    const units = new Uint16Array(deflated.length).map((_, at) => deflated.charCodeAt(at));
    return JSON.parse(strFromU8(inflateSync(new Uint8Array(units.buffer))));
}
