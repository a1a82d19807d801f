import { foldCase, hasLetter, toSingleLine } from './text';

export const MIN_HASHTAGS = 3;
const MAX_HASHTAGS = 10;
/** TikTok, Reels and Douyin take no more than five, so the engines stop there. */
export const MAX_WRITTEN_HASHTAGS = 5;

export type HashtagProblem = 'hashtag-empty' | 'hashtag-space' | 'hashtag-duplicate';

/** Without the later of any two that differ only in case or width. */
function uniqueHashtags(tags: readonly string[]): string[] {
    const keys = tags.map(foldCase);
    return tags.filter((_, position) => keys.indexOf(keys[position] ?? '') === position);
}

/** Reads one typed tag, or several pasted ones, that are to stand beside `existing`. */
export function parseHashtags(
    typed: string,
    existing: readonly string[],
): string[] | HashtagProblem {
    const bodies = toSingleLine(typed)
        .replace(/^[#＃]+/, '')
        .split(/[\s,，、;；]*[#＃]+/);
    if (bodies.some((body) => body === '')) return 'hashtag-empty';
    if (bodies.some((body) => body.includes(' '))) return 'hashtag-space';
    const tags = bodies.map((body) => `#${body}`);
    const taken = uniqueHashtags(existing);
    const allNew = uniqueHashtags([...taken, ...tags]).length === taken.length + tags.length;
    return allNew ? tags : 'hashtag-duplicate';
}

/** A phrase as a tag that no platform cuts short. Null when it has no letter. */
export function toHashtag(phrase: string): string | null {
    const body = phrase.replace(/[^\p{L}\p{M}\p{Nd}_]|\ufe0f|\u20e3/gu, '');
    return hasLetter(body) ? `#${body}` : null;
}

/** What an engine may write from its candidates, best first. */
export function writtenHashtags(phrases: readonly string[]): string[] {
    const tags = phrases.flatMap((phrase) => toHashtag(phrase) ?? []);
    return uniqueHashtags(tags).slice(0, MAX_WRITTEN_HASHTAGS);
}

export function hashtagCountProblem(
    count: number,
): 'hashtags-too-few' | 'hashtags-too-many' | null {
    if (count < MIN_HASHTAGS) return 'hashtags-too-few';
    return count > MAX_HASHTAGS ? 'hashtags-too-many' : null;
}
