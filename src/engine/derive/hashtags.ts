import { CAPTION_LIMITS } from '@/domain/caption';
import { MAX_WRITTEN_HASHTAGS, MIN_HASHTAGS, toHashtag, writtenHashtags } from '@/domain/hashtags';
import { toListItems, type ListItem } from '@/domain/script';

import type { Brief } from '../brief';
import { mentions, mentionsSubject } from '../overlap';
import type { Wording } from '../pack';
import { penFor, type Draft, type Version } from '../plan/draft';
import { bestFirst } from '../random';
import type { Pen } from '../wording/pen';
import { rankedTexts } from '../wording/render';

const LONGEST_TAG = 30;
/** On Shorts the tags share 100 characters with the title. */
const ROOM_ON_SHORTS = 42;

/** The best tags that fit `room`. Short ones make up the minimum when the best leave no space. */
function bestWithin(room: number, most: number, candidates: readonly string[]): string[] {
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

function asTags(phrases: readonly string[]): string[] {
    return phrases
        .flatMap((text) => toHashtag(text) ?? [])
        .filter((tag) => tag.length <= LONGEST_TAG);
}

/** The subject's tag comes first. A subject that is only the title over again makes none. */
function keywordTags({ keywords, subject, slots }: Brief): string[] {
    const namesSubject = (keyword: string): boolean => mentionsSubject(keyword, subject);
    const all =
        keywords.some(namesSubject) || subject === slots.title ? keywords : [subject, ...keywords];
    return asTags(bestFirst(all, (keyword) => Number(namesSubject(keyword))));
}

/** The best of each source lead, so that even a few tags cover the idea, its topic and its format. */
function optionalTags(keywords: readonly string[], draft: Draft, pen: Pen): string[] {
    const { brief, niche, kit, storyline, pack, scope } = draft;
    const revealsTwist = (tag: string): boolean => mentions(brief.slots.twist ?? '', tag.slice(1));
    const tagsFrom = (wordings: readonly Wording[]): string[] =>
        asTags(rankedTexts(wordings, scope, pen)).filter((tag) => !revealsTwist(tag));
    const topic = [...asTags(niche?.tags ?? []), ...tagsFrom(kit.tags)];
    const format = tagsFrom(storyline.tags);
    const leading = [keywords[0], topic[0], format[0], keywords[1]].flatMap((tag) => tag ?? []);
    return [...leading, ...topic, ...format, ...tagsFrom(pack.common.tags)];
}

/** A caption that the user made too long is flagged where it stands, and does not cost the tags. */
function roomOnShorts(caption: string | null, { replaces }: Version): number {
    const left = caption === null ? 0 : CAPTION_LIMITS.shorts - caption.length;
    return left > replaces.length ? left : ROOM_ON_SHORTS;
}

/** The subject and the user's own tags stay. Those of the topic and the format take turns. */
export function deriveHashtags(caption: string | null, draft: Draft, version: Version): ListItem[] {
    const onShorts = draft.request.platform === 'shorts';
    const most = onShorts ? MIN_HASHTAGS : MAX_WRITTEN_HASHTAGS;
    const room = onShorts ? roomOnShorts(caption, version) : Infinity;

    const keywords = keywordTags(draft.brief);
    const fixed = writtenHashtags([...keywords.slice(0, 1), ...asTags(draft.idea.tags)]);
    // A regenerate needs room for at least one new tag.
    const kept = fixed.slice(0, version.counter === 0 ? most : most - 1);
    const current = version.replaces.split('\n');
    const freshFirst = bestFirst(
        optionalTags(keywords.slice(1), draft, penFor(draft, 'hashtags', version)),
        (tag) => -Number(current.includes(tag)),
    );
    return toListItems('tag', bestWithin(room, most, [...kept, ...freshFirst]));
}
