import type { TranslationKey } from '@/locales/keys';

import type { Engine, ScriptRequest } from './options';
import type { Script, SectionKind } from './script';

export interface Project extends ScriptRequest {
    id: string;
    title: string;
    engine: Engine;
    status: 'generating' | 'ready' | 'failed';
    /** ISO 8601, UTC. */
    createdAt: string;
    updatedAt: string;
}

/** What is kept about a section beside its content. */
export interface SectionState {
    edited: boolean;
    sourceEngine: Engine;
    /** How often it was regenerated, which seeds the next time. */
    counter: number;
    /** Rises with every write. A write made against an older one is dropped. */
    revision: number;
    /** It was written for content that has since been replaced. */
    stale: boolean;
}

export interface SavedScript {
    script: Script;
    states: Record<SectionKind, SectionState>;
}

/** A project with everything that is stored about it. */
export interface ProjectRecord {
    project: Project;
    /** Null until an engine has written it. */
    saved: SavedScript | null;
    /** The code of the error that a failed project ended with. */
    failure: string | null;
    /** Sections that could not be read. Their stored rows stay until the user replaces them. */
    damaged: SectionKind[];
}

/** The text that says what sort of video it is: its template, else its type. */
export function genreKey({ templateId, videoType }: ScriptRequest): TranslationKey {
    return templateId ? `templates.${templateId}` : `videoTypes.${videoType}`;
}

/** Only what an engine may be told. */
export function requestOf(source: ScriptRequest): ScriptRequest {
    const { idea, templateId, videoType, lengthSec, platform, style, language } = source;
    return { idea, templateId, videoType, lengthSec, platform, style, language };
}
