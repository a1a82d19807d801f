import { addressOf, narrow, type AiProviderId, type AiTarget } from './aiProviders';

/** A pasted key without the spaces, line breaks, quotes or "Bearer" that came along. */
export function cleanKey(typed: string): string {
    return narrow(typed)
        .replace(/["'`“”‘’]/g, '')
        .replace(/^ ?bearer /i, '')
        .replace(/ /g, '');
}

/** What may be shown and stored of a key. A short one gives away half at most. */
export function keyLast4(key: string): string {
    return key.slice(Math.max(key.length - 4, Math.ceil(key.length / 2))).padStart(4, '•');
}

/** A key with the one place that it may be sent to. */
export interface BoundKey {
    provider: AiProviderId;
    address: string;
    key: string;
}

export interface KeyLookup {
    /** Null when no key was saved for this target, or the store is unreadable. */
    key: string | null;
    unreadable: boolean;
}

/** Throws on an empty key or a bad address, which the form checks first. */
export function bindKey(target: AiTarget, typed: string): BoundKey {
    const address = addressOf(target);
    const key = cleanKey(typed);
    if (address === null) throw new Error('A key cannot be saved without a valid address.');
    if (key === '') throw new Error('An empty key cannot be saved.');
    return { provider: target.provider, address, key };
}

export function keyFor(target: AiTarget, saved: BoundKey | null): string | null {
    const belongs = saved?.provider === target.provider && saved.address === addressOf(target);
    return belongs ? saved.key : null;
}
