import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import {
    DEFAULT_STYLE,
    DEFAULT_VIDEO_TYPE,
    type Engine,
    type ScriptRequest,
} from '@/domain/options';
import { FIELD_LIMIT } from '@/domain/script';
import { firstCharacters } from '@/domain/text';
import { preferences } from '@/lib/preferences';

export interface ScriptOptions extends ScriptRequest {
    engine: Engine;
}

type Remembered = Pick<ScriptOptions, 'idea' | 'templateId' | 'videoType' | 'style'>;

/**
 * The New tab's form. The unsent idea and the last template, type and style outlast a restart. The
 * other options are set only while the user has chosen them over the defaults in Settings.
 */
export const useNewScriptStore = create<Remembered & Partial<ScriptOptions>>()(
    persist(
        (): Remembered => ({
            idea: '',
            templateId: null,
            videoType: DEFAULT_VIDEO_TYPE,
            style: DEFAULT_STYLE,
        }),
        {
            name: 'new-script',
            storage: createJSONStorage(() => preferences),
            partialize: ({ idea, templateId, videoType, style }): Remembered => ({
                // A pasted book would overflow a browser's storage.
                idea: firstCharacters(idea, FIELD_LIMIT),
                templateId,
                videoType,
                style,
            }),
        },
    ),
);

export function clearSentIdea(): void {
    useNewScriptStore.setState(
        ({ templateId, videoType, style }) => ({ idea: '', templateId, videoType, style }),
        true,
    );
}

export function changeNewScript(change: Partial<ScriptOptions>): void {
    useNewScriptStore.setState(change);
}
