import { shortenToFit } from './caption';
import type { Project } from './project';
import { exceedsCharacters, firstCharacters, toSingleLine } from './text';
import { suggestLanguage } from './writingSystems';

export const TITLE_LIMIT = 80;
const DEFAULT_TITLE_LENGTH = 40;

export function defaultTitle(idea: string): string {
    return firstCharacters(toSingleLine(idea), DEFAULT_TITLE_LENGTH).trim();
}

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
