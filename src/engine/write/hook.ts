import { hookFit } from '@/domain/fit';
import type { Hook } from '@/domain/script';

import { mentionsSubject, wordsOf } from '../overlap';
import type { HookWording } from '../pack';
import { FIRST_VERSION, penFor, type Draft, type Version } from '../plan/draft';
import { bestFirst } from '../random';
import { parseWording } from '../wording/parse';
import { luck, merit } from '../wording/rank';
import { phrase, render } from '../wording/render';
import { isUsable, withFlags } from '../wording/scope';
import { CAMERAWORK } from './manner';
import { withNote, writePicture } from './pictures';

/** The type counts for less here than in the shots: the line matters most. */
const FACE_WEIGHT = 0.25;
/** What stops a scroll is the idea's own particulars. */
const PER_IDEA_WORD = 0.9;
const MOST_IDEA_WORDS = 5;
const ONLY_THE_TITLE = -2.3;
const SHARED = -20;

interface Opening {
    line: string;
    wording: HookWording;
}

/** How much of the idea a line says. Numbers count double, and small words not at all. */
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
            (wordsOf(line.toLowerCase()).every((word) => idea.has(word)) ? ONLY_THE_TITLE : 0) +
            (shared.includes(wording) ? SHARED : 0)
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
function deal(draft: Draft, counter: number, taken: readonly string[]): Opening | undefined {
    if (counter === 0) return openings(draft).next().value;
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
    const order = {
        options: picture,
        place: draft.storyline.hookPlace,
        leads: true,
        line: opening.line,
    };
    const delivery = phrase(
        pack.common.delivery[brief.traits.includes('sensitive') ? 'calm' : request.style],
        scope,
        pen,
    );
    return {
        ...withNote(
            writePicture(order, withFlags(scope, { hook: true }), draft, pen),
            delivery,
            draft,
        ),
        line: opening.line,
        overlay: overlay ?? '',
        promise: draft.storyline.id,
    };
}
