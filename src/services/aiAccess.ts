import { getNetworkStateAsync } from 'expo-network';

import { AiError, testConnection } from '@/ai';
import { cleanKey, keyLast4 } from '@/domain/aiKeys';
import { isOutOfReach, type AiConnection } from '@/domain/aiProviders';
import { aiTargetOf, type Settings } from '@/domain/settings';

import { readKey, removeKey, saveKey } from './keyStore';
import { changeSettings, readSettings } from './settings';

/** What a request needs. Fails before anything is sent when there is no key or no network. */
export async function connectToAi(): Promise<AiConnection> {
    const settings = await readSettings();
    const target = aiTargetOf(settings);
    const { key } = await readKey(target);
    if (key === null) throw new AiError('no-key');
    if (isOutOfReach(target, await getNetworkStateAsync())) throw new AiError('offline');
    return { ...target, model: settings.aiModel, key };
}

export async function keepKey(typed: string): Promise<Settings> {
    await saveKey(aiTargetOf(await readSettings()), typed);
    return changeSettings({ keyLast4: keyLast4(cleanKey(typed)) });
}

export async function forgetKey(): Promise<Settings> {
    await removeKey();
    return changeSettings({ keyLast4: null, defaultEngine: 'instant' });
}

export async function testKey(): Promise<void> {
    await testConnection(await connectToAi(), { fetch });
}
