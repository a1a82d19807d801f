import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Timeline } from '@/components/pacing/Timeline';
import { BackBar } from '@/components/ui/BackBar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { scriptText } from '@/document';
import { totalSeconds } from '@/domain/pacing';
import { genreKey, type Project } from '@/domain/project';
import type { Script } from '@/domain/script';
import { titleLanguage } from '@/domain/title';
import { useCopy } from '@/hooks/useCopy';
import { useExport } from '@/hooks/useExport';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { openProjects } from '@/lib/navigation';

import { ScriptTitle } from './ScriptTitle';

interface ScriptHeaderProps {
    project: Project;
    script: Script;
    onSelectScene: (id: string) => void;
}

/** The part of Script that stays in view while the cards scroll. */
export function ScriptHeader({ project, script, onSelectScene }: ScriptHeaderProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const copy = useCopy();
    const exporting = useExport();
    const { id, title, lengthSec: length } = project;
    const total = totalSeconds(script.scenes);
    const details = [
        t(genreKey(project)),
        t(`styles.${project.style}`),
        t(`platforms.${project.platform}`),
    ];

    return (
        <>
            <BackBar onBack={openProjects}>
                <Button
                    label={t('script.copyAll')}
                    onPress={() => copy(scriptText({ title, script }, t))}
                    style={tw`shrink px-3.5`}
                />
                <Button
                    look="solid"
                    label={t('actions.export')}
                    busy={exporting.busy}
                    onPress={() => exporting.run({ id, title, script })}
                    style={tw`shrink px-3.5`}
                />
            </BackBar>
            <View style={tw`px-4`}>
                <ScriptTitle id={id} title={title} language={titleLanguage(project)} />
                <View style={tw`flex-row items-center gap-3`}>
                    <Text numberOfLines={1} style={tw`flex-1 text-note text-muted`}>
                        {details.join(' · ')}
                    </Text>
                    <Text
                        testID="total"
                        style={[tw`bold text-note`, total !== length && tw`text-caution`]}>
                        {t('pacing.total', { total, length })}
                    </Text>
                </View>
                <Timeline scenes={script.scenes} onSelect={onSelectScene} />
            </View>
        </>
    );
}
