import { toSingleLine } from './text';

export const AI_PROVIDERS = ['openai', 'anthropic', 'gemini', 'deepseek', 'compatible'] as const;
export type AiProviderId = (typeof AI_PROVIDERS)[number];

interface ProviderPreset {
    /** The maker's own name. Null where the interface has to describe it. */
    name: string | null;
    /** Null where the user gives the address. */
    baseUrl: string | null;
    /** Empty where the user has to name one. */
    defaultModel: string;
}

export const PROVIDER_PRESETS: Record<AiProviderId, ProviderPreset> = {
    openai: { name: 'OpenAI', baseUrl: 'https://api.openai.com/v1', defaultModel: 'gpt-6-luna' },
    anthropic: {
        name: 'Anthropic',
        baseUrl: 'https://api.anthropic.com/v1',
        defaultModel: 'claude-haiku-5-5',
    },
    gemini: {
        name: 'Gemini',
        baseUrl: 'https://generativelanguage.googleapis.com/v1beta',
        defaultModel: 'gemini-flash-lite-latest',
    },
    deepseek: {
        name: 'DeepSeek',
        baseUrl: 'https://api.deepseek.com',
        defaultModel: 'deepseek-flash',
    },
    compatible: { name: null, baseUrl: null, defaultModel: '' },
};

/** Where requests go, and so what a key is saved for. */
export interface AiTarget {
    provider: AiProviderId;
    /** As typed. Read for `compatible` only. */
    baseUrl?: string | null;
}

export interface AiConnection extends AiTarget {
    /** As typed. Left empty, it is the provider's default. */
    model?: string | null;
    key: string;
}

/** Keys, addresses and model ids are ASCII, whatever width the keyboard typed them in. */
export function narrow(typed: string): string {
    return toSingleLine(typed.normalize('NFKC'));
}

function parseUrl(typed: string): URL | null {
    try {
        return new URL(narrow(typed));
    } catch {
        return null;
    }
}

function isLoopback(url: URL): boolean {
    return /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(url.hostname);
}

/** A typed address in its one spelling. Null unless it is https, or http on loopback. */
export function cleanAddress(typed: string): string | null {
    const url = parseUrl(typed);
    if (!url || url.username || url.password) return null;
    if (url.protocol !== 'https:' && !(url.protocol === 'http:' && isLoopback(url))) return null;
    // Providers' docs show the whole endpoint as often as its base.
    const path = url.pathname.replace(/(\/chat\/completions)?\/*$/, '');
    return `${url.protocol}//${url.host.toLowerCase()}${path}${url.search}`;
}

/** Null when the typed address breaks the rule. */
export function addressOf({ provider, baseUrl }: AiTarget): string | null {
    return PROVIDER_PRESETS[provider].baseUrl ?? cleanAddress(baseUrl ?? '');
}

/** True when the device is known to be offline, unless the server is on the device itself. */
export function isOutOfReach(target: AiTarget, network: { isConnected?: boolean }): boolean {
    if (network.isConnected !== false) return false;
    const address = addressOf(target);
    return address === null || !isLoopback(new URL(address));
}

export function modelOf({ provider, model }: Omit<AiConnection, 'key'>): string {
    return narrow(model ?? '') || PROVIDER_PRESETS[provider].defaultModel;
}
