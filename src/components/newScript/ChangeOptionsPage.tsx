import { useState, type ReactNode } from 'react';

import { BackBar } from '@/components/ui/BackBar';
import { HomeBarSpace, Screen } from '@/components/ui/Screen';
import { requestOf, type Project } from '@/domain/project';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { returnToScript } from '@/lib/navigation';
import type { ScriptOptions } from '@/stores/newScript';

import { ScriptForm } from './ScriptForm';

/** New script, pre-filled. It makes a new project from a ready one and reuses a failed one. */
export function ChangeOptionsPage({ project }: { project: Project }): ReactNode {
    const [options, setOptions] = useState<ScriptOptions>({
        ...requestOf(project),
        engine: project.engine,
    });
    const leaveTo = useLeaveGuard(options.idea !== project.idea);
    return (
        <Screen>
            <BackBar onBack={() => returnToScript(project.id)} />
            <ScriptForm
                options={options}
                onChange={(change) => setOptions((current) => ({ ...current, ...change }))}
                failedId={project.status === 'ready' ? undefined : project.id}
                onStarted={leaveTo}
            />
            <HomeBarSpace />
        </Screen>
    );
}
