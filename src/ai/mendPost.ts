import { captionFits, captionRoom, fitsAsTitle, shortenToFit } from '@/domain/caption';
import { MIN_HASHTAGS, writtenHashtags } from '@/domain/hashtags';
import type { Platform } from '@/domain/options';

import { InvalidReply } from './errors';

/** Spare tags give way where they would not fit beside the caption. */
export function mendHashtags(
    written: readonly string[],
    caption: string,
    platform: Platform,
): string[] {
    const tags = writtenHashtags(written.flatMap((entry) => entry.split(/[#＃]/)));
    if (tags.length < MIN_HASHTAGS) throw new InvalidReply('It had too few different hashtags.');
    while (tags.length > MIN_HASHTAGS && caption.length > captionRoom(platform, tags)) tags.pop();
    return tags;
}

export function mendCaption(written: string, tags: readonly string[], platform: Platform): string {
    const [opening = ''] = written.split('\n');
    const title = shortenToFit(opening, (line) => fitsAsTitle(line, platform));
    // An opening too long for the title field stays whole beneath its shortened form.
    const titled = title === opening ? written : `${title}\n${written}`;
    const caption = shortenToFit(titled, (text) => captionFits(text, platform, tags));
    if (caption === '…') throw new InvalidReply('The hashtags left no room for a caption.');
    return caption;
}
