import { shortenToFit } from './caption';
import { TITLE_LIMIT } from './idea';
import type { Project } from './project';
import { exceedsCharacters } from './text';
import { suggestLanguage } from './writingSystems';

/** The script's language, unless the user wrote the title in another writing system. */
export function titleLanguage({
    title,
    language,
}: Pick<Project, 'title' | 'language'>): Project['language'] {
    return suggestLanguage(title, language) ?? language;
}

/** `markAsCopy` adds the language's word for a copy, and the title gives way to make room for it. */
export function copyTitle(title: string, markAsCopy: (title: string) => string): string {
    return markAsCopy(
        shortenToFit(title, (kept) => !exceedsCharacters(markAsCopy(kept), TITLE_LIMIT)),
    );
}
