import type { ScriptRequest, Template } from '@/domain/options';
import { SCENE_COUNTS } from '@/domain/pacing';
import type { StoredPlan } from '@/domain/script';

import type { Brief } from '../brief';
import type { Beat, Kit, Pack, Storyline } from '../pack';
import { randomFrom, seedOf } from '../random';
import { tidyIdea, type TidyIdea } from '../read/tidyIdea';
import type { Pen } from '../wording/pen';
import { bestText } from '../wording/render';
import { holds, withFlags, withPhrases, withValues, type Scope } from '../wording/scope';
import { boundScope, chooseBindings } from './bindings';
import { briefScope } from './briefScope';
import { chooseStoryline, chooseTemplate } from './chooseStoryline';
import { addedPhrases, findNiche, type Niche } from './niches';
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
    /** The other wordings are spent, so what stays is given notes on doing it another way. */
    retakes?: boolean;
}

export function penFor(draft: Draft, purpose: string, version: Version): Pen {
    return {
        language: draft.request.language,
        seed: seedOf(purpose, draft.seed),
        ...version,
        blankTables: [draft.storyline.blanks ?? {}, draft.pack.common.blanks],
        existingBlanks: [],
        idea: draft.request.idea,
        used: new Set(),
        said: '',
    };
}

export const FIRST_VERSION: Version = { counter: 0, replaces: '' };

/** The pack's all-purpose beat for the scene at `position`. */
export function generalBeat({ pack, template }: Draft, position: number): Beat {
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
function toFullLength(draft: Draft): Step[] {
    const { steps, request } = draft;
    const missing = SCENE_COUNTS[request.lengthSec] - steps.length;
    const added = Array.from({ length: missing }, (_, at) => singleStep(generalBeat(draft, at)));
    return [...steps.slice(0, -1), ...added, ...steps.slice(-1)];
}

/** A stored plan is followed as long as its storyline is still in the pack and takes the idea. */
function choosePlan(
    stored: StoredPlan | null,
    { pack, template, kit, seed }: Pick<Draft, 'pack' | 'template' | 'kit' | 'seed'>,
    scope: Scope,
): Pick<Draft, 'storyline' | 'plan'> {
    const kept = pack.storylines.find(
        ({ id, when }) => id === stored?.storyline && holds(when, scope),
    );
    if (kept && stored) return { storyline: kept, plan: stored };

    const random = randomFrom(seed);
    const storyline = chooseStoryline(pack.storylines, template.id, scope, random);
    const bindings = chooseBindings(storyline, kit, scope, random);
    return { storyline, plan: { storyline: storyline.id, bindings } };
}

/** Where the idea's own words would promise more items than follow, a new title stands in. */
function withHonestTitle(draft: Draft): Scope {
    const { brief, count } = draft;
    if (count === 0 || count >= (brief.count ?? 0)) return draft.scope;
    const scope = withFlags(draft.scope, { trimmed: true });
    const title = bestText('{trimmedTitle}', scope, penFor(draft, 'title', FIRST_VERSION));
    return withValues(scope, { title, gist: title, premise: title });
}

/** What follows from the request alone, whichever storyline tells it. */
function readRequest(
    request: ScriptRequest,
    pack: Pack,
): Omit<Draft, keyof Outline | 'storyline' | 'plan'> {
    const { templateId, videoType, lengthSec, platform, style } = request;
    const idea = tidyIdea(request.idea);
    const brief = pack.read(idea.text, templateId);
    const seed = seedOf(
        [idea.text.toLowerCase(), templateId, videoType, lengthSec, platform, style].join(),
    );

    const asRead = briefScope(brief, request, pack);
    const template = pack.templates[templateId ?? chooseTemplate(asRead)];
    const inTemplate = withFlags(asRead, { [`template:${template.id}`]: true });
    const niche = findNiche(brief, inTemplate, pack);
    const kit = kitOf(niche?.kit || (brief.kit ?? 'general'), pack);
    const inKit = withFlags(inTemplate, { [`kit:${kit.id}`]: true, niche: niche !== undefined });
    const scope = withPhrases(inKit, [['', niche?.phrases], ...addedPhrases(brief, inKit, pack)]);
    return { request, pack, idea, brief, seed, template, niche, kit, scope };
}

export function makeDraft(request: ScriptRequest, pack: Pack, stored: StoredPlan | null): Draft {
    const reading = readRequest(request, pack);
    const { idea, brief, niche, kit } = reading;
    const { storyline, plan } = choosePlan(stored, reading, reading.scope);

    const location = brief.slots.location ?? (niche?.place || undefined);
    // What the pack knows of this very subject stands in front of the storyline's stand-ins.
    const bound = withPhrases(boundScope(storyline, kit, location, plan.bindings, reading.scope), [
        ['', niche?.phrases],
    ]);
    const cut = outline(storyline, brief, request.lengthSec, bound);
    const scope = withValues(withFlags(bound, { fiction: storyline.fiction }), {
        emoji: idea.emoji,
        count: cut.count > 0 ? String(cut.count) : undefined,
    });
    const draft = { ...reading, ...cut, storyline, plan, scope };
    return { ...draft, steps: toFullLength(draft), scope: withHonestTitle(draft) };
}
