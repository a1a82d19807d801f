import { exceedsCharacters, looksEmpty, toSingleLine } from './text';

export const IDEA_LIMIT = 280;

type IdeaProblem = 'idea-empty' | 'idea-too-long';

export function ideaProblem(typed: string): IdeaProblem | null {
    if (looksEmpty(typed)) return 'idea-empty';
    return exceedsCharacters(toSingleLine(typed), IDEA_LIMIT) ? 'idea-too-long' : null;
}
