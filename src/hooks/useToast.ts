import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Problem } from '@/locales/keys';

import { useTranslation } from './useTranslation';

export interface ToastContent {
    message: string;
    failed?: boolean;
    action?: { label: string; onPress: () => void };
}

const GLANCE_MS = 2000;
const READ_MS = 6000;

function show(content: ToastContent): void {
    Toast.show({
        props: content,
        visibilityTime: content.action || content.failed ? READ_MS : GLANCE_MS,
    });
    AccessibilityInfo.announceForAccessibility(content.message);
}

interface Toaster {
    show: (content: ToastContent) => void;
    showProblem: (problem: Problem) => void;
}

export function useToast(): Toaster {
    const { t } = useTranslation();
    return {
        show,
        showProblem: (problem) => show({ message: t(`errors.${problem}`), failed: true }),
    };
}
