import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useSettings } from '@/hooks/useSettings';
import { useTranslation } from '@/hooks/useTranslation';
import { openScript } from '@/lib/navigation';
import { clearSentIdea, useNewScriptStore, changeNewScript } from '@/stores/newScript';

import { ScriptForm } from './ScriptForm';

function showScript(id: string): void {
    openScript(id);
    clearSentIdea();
}

export function NewScriptPage(): ReactNode {
    const { language } = useTranslation();
    const settings = useSettings();
    const chosen = useNewScriptStore();
    const options = {
        platform: settings.defaultPlatform,
        lengthSec: settings.defaultLengthSec,
        engine: settings.defaultEngine,
        language,
        ...chosen,
    };
    return (
        <Screen>
            <ScriptForm options={options} onChange={changeNewScript} onStarted={showScript} />
        </Screen>
    );
}
