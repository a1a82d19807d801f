import { CAPTION_LIMITS } from '@/domain/caption';
import { MAX_WRITTEN_HASHTAGS, MIN_HASHTAGS, toHashtag, writtenHashtags } from '@/domain/hashtags';
import { toListItems, type ListItem } from '@/domain/script';

import { mentions, mentionsSubject } from '../overlap';
import type { Wording } from '../pack';
import { penFor, type Draft, type Version } from '../plan/draft';
import { bestFirst } from '../random';
import { ranked } from '../wording/rank';
import { render } from '../wording/render';
import { usable } from '../wording/scope';

const LONGEST_TAG = 30;
/** On Shorts the tags share 100 characters with the title. */
const ROOM_ON_SHORTS = 42;

/** The best tags that fit `room`. Short ones make up the minimum when the best leave no space. */
function within(room: number, most: number, candidates: readonly string[]): string[] {
    const best = writtenHashtags(candidates).slice(0, most);
    if (best.join(' ').length < room) return best;

    const shortest = bestFirst(candidates, (tag) => -tag.length);
    const completed = (tags: string[]): string[] =>
        writtenHashtags([...tags, ...shortest]).slice(0, Math.max(tags.length, MIN_HASHTAGS));
    let tags: string[] = [];
    for (const candidate of candidates) {
        if (tags.length === most) break;
        const more = writtenHashtags([...tags, candidate]);
        if (completed(more).join(' ').length < room) tags = more;
    }
    return completed(tags);
}

/** The subject and the user's own tags stay. Those of the topic and the format take turns. */
export function deriveHashtags(caption: string | null, draft: Draft, version: Version): ListItem[] {
    const { brief, idea, kit, storyline, pack, scope, request } = draft;
    const pen = penFor(draft, 'hashtags', version);
    const asTags = (phrases: readonly string[]): string[] =>
        phrases.flatMap((text) => toHashtag(text) ?? []).filter((tag) => tag.length <= LONGEST_TAG);
    const from = (wordings: readonly Wording[]): string[] =>
        asTags(
            ranked(usable(wordings, scope), scope, pen).map(
                (wording) => render(wording, scope, pen).text,
            ),
        ).filter((tag) => !mentions(brief.slots.twist ?? '', tag.slice(1)));

    const onShorts = request.platform === 'shorts';
    const most = onShorts ? MIN_HASHTAGS : MAX_WRITTEN_HASHTAGS;
    const named = brief.keywords.some((keyword) => mentionsSubject(keyword, brief.subject));
    const lacking = named || brief.subject === brief.slots.title ? [] : [brief.subject];
    const keywords = asTags(
        bestFirst([...lacking, ...brief.keywords], (keyword) =>
            Number(mentionsSubject(keyword, brief.subject)),
        ),
    );
    const fixed = writtenHashtags([...keywords.slice(0, 1), ...asTags(idea.tags)]);
    const [topic, format] = [
        [...asTags(draft.niche?.tags ?? []), ...from(kit.tags)],
        from(storyline.tags),
    ];
    const turns = [
        keywords[1],
        topic[0],
        format[0],
        keywords[2],
        ...topic,
        ...format,
        ...from(pack.common.tags),
    ];
    const current = version.replaces.split('\n');
    const fresh = bestFirst(
        turns.flatMap((tag) => tag ?? []),
        (tag) => -Number(current.includes(tag)),
    );

    // A caption that the user made too long is flagged where it stands, and does not cost the tags.
    const left = caption === null ? 0 : CAPTION_LIMITS.shorts - caption.length;
    const room = !onShorts ? Infinity : left > version.replaces.length ? left : ROOM_ON_SHORTS;
    const kept = fixed.slice(0, version.counter === 0 ? most : most - 1);
    return toListItems('tag', within(room, most, [...kept, ...fresh]));
}
