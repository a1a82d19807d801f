import { cleanKey } from '@/domain/aiKeys';
import { addressOf, modelOf, type AiConnection, type AiProviderId } from '@/domain/aiProviders';
import { parseJson } from '@/domain/json';
import type { ScriptRequest } from '@/domain/options';
import type { RequestKind } from '@/domain/script';

import type { Adapter, Endpoint } from './adapters/adapter';
import { anthropic } from './adapters/anthropic';
import { compatible, deepseek, openai } from './adapters/chatCompletions';
import { gemini } from './adapters/gemini';
import { AiError, InvalidReply } from './errors';
import { failureOf } from './failures';
import { postJson, type Transport } from './http';
import { findJson } from './json';
import { buildPrompt, type Prompt, type PromptContext } from './prompt';
import { readSectionJson, type SectionJson } from './scriptJson';

export interface AiProvider {
    generate<Kind extends RequestKind>(
        sectionKind: Kind,
        options: ScriptRequest,
        context: PromptContext,
    ): Promise<SectionJson<Kind>>;
}

const ADAPTERS: Record<AiProviderId, Adapter> = { openai, anthropic, gemini, deepseek, compatible };

/** A shorter key is a local server's stand-in, such as "ollama", which a script may well say. */
const SHORTEST_SECRET = 12;

function endpointOf(connection: AiConnection): Endpoint {
    const address = addressOf(connection);
    const key = cleanKey(connection.key);
    if (address === null) throw new AiError('bad-address');
    if (key === '') throw new AiError('no-key');
    // No header can carry such a key, and fetch would fail as if the phone were offline.
    if (/[^!-~]/.test(key)) throw new AiError('key-rejected');
    return { address, key, model: modelOf(connection) };
}

export function createProvider(connection: AiConnection, transport: Transport): AiProvider {
    const adapter = ADAPTERS[connection.provider];
    const endpoint = endpointOf(connection);
    let basic = false;

    async function complete(prompt: Prompt): Promise<string> {
        const reply = await postJson(adapter.request(endpoint, prompt, basic), transport);
        const body = parseJson(reply.text);
        const failure = failureOf(reply, body);
        if (failure === null) return adapter.text(body);
        // The user may name any model, and an older or local one refuses some of the fields.
        const mayBeTheFields = failure === 'provider-failed' && [400, 422].includes(reply.status);
        if (basic || !mayBeTheFields) throw new AiError(failure);
        basic = true;
        return complete(prompt);
    }

    return {
        async generate(sectionKind, options, context) {
            const text = await complete(buildPrompt(sectionKind, options, context));
            const json = readSectionJson(sectionKind, findJson(text));
            // A key echoed into a script would be saved and exported with it.
            const isSecret = endpoint.key.length >= SHORTEST_SECRET;
            if (isSecret && JSON.stringify(json).includes(endpoint.key)) throw new InvalidReply();
            return json;
        },
    };
}
