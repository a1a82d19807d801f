import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { openProjects } from '@/lib/navigation';

export function NotFound({ problem }: { problem: 'project-missing' | 'page-missing' }): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen>
            <EmptyState
                icon="help-circle-outline"
                title={t(`errors.${problem}`)}
                hint={t('advice.missing')}>
                <Button
                    large
                    look="accent"
                    label={t('actions.openProjects')}
                    onPress={openProjects}
                />
            </EmptyState>
        </Screen>
    );
}
