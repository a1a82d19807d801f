import type { Platform } from './options';
import { longestStart } from './text';

/** In UTF-16 units, the strictest way that a platform is known to count. */
export const CAPTION_LIMITS: Record<Platform, number> = {
    tiktok: 2200,
    reels: 2200,
    shorts: 100,
    douyin: 1000,
    xiaohongshu: 1000,
};

/** Where a post has a title field, which the caption's first line goes into. */
export const CAPTION_TITLE_LIMITS: Partial<Record<Platform, number>> = {
    douyin: 30,
    xiaohongshu: 20,
};

export function fitsAsTitle(line: string, platform: Platform): boolean {
    // Xiaohongshu counts an ASCII character as half.
    const halves = platform === 'xiaohongshu' ? (line.match(/[ -~]/g)?.length ?? 0) : 0;
    return line.length - halves / 2 <= (CAPTION_TITLE_LIMITS[platform] ?? Infinity);
}

/** People paste the caption and its tags together, so they share the limit. */
export function captionRoom(platform: Platform, tags: readonly string[]): number {
    return CAPTION_LIMITS[platform] - tags.reduce((used, tag) => used + tag.length + 1, 0);
}

export function captionFits(caption: string, platform: Platform, tags: readonly string[]): boolean {
    const [title = ''] = caption.split('\n');
    return caption.length <= captionRoom(platform, tags) && fitsAsTitle(title, platform);
}

/** The longest start of `text` that fits with an ellipsis, ending on a whole word where it can. */
export function shortenToFit(text: string, fits: (text: string) => boolean): string {
    if (fits(text)) return text;
    const kept = longestStart(text, (start) => fits(`${start}…`));
    const wordEnd = text.lastIndexOf(' ', kept.length);
    const whole = wordEnd > kept.length / 2 ? text.slice(0, wordEnd) : kept;
    return `${whole.replace(/[\s,.:;，。、：；]+$/, '')}…`;
}
