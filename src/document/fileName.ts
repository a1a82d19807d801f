import { longestStart, looksEmpty, toSingleLine } from '@/domain/text';

const UNNAMED = 'Shotbeat';
/** File systems stop at 255 bytes. The rest is room for the extension and a copy's " (2)". */
const MAX_BYTES = 200;

// Brackets and ^ are legal on disk, but expo-file-system leaves them unescaped in a file's URI,
// which Android then refuses to parse.
const REFUSED = /[\\/:*?"<>|[\]^]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;

function fitsOnDisk(name: string): boolean {
    // iOS stores names decomposed, which can triple the size of Korean.
    return new TextEncoder().encode(name.normalize('NFD')).length <= MAX_BYTES;
}

/** The title, in any script, as a name that every common file system takes. */
export function safeFileName(title: string, extension: string): string {
    const allowed = toSingleLine(title.replace(REFUSED, ' ')).replace(/^[. ]+/, '');
    const name = longestStart(allowed, fitsOnDisk)
        .replace(/[. ]+$/, '')
        .replace(WINDOWS_DEVICE, '$1_');
    return `${looksEmpty(name) ? UNNAMED : name}.${extension}`;
}
