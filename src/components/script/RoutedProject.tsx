import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { Failure } from '@/components/shell/Failure';
import { NotFound } from '@/components/shell/NotFound';
import { BackBar } from '@/components/ui/BackBar';
import { Screen } from '@/components/ui/Screen';
import type { ProjectRecord } from '@/domain/project';
import { useProject } from '@/hooks/useProjects';
import { openProjects } from '@/lib/navigation';
import { problemOf } from '@/services/problems';

/** Loads the project that the route names, or says why it cannot. */
export function RoutedProject({
    children,
}: {
    children: (record: ProjectRecord) => ReactNode;
}): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { data: record, error, refetch } = useProject(id);
    if (record) return <Fragment key={id}>{children(record)}</Fragment>;

    const problem = error && problemOf(error, 'database-unreadable');
    if (problem === 'project-missing') return <NotFound problem={problem} />;
    return (
        <Screen>
            <BackBar onBack={openProjects} />
            {problem && <Failure problem={problem} onRetry={refetch} />}
        </Screen>
    );
}
