import { setStringAsync } from 'expo-clipboard';

import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

export function useCopy(): (text: string) => Promise<void> {
    const { t } = useTranslation();
    const toast = useToast();
    return async (text) => {
        if (await setStringAsync(text).catch(() => false))
            toast.show({ message: t('script.copied') });
        else toast.showProblem('copy-failed');
    };
}
