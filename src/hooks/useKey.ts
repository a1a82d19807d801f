import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { aiTargetOf, type Settings } from '@/domain/settings';
import { queryClient } from '@/lib/queryClient';
import { forgetKey, keepKey, testKey } from '@/services/aiAccess';
import { readKey } from '@/services/keyStore';

import { cacheSettings, useSettings } from './useSettings';
import { useTask, type Task } from './useTask';

type KeyState = 'saved' | 'absent' | 'unreadable';

/** Whether there is a key for the chosen provider. The key itself never enters the cache. */
export function useKeyState(): KeyState {
    const target = aiTargetOf(useSettings());
    const { data } = useQuery({
        queryKey: ['key', target],
        queryFn: async (): Promise<KeyState> => {
            const { key, unreadable } = await readKey(target);
            if (unreadable) return 'unreadable';
            return key === null ? 'absent' : 'saved';
        },
        staleTime: 0,
    });
    return data ?? 'absent';
}

async function showKeyChange(settings: Settings): Promise<void> {
    cacheSettings(settings);
    await queryClient.resetQueries({ queryKey: ['key'] });
}

export function useKeyTasks(): { save: Task<[typed: string]>; remove: Task } {
    return {
        save: useTask((typed: string) => keepKey(typed).then(showKeyChange), 'key-store-failed'),
        remove: useTask(() => forgetKey().then(showKeyChange), 'key-store-failed'),
    };
}

export function useKeyTest(): UseMutationResult<void, Error, void> {
    return useMutation({ mutationFn: testKey });
}
