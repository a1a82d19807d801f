import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BackBar } from '@/components/ui/BackBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Engine } from '@/domain/options';
import type { Project } from '@/domain/project';
import { titleLanguage } from '@/domain/title';
import { useAiIsWriting } from '@/hooks/useAi';
import { useTask } from '@/hooks/useTask';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { openProjects, openSettings } from '@/lib/navigation';
import { isFixedInSettings, isProblem } from '@/services/problems';
import { cancelRequests } from '@/services/runningRequests';
import { startScript } from '@/services/scriptWriter';

interface UnwrittenPageProps {
    project: Project;
    failure: string | null;
}

/** A project that the AI engine is still writing, or failed to write. */
export function UnwrittenPage({ project, failure }: UnwrittenPageProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const writing = useAiIsWriting(project.id, 'script');
    const start = useTask((engine: Engine) => startScript(project, engine, project.id));
    const problem = isProblem(failure) ? failure : 'interrupted';

    return (
        <Screen>
            <BackBar onBack={openProjects} />
            <Text
                role="heading"
                language={titleLanguage(project)}
                numberOfLines={2}
                style={tw`bold px-4 pt-2 text-title`}>
                {project.title}
            </Text>
            {writing ? (
                <EmptyState
                    icon="spinner"
                    title={t('script.writing')}
                    hint={t('script.writingHint')}>
                    <Button
                        label={t('actions.cancel')}
                        onPress={() => cancelRequests(project.id)}
                    />
                </EmptyState>
            ) : (
                <EmptyState
                    icon="alert-circle-outline"
                    title={t(`errors.${problem}`)}
                    hint={t('script.failedHint')}>
                    <Button
                        large
                        look="accent"
                        label={t('actions.useInstant')}
                        onPress={() => start.run('instant')}
                    />
                    <Button label={t('actions.retry')} onPress={() => start.run('ai')} />
                    <Button
                        label={t('script.editOptions')}
                        onPress={() => router.navigate(`/script/${project.id}/options`)}
                    />
                    {isFixedInSettings(problem) && (
                        <Button label={t('actions.openSettings')} onPress={openSettings} />
                    )}
                </EmptyState>
            )}
        </Screen>
    );
}
