import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { returnToScript } from '@/lib/navigation';
import { guardOtherExits } from '@/services/exits';
import { ask } from '@/stores/prompts';

import { useTranslation } from './useTranslation';

/**
 * Asks before the back gesture or button throws away unsaved changes. Returns the way back to the
 * script that does not ask, for Save and Cancel.
 */
export function useLeaveGuard(unsaved: boolean): (projectId: string) => void {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const allowed = useRef(false);

    usePreventRemove(unsaved, async ({ data }) => {
        const confirmed =
            allowed.current ||
            (await ask({
                title: t('editor.discardTitle'),
                message: t('editor.discardMessage'),
                choices: [{ value: true, label: t('editor.discard'), destructive: true }],
                dismissLabel: t('editor.keepEditing'),
            }));
        if (confirmed) navigation.dispatch(data.action);
    });
    useEffect(
        () => (unsaved ? guardOtherExits(() => navigation.goBack()) : undefined),
        [unsaved, navigation],
    );

    return (projectId) => {
        allowed.current = true;
        returnToScript(projectId);
    };
}
