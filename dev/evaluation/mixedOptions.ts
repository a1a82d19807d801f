import type { Language } from '@/domain/languages';
import {
    LENGTHS,
    PLATFORMS,
    STYLES,
    VIDEO_TYPES,
    type ScriptRequest,
    type TemplateId,
} from '@/domain/options';
import { randomFrom, seedOf, shuffled } from '@/engine/random';

/** Deals the options like cards, so that each comes up equally often and apart from the others. */
function dealt<T>(options: readonly T[], turn: number): T {
    const round = Math.floor(turn / options.length);
    return shuffled(options, randomFrom(seedOf(`${options.join()} ${round}`)))[
        turn % options.length
    ] as T;
}

export function mixedRequest(
    idea: string,
    templateId: TemplateId | null,
    language: Language,
    turn: number,
): ScriptRequest {
    return {
        idea,
        templateId,
        language,
        videoType: dealt(VIDEO_TYPES, turn),
        style: dealt(STYLES, turn),
        lengthSec: dealt(LENGTHS, turn),
        platform: dealt(PLATFORMS, turn),
    };
}
