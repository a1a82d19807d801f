import { openBlanks } from '@/domain/blanks';
import { captionFits } from '@/domain/caption';
import { fitToLength } from '@/domain/fit';
import type { ScriptRequest } from '@/domain/options';
import { replaceSection } from '@/domain/replaceSection';
import {
    textsOf,
    toListItems,
    type Blank,
    type LocationItem,
    type Script,
    type SectionKind,
    type Sections,
} from '@/domain/script';

import { InvalidReply } from './errors';
import { mendCaption, mendHashtags } from './mendPost';
import { checkHook, checkSpeech, sceneIdsFor, toHook, toScenes, toShots } from './mendStory';
import { toScriptJson, type ScriptJson, type SectionJson } from './scriptJson';

function toLocations(names: readonly string[]): LocationItem[] {
    return toListItems('location', names).map((item) => ({ ...item, sceneIds: [] }));
}

function unanswered(blanks: ScriptJson['blanks']): Blank[] {
    return blanks.map((blank) => ({ ...blank, answer: null }));
}

function postFits(script: Script): boolean {
    return captionFits(script.caption, script.request.platform, textsOf(script.hashtags));
}

/** Mends what arithmetic can, and throws `InvalidReply` for the rest. */
export function assembleScript(request: ScriptRequest, reply: ScriptJson): Script {
    const scenes = toScenes(reply.scenes, sceneIdsFor(request.lengthSec));
    const tags = mendHashtags(reply.hashtags, reply.caption, request.platform);
    const draft: Script = {
        request,
        plan: null,
        hook: toHook(reply.hook),
        scenes,
        shots: toShots(reply.shots, scenes),
        props: toListItems('prop', reply.props),
        locations: toLocations(reply.locations),
        checklist: toListItems('check', reply.checklist),
        caption: mendCaption(reply.caption, tags, request.platform),
        hashtags: toListItems('tag', tags),
        blanks: unanswered(reply.blanks),
    };
    const script = { ...draft, scenes: fitToLength(scenes, draft), blanks: openBlanks(draft) };
    checkHook(script);
    checkSpeech(script);
    return script;
}

function toSection(
    kind: SectionKind,
    script: Script,
    reply: SectionJson<SectionKind>,
): Sections[SectionKind] {
    const { platform, lengthSec } = script.request;
    switch (kind) {
        case 'hook':
            return toHook(reply.hook);
        case 'scenes':
            return fitToLength(
                toScenes(reply.scenes, sceneIdsFor(lengthSec, script.scenes)),
                script,
            );
        case 'shots':
            return toShots(reply.shots, script.scenes);
        case 'props':
            return toListItems('prop', reply.props);
        case 'locations':
            return toLocations(reply.locations);
        case 'checklist':
            return toListItems('check', reply.checklist);
        case 'caption':
            return mendCaption(reply.caption, textsOf(script.hashtags), platform);
        case 'hashtags':
            return toListItems('tag', mendHashtags(reply.hashtags, script.caption, platform));
    }
}

/** Only the new section is judged: the others may hold edits that break any rule. */
export function assembleSection(
    kind: SectionKind,
    script: Script,
    reply: SectionJson<SectionKind>,
): Script {
    const content = toSection(kind, script, reply);
    // A model may reuse one of the script's tokens without listing it again.
    const known = unanswered([...script.blanks, ...reply.blanks]);
    const asWritten = { ...script, [kind]: content, blanks: known };
    if (kind === 'hook') checkHook(asWritten);
    if (kind === 'shots') checkSpeech(asWritten);

    const next = replaceSection(script, kind, content, openBlanks(asWritten));
    if (kind === 'hashtags' && postFits(script) && !postFits(next)) {
        throw new InvalidReply('The hashtags were too long to fit beside the caption.');
    }
    if (JSON.stringify(toScriptJson(next)[kind]) === JSON.stringify(toScriptJson(script)[kind])) {
        throw new InvalidReply('It was the same as the version that it replaces.');
    }
    return next;
}
