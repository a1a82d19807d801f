import type { ScriptRequest, Style, VideoType } from '@/domain/options';
import type { Framing } from '@/domain/script';

interface Camerawork {
    /** Added to a picture's merit when the speaker says the line on camera. */
    face: number;
    framings: readonly Framing[];
}

export const CAMERAWORK: Record<VideoType, Camerawork> = {
    story: { face: 0, framings: ['wide', 'medium', 'over-shoulder'] },
    'talking-head': { face: 3, framings: ['medium', 'close'] },
    showcase: { face: -3, framings: ['extreme-close', 'top-down', 'close'] },
    review: { face: 0.5, framings: ['close', 'pov'] },
    tutorial: { face: -1, framings: ['top-down', 'over-shoulder'] },
    vlog: { face: 0.5, framings: ['pov', 'close'] },
};

/** A plain style whose lines do not jar among each style's own. */
export const NEAREST_STYLE: Record<Style, Style> = {
    funny: 'informative',
    emotional: 'calm',
    informative: 'calm',
    suspense: 'informative',
    calm: 'informative',
};

/** How each style shares out the time among the opening, the middle and the last two scenes. */
const RHYTHMS: Record<Style, [opening: number, middle: number, nextToLast: number, last: number]> =
    {
        funny: [0.95, 1.05, 1.1, 0.9],
        emotional: [1, 0.95, 1, 1.2],
        informative: [0.9, 1.1, 1.1, 0.95],
        suspense: [0.95, 1, 1.3, 1],
        calm: [1.1, 1, 1, 1.1],
    };

export function rhythmAt(position: number, total: number, style: Style): number {
    const [opening, middle, nextToLast, last] = RHYTHMS[style];
    if (position === 0) return opening;
    if (position === total - 1) return last;
    return position === total - 2 ? nextToLast : middle;
}

/** The share of the whole running time that speech must fill. */
export function requiredSpeech({ videoType, style }: ScriptRequest): number {
    if (style === 'calm') return 0.3;
    return videoType === 'talking-head' ? 0.7 : 0.5;
}

/** The share of a scene that speech may fill. Only the user's own words may pass it. */
export function mostSpeech({ videoType, style }: ScriptRequest): number {
    if (videoType === 'talking-head') return 1;
    return style === 'calm' || videoType === 'showcase' ? 0.92 : 0.98;
}
