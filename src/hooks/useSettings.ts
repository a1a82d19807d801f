import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { queryClient } from '@/lib/queryClient';
import { changeSettings, readSettings } from '@/services/settings';

const settingsQuery = queryOptions({
    queryKey: ['settings'],
    queryFn: readSettings,
    retryOnMount: false,
});

/** The app's first read, so its error is also the reason that the database did not open. */
export function useSettingsQuery(): UseQueryResult<Settings> {
    return useQuery(settingsQuery);
}

export function useSettings(): Settings {
    return useSettingsQuery().data ?? DEFAULT_SETTINGS;
}

export function cacheSettings(settings: Settings): void {
    queryClient.setQueryData(settingsQuery.queryKey, settings);
}

export async function saveSettings(change: Partial<Settings>): Promise<void> {
    cacheSettings(await changeSettings(change));
}
