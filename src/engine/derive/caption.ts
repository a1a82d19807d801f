import { CAPTION_LIMITS, captionFits, captionRoom, shortenToFit } from '@/domain/caption';
import type { Platform } from '@/domain/options';
import { textsOf, type Blank, type ListItem } from '@/domain/script';

import { mentionsSubject, shareChanged } from '../overlap';
import { penFor, type Draft, type Version } from '../plan/draft';
import { bestFirst } from '../random';
import { bestText, renderBest, type Rendered } from '../wording/render';
import { withValues } from '../wording/scope';

/** A caption is put together from parts, so only a finished one can be judged. */
const TRIES = 12;

/** A caption's quality is 1 when it names the subject and enough of it is new. */
const NAMES_SUBJECT = 0.4;
const NEW_ENOUGH = 0.6;

/** Tags that the user has piled up do not squeeze the caption to nothing. */
function tagsToLeaveRoomFor(hashtags: readonly ListItem[], platform: Platform): string[] {
    const tags = textsOf(hashtags);
    return captionRoom(platform, tags) < CAPTION_LIMITS[platform] / 3 ? [] : tags;
}

/** YouTube refuses angle brackets in a title. */
function postable(text: string, platform: Platform): string {
    return platform === 'shorts' ? text.replace(/</g, '‹').replace(/>/g, '›') : text;
}

export function deriveCaption(
    hashtags: readonly ListItem[],
    draft: Draft,
    version: Version,
): { caption: string; blanks: Blank[] } {
    const { pack, scope, brief, request } = draft;
    const { platform } = request;
    const pen = penFor(draft, 'caption', version);
    const tags = tagsToLeaveRoomFor(hashtags, platform);
    const fits = (text: string): boolean => captionFits(text, platform, tags);
    const quality = ({ text }: Rendered): number =>
        Number(mentionsSubject(text, brief.subject)) * NAMES_SUBJECT +
        Math.min(NEW_ENOUGH, shareChanged(text, version.replaces, draft.idea.text));

    const title = bestText('{title}', scope, pen) ?? '';
    // A regenerate's later tries cut a long title down, to leave room for new words around it.
    const cut = shortenToFit(title, (text) => text.length <= captionRoom(platform, tags) / 2);
    const withCutTitle = withValues(scope, { title: cut, premise: cut });

    const written: Rendered[] = [];
    for (let tried = 0; tried < (version.counter > 0 ? TRIES * 2 : TRIES); tried++) {
        const caption = renderBest(pack.common.captions, tried < TRIES ? scope : withCutTitle, {
            ...pen,
            seed: pen.seed + version.counter * TRIES * 2 + tried,
        });
        if (!caption || !fits(caption.text)) continue;
        if (postable(caption.text, platform) === version.replaces) continue;
        written.push(caption);
        if (quality(caption) >= 1) break;
    }
    const [best] = bestFirst(written, quality);
    if (best && (version.counter > 0 || mentionsSubject(best.text, brief.subject))) {
        return { caption: postable(best.text, platform), blanks: best.blanks };
    }
    return { caption: postable(shortenToFit(title, fits), platform), blanks: [] };
}
