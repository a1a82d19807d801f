import type { Brief } from '../brief';
import type { Pack } from '../pack';
import { tidyIdea } from '../read/tidyIdea';

/** Reads an action or a summary that the user or an AI wrote, as it would an idea. */
export function readOwnWords(words: string, pack: Pack): Brief | undefined {
    const { text } = tidyIdea(words);
    return text === '' ? undefined : pack.read(text);
}
