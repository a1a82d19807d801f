import * as SecureStore from 'expo-secure-store';

import { bindKey, keyFor, type BoundKey, type KeyLookup } from '@/domain/aiKeys';
import type { AiTarget } from '@/domain/aiProviders';

const ITEM = 'ai-key';
// Without this, iOS carries the item to the user's next phone.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** False where a key lasts only until the app is closed. */
export const KEY_STORE_PERSISTS: boolean = true;

export async function readKey(target: AiTarget): Promise<KeyLookup> {
    try {
        const stored = await SecureStore.getItemAsync(ITEM, OPTIONS);
        const saved = stored ? (JSON.parse(stored) as BoundKey) : null;
        return { key: keyFor(target, saved), unreadable: false };
    } catch {
        return { key: null, unreadable: true };
    }
}

/** One key is kept: this replaces any other, whichever provider it was for. */
export async function saveKey(target: AiTarget, typed: string): Promise<void> {
    await SecureStore.setItemAsync(ITEM, JSON.stringify(bindKey(target, typed)), OPTIONS);
}

export async function removeKey(): Promise<void> {
    await SecureStore.deleteItemAsync(ITEM, OPTIONS);
}
