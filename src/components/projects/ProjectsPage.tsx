import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Failure } from '@/components/shell/Failure';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenTitle } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { useProjectList } from '@/hooks/useProjects';
import { useTranslation } from '@/hooks/useTranslation';

import { ProjectList } from './ProjectList';

export function ProjectsPage(): ReactNode {
    const { t } = useTranslation();
    const { data: projects, isError, refetch } = useProjectList();
    return (
        <Screen>
            <ScreenTitle>{t('projects.title')}</ScreenTitle>
            {isError && <Failure problem="database-unreadable" onRetry={refetch} />}
            {projects && projects.length > 0 && <ProjectList projects={projects} />}
            {projects?.length === 0 && (
                <EmptyState
                    icon="film-outline"
                    title={t('projects.emptyTitle')}
                    hint={t('projects.emptyHint')}>
                    <Button
                        large
                        look="accent"
                        label={t('newScript.title')}
                        onPress={() => router.navigate('/new')}
                    />
                </EmptyState>
            )}
        </Screen>
    );
}
