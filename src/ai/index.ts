import type { AiConnection } from '@/domain/aiProviders';
import { DEFAULT_STYLE, DEFAULT_VIDEO_TYPE, type ScriptRequest } from '@/domain/options';
import type { Script, SectionKind } from '@/domain/script';

import { assembleScript, assembleSection } from './assemble';
import { withDeadline } from './deadline';
import { InvalidReply } from './errors';
import type { Transport } from './http';
import { createProvider, type AiProvider } from './provider';

export { AiError } from './errors';
export { toScriptJson, type ScriptJson } from './scriptJson';

/** An invalid reply gets one more try, within the same deadline. */
function ask<T>(
    connection: AiConnection,
    { fetch, signal: cancel }: Transport,
    attempt: (provider: AiProvider, mistake?: string) => Promise<T>,
): Promise<T> {
    return withDeadline(cancel, async (signal) => {
        const provider = createProvider(connection, { fetch, signal });
        try {
            return await attempt(provider);
        } catch (error) {
            if (!(error instanceof InvalidReply)) throw error;
            return attempt(provider, error.mistake);
        }
    });
}

export function writeScript(
    request: ScriptRequest,
    connection: AiConnection,
    transport: Transport,
): Promise<Script> {
    return ask(connection, transport, async (provider, mistake) =>
        assembleScript(request, await provider.generate('script', request, { mistake })),
    );
}

/** The script with one section written anew and the other seven as they are. */
export async function rewriteSection(
    kind: SectionKind,
    script: Script,
    connection: AiConnection,
    transport: Transport,
): Promise<Script> {
    // Without scenes there is nothing to shoot, and so nothing worth paying for.
    if (kind === 'shots' && script.scenes.length === 0) return script;
    return ask(connection, transport, async (provider, mistake) => {
        const reply = await provider.generate(kind, script.request, { script, mistake });
        return assembleSection(kind, script, reply);
    });
}

const TEST_REQUEST: ScriptRequest = {
    idea: 'Making a cup of tea',
    templateId: null,
    videoType: DEFAULT_VIDEO_TYPE,
    lengthSec: 15,
    platform: 'tiktok',
    style: DEFAULT_STYLE,
    language: 'en',
};

/** A tiny real generation: listing models would pass with no credit or a wrong model id. */
export async function testConnection(
    connection: AiConnection,
    transport: Transport,
): Promise<void> {
    await ask(connection, transport, (provider, mistake) =>
        provider.generate('hashtags', TEST_REQUEST, { mistake }),
    );
}
