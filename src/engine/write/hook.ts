import { hookFit } from '@/domain/fit';
import type { Hook } from '@/domain/script';

import { mentionsSubject, wordsOf } from '../overlap';
import type { HookWording } from '../pack';
import { FIRST_VERSION, penFor, type Draft, type Version } from '../plan/draft';
import { bestFirst } from '../random';
import { parseWording } from '../wording/parse';
import type { Pen } from '../wording/pen';
import { luck, merit } from '../wording/rank';
import { bestText, render } from '../wording/render';
import { isUsable, withFlags } from '../wording/scope';
import { CAMERAWORK } from './manner';
import { withNote } from './notes';
import { writePicture } from './pictures';

/** The type counts for less here than in the shots: the line matters most. */
const FACE_WEIGHT = 0.25;
/** What stops a scroll is the idea's own particulars. */
const PER_IDEA_WORD = 0.9;
const MOST_IDEA_WORDS = 5;
const ADDS_NOTHING_TO_IDEA = -2.3;
/** A template's stock hooks come only after all of the storyline's own. */
const NOT_FROM_STORYLINE = -20;

interface Opening {
    line: string;
    wording: HookWording;
}

/** How much of the idea a line says. A number adds one more, and small words count for nothing. */
function ideaWordsIn(line: string, idea: ReadonlySet<string>): number {
    const said = wordsOf(line.toLowerCase()).filter(
        (word) => idea.has(word) && !/^[a-z]{1,3}$/.test(word),
    );
    return Math.min(MOST_IDEA_WORDS, said.length + Number(said.some((word) => /\d/.test(word))));
}

/** Every hook that fits, best first, in an order that no counter changes. */
function* openings(draft: Draft): Generator<Opening, undefined> {
    const { scope, storyline, template, pack, request } = draft;
    const pen = penFor(draft, 'hook order', FIRST_VERSION);
    const shared = template.hookPatterns.flatMap((id) => pack.common.hooks[id] ?? []);
    const face = CAMERAWORK[request.videoType].face * FACE_WEIGHT;
    const idea = new Set(wordsOf(draft.idea.text.toLowerCase()));

    const written = [...storyline.hooks, ...shared]
        .filter(([line, , picture]) =>
            [line, picture].every((part) => isUsable(parseWording(part), scope)),
        )
        .map((wording) => ({ wording, line: render(parseWording(wording[0]), scope, pen).text }));
    const ordered = bestFirst(written, ({ wording, line }) => {
        const spoken = parseWording(wording[0]);
        return (
            merit(spoken, scope, pen) +
            luck(spoken, pen) +
            ideaWordsIn(line, idea) * PER_IDEA_WORD +
            (parseWording(wording[2]).face ? face : 0) +
            (wordsOf(line.toLowerCase()).every((word) => idea.has(word))
                ? ADDS_NOTHING_TO_IDEA
                : 0) +
            (shared.includes(wording) ? NOT_FROM_STORYLINE : 0)
        );
    });
    const seen = new Set<string>();
    for (const opening of ordered) {
        if (!seen.has(opening.line) && hookFit(opening.line, request.language).cut === null)
            yield opening;
        seen.add(opening.line);
    }
}

/** Deals the hooks like cards, so that none comes back before all have been seen. */
function dealOpening(draft: Draft, counter: number, taken: readonly string[]): Opening | undefined {
    if (counter === 0) return openings(draft).next().value;
    const all = [...openings(draft)];
    const from = counter % all.length;
    return [...all.slice(from), ...all].find(({ line }) => !taken.includes(line)) ?? all[from];
}

/** The title stands in for an overlay that would leave the subject out of the hook. */
function overlayFor(
    { line, wording: [, overlay] }: Opening,
    { scope, brief }: Draft,
    pen: Pen,
): string {
    const own = bestText(overlay, scope, pen);
    if (own && mentionsSubject(`${line} ${own}`, brief.subject)) return own;
    return bestText('{title}', scope, pen) ?? '';
}

/** `taken` are lines that the script already has. */
export function writeHook(draft: Draft, version: Version, taken: readonly string[]): Hook {
    const { scope, brief, pack, request, storyline } = draft;
    const opening = dealOpening(draft, version.counter, taken);
    if (!opening) throw new Error(`No hook of "${storyline.id}" fits`);
    const { line } = opening;
    const [, , options] = opening.wording;
    const pen = penFor(draft, 'hook', version);

    const overlay = overlayFor(opening, draft, pen);
    const tone = brief.traits.includes('sensitive') ? 'calm' : request.style;
    const delivery = bestText(pack.common.delivery[tone], scope, pen);
    const wanted = { options, place: storyline.hookPlace, explainsType: true };
    const picture = writePicture(wanted, withFlags(scope, { hook: true }), draft, pen);
    return { ...withNote(picture, delivery, draft), line, overlay, promise: storyline.id };
}
