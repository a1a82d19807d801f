import { bindKey, keyFor, type BoundKey, type KeyLookup } from '@/domain/aiKeys';
import type { AiTarget } from '@/domain/aiProviders';

// A browser has no secure store, so the key stays in memory until the tab closes or reloads.
let saved: BoundKey | null = null;

export const KEY_STORE_PERSISTS: boolean = false;

export async function readKey(target: AiTarget): Promise<KeyLookup> {
    return { key: keyFor(target, saved), unreadable: false };
}

export async function saveKey(target: AiTarget, typed: string): Promise<void> {
    saved = bindKey(target, typed);
}

export async function removeKey(): Promise<void> {
    saved = null;
}
