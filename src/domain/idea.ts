import { exceedsCharacters, firstCharacters, toSingleLine } from './text';

export const IDEA_LIMIT = 280;
export const TITLE_LIMIT = 80;
const DEFAULT_TITLE_LENGTH = 40;

type IdeaProblem = 'idea-empty' | 'idea-too-long';

/** True when nothing in the text would show on screen. */
export function looksEmpty(text: string): boolean {
    return !/[^\s\p{Cc}\p{Cf}\p{Cs}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u.test(text);
}

export function ideaProblem(typed: string): IdeaProblem | null {
    if (looksEmpty(typed)) return 'idea-empty';
    return exceedsCharacters(toSingleLine(typed), IDEA_LIMIT) ? 'idea-too-long' : null;
}

export function defaultTitle(idea: string): string {
    return firstCharacters(toSingleLine(idea), DEFAULT_TITLE_LENGTH).trim();
}
