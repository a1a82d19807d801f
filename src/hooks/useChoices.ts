import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/languages';
import { LENGTHS, PLATFORMS, STYLES, TEMPLATE_IDS, VIDEO_TYPES } from '@/domain/options';
import type { ScriptOptions } from '@/stores/newScript';
import type { Choice } from '@/stores/prompts';

import type { AiObstacle } from './useAi';
import { useTranslation } from './useTranslation';

type Option = Exclude<keyof ScriptOptions, 'idea'>;

export function labelled<T>(values: readonly T[], label: (value: T) => string): Choice<T>[] {
    return values.map((value) => ({ value, label: label(value) }));
}

/** Each option's values with their names. With an obstacle, the AI engine cannot be chosen. */
export function useChoices(aiObstacle: AiObstacle | null): {
    [Name in Option]: Choice<ScriptOptions[Name]>[];
} {
    const { t } = useTranslation();
    return {
        templateId: labelled([null, ...TEMPLATE_IDS], (id) => t(`templates.${id ?? 'none'}`)),
        videoType: labelled(VIDEO_TYPES, (type) => t(`videoTypes.${type}`)),
        lengthSec: labelled(LENGTHS, (seconds) => t('units.seconds', { seconds })),
        platform: labelled(PLATFORMS, (platform) => t(`platforms.${platform}`)),
        style: labelled(STYLES, (style) => t(`styles.${style}`)),
        language: labelled(LANGUAGES, (language) => LANGUAGE_NAMES[language]),
        engine: [
            { value: 'instant', label: t('engines.instant') },
            {
                value: 'ai',
                label: t('engines.ai'),
                ...(aiObstacle && { disabled: true, hint: t(`errors.${aiObstacle}`) }),
            },
        ],
    };
}
