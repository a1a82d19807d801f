import { hookFit } from '@/domain/fit';
import type { Hook } from '@/domain/script';

import { mentionsSubject } from '../overlap';
import type { HookWording } from '../pack';
import { FIRST_VERSION, penFor, type Draft, type Version } from '../plan/draft';
import { bestFirst } from '../random';
import { parseWording } from '../wording/parse';
import { luck, merit } from '../wording/rank';
import { phrase, render } from '../wording/render';
import { isUsable } from '../wording/scope';
import { CAMERAWORK } from './manner';
import { withNote, writePicture } from './pictures';

/** The type counts for less here than in the shots: the line matters most. */
const FACE_WEIGHT = 0.25;

interface Opening {
    line: string;
    wording: HookWording;
}

/** Every hook that fits, in an order that no counter changes: the storyline's, then the shared. */
function* openings(draft: Draft): Generator<Opening> {
    const { scope, storyline, template, pack, request } = draft;
    const pen = penFor(draft, 'hook order', FIRST_VERSION);
    const shared = template.hookPatterns.flatMap((id) => pack.common.hooks[id] ?? []);
    const face = CAMERAWORK[request.videoType].face * FACE_WEIGHT;
    const seen = new Set<string>();
    for (const group of [storyline.hooks, shared]) {
        const open = group.filter(([line, , picture]) =>
            [line, picture].every((part) => isUsable(parseWording(part), scope)),
        );
        const score = ([line, , picture]: HookWording): number =>
            merit(parseWording(line), scope, pen) +
            luck(parseWording(line), pen) +
            (parseWording(picture).face ? face : 0);
        for (const wording of bestFirst(open, score)) {
            const line = render(parseWording(wording[0]), scope, pen).text;
            if (!seen.has(line) && hookFit(line, request.language).cut === null)
                yield { line, wording };
            seen.add(line);
        }
    }
}

/** Deals the hooks like cards, so that none comes back before all have been seen. */
function deal(draft: Draft, counter: number, taken: readonly string[]): Opening | undefined {
    if (counter === 0) return openings(draft).next().value ?? undefined;
    const all = [...openings(draft)];
    const from = counter % all.length;
    return [...all.slice(from), ...all].find(({ line }) => !taken.includes(line)) ?? all[from];
}

/** `taken` are lines that the script already has. */
export function writeHook(draft: Draft, version: Version, taken: readonly string[]): Hook {
    const { scope, brief, pack, request } = draft;
    const opening = deal(draft, version.counter, taken);
    if (!opening) throw new Error(`No hook of "${draft.storyline.id}" fits`);
    const [, overlayWording, picture] = opening.wording;
    const pen = penFor(draft, 'hook', version);

    const own = phrase(overlayWording, scope, pen);
    const overlay =
        own && mentionsSubject(`${opening.line} ${own}`, brief.subject)
            ? own
            : phrase('{title}', scope, pen);
    const order = { options: picture, place: draft.storyline.hookPlace, leads: true };
    const delivery = phrase(pack.common.delivery[request.style], scope, pen);
    return {
        ...withNote(writePicture(order, scope, draft, pen), delivery, draft),
        line: opening.line,
        overlay: overlay ?? '',
        promise: draft.storyline.id,
    };
}
