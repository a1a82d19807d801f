import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { looksEmpty } from '@/domain/idea';
import { toSingleLine } from '@/domain/text';

const UNNAMED = 'Shotbeat';
/** File systems stop at 255 bytes. The rest is room for the extension and a copy's " (2)". */
const MAX_BYTES = 200;

// Brackets and ^ are legal on disk, but expo-file-system leaves them unescaped in a file's URI,
// which Android then refuses to parse.
const REFUSED = /[\\/:*?"<>|[\]^]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;

function firstBytes(text: string): string {
    let kept = '';
    for (const character of splitGraphemes(text)) {
        // iOS stores names decomposed, which can triple the size of Korean.
        if (new TextEncoder().encode((kept + character).normalize('NFD')).length > MAX_BYTES) break;
        kept += character;
    }
    return kept;
}

/** The title, in any script, as a name that every common file system takes. */
export function safeFileName(title: string, extension: string): string {
    const allowed = toSingleLine(title.replace(REFUSED, ' ')).replace(/^[. ]+/, '');
    const name = firstBytes(allowed)
        .replace(/[. ]+$/, '')
        .replace(WINDOWS_DEVICE, '$1_');
    return `${looksEmpty(name) ? UNNAMED : name}.${extension}`;
}
