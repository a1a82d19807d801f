import type { ScriptRequest, Template } from '@/domain/options';
import { SCENE_COUNTS } from '@/domain/pacing';
import type { StoredPlan } from '@/domain/script';

import type { Brief } from '../brief';
import type { Beat, Kit, Pack, Storyline } from '../pack';
import { randomFrom, seedOf } from '../random';
import { tidyIdea, type TidyIdea } from '../read/tidyIdea';
import type { Pen } from '../wording/pen';
import { phrase } from '../wording/render';
import {
    holds,
    withFlags,
    withPhrases,
    withValues,
    type PhraseTables,
    type Scope,
} from '../wording/scope';
import { boundScope, chooseBindings } from './bindings';
import { briefScope } from './briefScope';
import { chooseStoryline, chooseTemplate } from './chooseStoryline';
import { findNiche, type Niche } from './niches';
import { outline, singleStep, type Outline, type Step } from './outline';

/** All that is settled before a word is written. */
export interface Draft extends Outline {
    request: ScriptRequest;
    pack: Pack;
    idea: TidyIdea;
    brief: Brief;
    template: Template;
    storyline: Storyline;
    kit: Kit;
    niche: Niche | undefined;
    plan: StoredPlan;
    scope: Scope;
    seed: number;
}

/** Which writing of a section this is, and the text that it takes the place of. */
export interface Version {
    counter: number;
    replaces: string;
}

export function penFor(
    draft: Pick<Draft, 'request' | 'pack' | 'storyline' | 'seed'>,
    purpose: string,
    { counter, replaces }: Version,
): Pen {
    return {
        language: draft.request.language,
        seed: seedOf(purpose, draft.seed),
        counter,
        replaces,
        blanks: [draft.storyline.blanks ?? {}, draft.pack.common.blanks],
        asked: [],
        idea: draft.request.idea,
        used: new Set(),
        said: '',
    };
}

export const FIRST_VERSION: Version = { counter: 0, replaces: '' };

/** The pack's all-purpose beat for the scene at `position`. */
export function generalBeat(
    { pack, template }: Pick<Draft, 'pack' | 'template'>,
    position: number,
): Beat {
    const id = template.shotPatterns[position % template.shotPatterns.length];
    const beat = pack.common.beats.find((candidate) => candidate.id === id);
    if (!beat) throw new Error(`The pack has no general beat "${id}"`);
    return beat;
}

function kitOf(id: string, pack: Pack): Kit {
    const kit = pack.kits.find((candidate) => candidate.id === id);
    if (!kit) throw new Error(`The pack has no kit "${id}"`);
    return kit;
}

/** A one-item list can leave a long cut short of beats. General ones go in before the ending. */
function toFullLength(steps: Step[], draft: Pick<Draft, 'pack' | 'template' | 'request'>): Step[] {
    const missing = SCENE_COUNTS[draft.request.lengthSec] - steps.length;
    const added = Array.from({ length: missing }, (_, at) => singleStep(generalBeat(draft, at)));
    return [...steps.slice(0, -1), ...added, ...steps.slice(-1)];
}

/** Reads and plans. A stored plan is followed as long as its storyline is still in the pack. */
export function makeDraft(request: ScriptRequest, pack: Pack, stored: StoredPlan | null): Draft {
    const idea = tidyIdea(request.idea);
    const brief = pack.read(idea.text, request.templateId);
    const { templateId, videoType, lengthSec, platform, style } = request;
    const seed = seedOf(
        [idea.text.toLowerCase(), templateId, videoType, lengthSec, platform, style].join(),
    );
    const random = randomFrom(seed);

    const asRead = briefScope(brief, request, pack);
    const template = pack.templates[templateId ?? chooseTemplate(asRead)];
    const templated = withFlags(asRead, { [`template:${template.id}`]: true });
    const niche = findNiche(brief, templated, pack);
    const known: PhraseTables = [['', niche?.phrases]];
    const kit = kitOf(niche?.kit || (brief.kit ?? 'general'), pack);
    const chosen = withPhrases(
        withFlags(templated, { [`kit:${kit.id}`]: true, niche: niche !== undefined }),
        known,
    );
    const kept = pack.storylines.find(
        ({ id, when }) => id === stored?.storyline && holds(when, chosen),
    );
    const storyline = kept ?? chooseStoryline(pack.storylines, template.id, chosen, random);
    const plan =
        kept && stored
            ? stored
            : { storyline: storyline.id, bindings: chooseBindings(storyline, kit, chosen, random) };

    // What the pack knows of this very subject stands in front of the storyline's stand-ins.
    const bound = withPhrases(
        boundScope(storyline, kit, brief, niche, plan.bindings, chosen),
        known,
    );
    const cut = outline(storyline, brief, lengthSec, bound);
    const trimmed = cut.count > 0 && cut.count < (brief.count ?? 0);
    let scope = withValues(withFlags(bound, { trimmed, fiction: storyline.fiction }), {
        emoji: idea.emoji,
        count: cut.count > 0 ? String(cut.count) : undefined,
    });
    if (trimmed) {
        // The idea's own words would promise more items than follow.
        const pen = penFor({ request, pack, storyline, seed }, 'title', FIRST_VERSION);
        const title = phrase('{trimmedTitle}', scope, pen);
        scope = withValues(scope, { title, gist: title, premise: title });
    }
    const steps = toFullLength(cut.steps, { pack, template, request });
    return {
        ...cut,
        steps,
        request,
        pack,
        idea,
        brief,
        template,
        storyline,
        kit,
        niche,
        plan,
        scope,
        seed,
    };
}
