import { useNetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';

import { isOutOfReach } from '@/domain/aiProviders';
import type { RequestKind } from '@/domain/script';
import { aiTargetOf } from '@/domain/settings';
import { isRunning, watchRequests } from '@/services/runningRequests';

import { useKeyState } from './useKey';
import { useSettings } from './useSettings';

export type AiObstacle = 'no-key' | 'offline';

/** Why the AI engine cannot run now, or null when it can. */
export function useAiObstacle(): AiObstacle | null {
    const target = aiTargetOf(useSettings());
    const keyState = useKeyState();
    const network = useNetworkState();
    if (keyState !== 'saved') return 'no-key';
    return isOutOfReach(target, network) ? 'offline' : null;
}

export function useAiIsWriting(projectId: string, subject: RequestKind): boolean {
    return useSyncExternalStore(watchRequests, () => isRunning(projectId, subject));
}
