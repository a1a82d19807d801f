import { parseHashtags, type HashtagProblem } from './hashtags';
import { LIST_LIMIT } from './script';
import { looksEmpty } from './text';

interface HashtagRow {
    /** None when the row is empty or has a problem, several when several were pasted. */
    tags: string[];
    problem: HashtagProblem | 'list-full' | null;
}

function readRow(typed: string, earlier: readonly string[]): HashtagRow {
    if (looksEmpty(typed)) return { tags: [], problem: null };
    // Counted before they are compared, so that a huge paste is refused at once.
    const count = typed.split(/[#＃]/).filter((part) => part.trim() !== '').length;
    const read = earlier.length + count > LIST_LIMIT ? 'list-full' : parseHashtags(typed, earlier);
    return typeof read === 'string' ? { tags: [], problem: read } : { tags: read, problem: null };
}

/** Reads an editor's rows from the top, so that the later of two equal tags is the duplicate. */
export function readHashtagRows(typedRows: readonly string[]): HashtagRow[] {
    const earlier: string[] = [];
    return typedRows.map((typed) => {
        const row = readRow(typed, earlier);
        earlier.push(...row.tags);
        return row;
    });
}

/** True when every tag in `typed` is already there, so that leaving it out loses nothing. */
export function onlyRepeats(typed: string, existing: readonly string[]): boolean {
    const { tags, problem } = readRow(typed, []);
    return !problem && tags.every((tag) => parseHashtags(tag, existing) === 'hashtag-duplicate');
}
