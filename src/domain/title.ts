import { shortenToFit } from './caption';
import { TITLE_LIMIT } from './idea';
import { exceedsCharacters } from './text';

/** `markAsCopy` adds the language's word for a copy, and the title gives way to make room for it. */
export function copyTitle(title: string, markAsCopy: (title: string) => string): string {
    return markAsCopy(
        shortenToFit(title, (kept) => !exceedsCharacters(markAsCopy(kept), TITLE_LIMIT)),
    );
}
