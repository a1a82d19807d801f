import { CAPTION_LIMITS, captionFits, captionRoom, shortenToFit } from '@/domain/caption';
import type { Blank, ListItem } from '@/domain/script';

import { mentionsSubject, shareChanged } from '../overlap';
import { penFor, type Draft, type Version } from '../plan/draft';
import { bestFirst } from '../random';
import { phrase, write, type Rendered } from '../wording/render';
import { withValues } from '../wording/scope';

/** A caption is put together from parts, so only a finished one can be judged. */
const TRIES = 12;

export function deriveCaption(
    hashtags: readonly ListItem[],
    draft: Draft,
    version: Version,
): { caption: string; blanks: Blank[] } {
    const { pack, scope, brief, request } = draft;
    const { platform } = request;
    const pen = penFor(draft, 'caption', version);
    const allTags = hashtags.map((tag) => tag.text);
    // Tags that the user has piled up do not squeeze the caption to nothing.
    const tags = captionRoom(platform, allTags) < CAPTION_LIMITS[platform] / 3 ? [] : allTags;
    // YouTube refuses angle brackets in a title.
    const postable = (text: string): string =>
        platform === 'shorts' ? text.replace(/</g, '‹').replace(/>/g, '›') : text;
    const fits = (text: string): boolean => captionFits(text, platform, tags);
    const quality = ({ text }: Rendered): number =>
        Number(mentionsSubject(text, brief.subject)) * 0.4 +
        Math.min(0.6, shareChanged(text, version.replaces, draft.idea.text));

    const title = phrase('{title}', scope, pen) ?? '';
    // The later tries cut a long title down, to leave room for words around it.
    const cut = shortenToFit(title, (text) => text.length <= captionRoom(platform, tags) / 2);
    const withCutTitle = withValues(scope, { title: cut, premise: cut });

    const written: Rendered[] = [];
    for (
        let tried = 0;
        tried < TRIES * 2 && !written.some((caption) => quality(caption) >= 1);
        tried++
    ) {
        const caption = write(pack.common.captions, tried < TRIES ? scope : withCutTitle, {
            ...pen,
            seed: pen.seed + version.counter * TRIES * 2 + tried,
        });
        if (caption && fits(caption.text) && postable(caption.text) !== version.replaces)
            written.push(caption);
    }
    const [best] = bestFirst(written, quality);
    if (best && (version.counter > 0 || mentionsSubject(best.text, brief.subject))) {
        return { caption: postable(best.text), blanks: best.blanks };
    }
    return { caption: postable(shortenToFit(title, fits)), blanks: [] };
}
