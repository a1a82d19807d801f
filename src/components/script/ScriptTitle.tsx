import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Project } from '@/domain/project';
import { TITLE_LIMIT } from '@/domain/title';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { renameProject } from '@/services/projects';
import { askForText } from '@/stores/prompts';

export function ScriptTitle({
    id,
    title,
    language,
}: Pick<Project, 'id' | 'title' | 'language'>): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();

    function rename(): void {
        askForText({
            title: t('script.title'),
            value: title,
            language,
            limit: TITLE_LIMIT,
            save: (typed) => renameProject(id, typed || title),
        });
    }

    return (
        <Touchable
            aria-label={t('script.rename', { title })}
            onPress={rename}
            style={tw`min-h-11 flex-row items-center gap-2 py-1`}>
            <Text
                role="heading"
                language={language}
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
                style={tw`bold shrink text-title`}>
                {title}
            </Text>
            <Icon name="pencil" size={17} color="muted" />
        </Touchable>
    );
}
