import { z } from 'zod/v3';

import { AiError, InvalidReply } from '../errors';
import type { JsonSchema } from '../schema';
import { MAX_OUTPUT_TOKENS, type Adapter } from './adapter';

const text = z.string().nullish();
const completion = z.object({
    choices: z.array(
        z.object({
            finish_reason: text,
            message: z.object({ content: text, refusal: text }).default({}),
        }),
    ),
});

function chatCompletions(ownFields: (schema: JsonSchema, basic: boolean) => object): Adapter {
    return {
        request: ({ address, model, key }, { system, user, schema }, basic) => ({
            // The path goes before a query, such as Azure's ?api-version.
            url: address.replace(/\?|$/, '/chat/completions$&'),
            headers: { Authorization: `Bearer ${key}` },
            body: {
                model,
                messages: [
                    { role: 'system', content: system },
                    { role: 'user', content: user },
                ],
                ...ownFields(schema, basic),
            },
        }),

        text(body) {
            const choice = completion.safeParse(body).data?.choices[0];
            if (!choice || choice.finish_reason === 'length') throw new InvalidReply();
            if (choice.message.refusal || choice.finish_reason === 'content_filter') {
                throw new AiError('refused');
            }
            if (choice.finish_reason === 'insufficient_system_resource') throw new AiError('busy');
            return choice.message.content ?? '';
        },
    };
}

function strictFormat(schema: JsonSchema): object {
    return { type: 'json_schema', json_schema: { name: 'script', strict: true, schema } };
}

export const openai = chatCompletions((schema, basic) => ({
    max_completion_tokens: MAX_OUTPUT_TOKENS,
    response_format: strictFormat(schema),
    store: false,
    ...(basic ? {} : { reasoning_effort: 'low' }),
}));

export const deepseek = chatCompletions((_, basic) => ({
    max_tokens: MAX_OUTPUT_TOKENS,
    // DeepSeek refuses a schema here, and reads it from the prompt.
    response_format: { type: 'json_object' },
    ...(basic ? {} : { thinking: { type: 'disabled' } }),
}));

export const compatible = chatCompletions((schema, basic) => ({
    stream: false,
    ...(basic
        ? {}
        : {
              max_tokens: MAX_OUTPUT_TOKENS,
              response_format: strictFormat(schema),
              reasoning_effort: 'none',
          }),
}));
