import { inflateSync, strFromU8, strToU8 } from 'fflate';

/** Reads what metro.transformer.js wrote. */
export function inflateJson(base64: string): unknown {
    return JSON.parse(strFromU8(inflateSync(strToU8(atob(base64), true))));
}
