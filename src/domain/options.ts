import type { Language } from './languages';

export const TEMPLATE_IDS = [
    'twist-drama',
    'product-seeding',
    'store-review',
    'talking-head',
    'comedy',
    'tutorial',
    'day-in-life',
    'before-after',
] as const;
export const VIDEO_TYPES = [
    'story',
    'talking-head',
    'showcase',
    'review',
    'tutorial',
    'vlog',
] as const;
export const STYLES = ['funny', 'emotional', 'informative', 'suspense', 'calm'] as const;
export const LENGTHS = [15, 30, 60, 90] as const;
export const PLATFORMS = ['tiktok', 'reels', 'shorts', 'douyin', 'xiaohongshu'] as const;
export const ENGINES = ['instant', 'ai'] as const;

export type TemplateId = (typeof TEMPLATE_IDS)[number];
export type VideoType = (typeof VIDEO_TYPES)[number];
export type Style = (typeof STYLES)[number];
export type LengthSec = (typeof LENGTHS)[number];
export type Platform = (typeof PLATFORMS)[number];
export type Engine = (typeof ENGINES)[number];

/** What a script with no template starts from. */
export const DEFAULT_VIDEO_TYPE: VideoType = 'talking-head';
export const DEFAULT_STYLE: Style = 'informative';

/** Everything that an engine is told. */
export interface ScriptRequest {
    idea: string;
    templateId: TemplateId | null;
    videoType: VideoType;
    lengthSec: LengthSec;
    platform: Platform;
    style: Style;
    language: Language;
}

export interface Template {
    id: TemplateId;
    nameKey: `templates.${TemplateId}`;
    defaultType: VideoType;
    defaultStyle: Style;
    /** The beat roles, in order, that this template's storylines refine. */
    beatPattern: string[];
    /** Ids of a pack's shared hooks that suit this template. */
    hookPatterns: string[];
    /** Ids of a pack's general shots, which cover scenes that the user wrote. */
    shotPatterns: string[];
    /** Ids of a pack's optional gear. */
    propHints: string[];
}
