import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslation } from '@/hooks/useTranslation';
import type { Problem } from '@/locales/keys';

interface FailureProps {
    problem: Problem;
    onRetry: () => void;
}

/** Stands in for a screen that could not be shown. */
export function Failure({ problem, onRetry }: FailureProps): ReactNode {
    const { t } = useTranslation();
    const hasAdvice = problem === 'database-in-use' || problem === 'database-newer';
    return (
        <EmptyState
            icon="alert-circle-outline"
            title={t(`errors.${problem}`)}
            hint={t(hasAdvice ? `advice.${problem}` : 'advice.nothingLost')}>
            <Button large look="accent" label={t('actions.retry')} onPress={onRetry} />
        </EmptyState>
    );
}
