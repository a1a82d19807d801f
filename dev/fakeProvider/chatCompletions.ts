import { z } from 'zod/v3';

import { bearerKey, portableSchema, type Dialect, type RawReply } from './dialect';

const FINISH_REASONS = {
    finished: 'stop',
    truncated: 'length',
    refused: 'content_filter',
    unknown: 'something_new',
};
const INVALID = 'invalid_request_error';

const conversation = z.strictObject({
    model: z.string(),
    messages: z.tuple([
        // JSON mode is refused unless the prompt has this word.
        z.strictObject({ role: z.literal('system'), content: z.string().includes('json') }),
        z.strictObject({ role: z.literal('user'), content: z.string() }),
    ]),
});

const schemaFormat = z.strictObject({
    type: z.literal('json_schema'),
    json_schema: z.strictObject({
        name: z.string(),
        strict: z.literal(true),
        schema: portableSchema,
    }),
});
const effort = z.enum(['none', 'low', 'medium', 'high']).optional();

function lastMessage(body: z.output<typeof conversation>): string {
    return body.messages[1].content;
}

function error(status: number, type: string, code: string | null, message: string): RawReply {
    return { status, body: { error: { message, type, param: null, code } } };
}

export const openai: Dialect = {
    key: bearerKey,

    userMessage: conversation
        .extend({
            max_completion_tokens: z.number().int(),
            response_format: schemaFormat,
            store: z.literal(false),
            reasoning_effort: effort,
        })
        .transform(lastMessage),

    reply: (text, ending) => ({
        object: 'chat.completion',
        choices: [
            {
                index: 0,
                message: { role: 'assistant', content: text || null, refusal: null },
                finish_reason: FINISH_REASONS[ending],
            },
        ],
    }),

    failures: (detail) => ({
        'bad-key': error(401, INVALID, 'invalid_api_key', `Incorrect API key. ${detail}`),
        'rate-limit': error(429, 'requests', 'rate_limit_exceeded', detail),
        'no-credit': error(429, 'insufficient_quota', 'insufficient_quota', detail),
        overloaded: error(503, 'server_error', 'server_is_overloaded', detail),
        'unknown-model': error(404, INVALID, 'model_not_found', detail),
        region: error(403, 'request_forbidden', 'unsupported_country_region_territory', detail),
        'bad-request': error(400, INVALID, null, detail),
    }),
};

export const deepseek: Dialect = {
    ...openai,

    userMessage: conversation
        .extend({
            max_tokens: z.number().int(),
            response_format: z.strictObject({ type: z.literal('json_object') }),
            thinking: z.strictObject({ type: z.enum(['enabled', 'disabled']) }).optional(),
        })
        .transform(lastMessage),

    failures: (detail) => ({
        ...openai.failures(detail),
        'bad-key': error(401, 'authentication_error', INVALID, detail),
        'no-credit': error(402, 'unknown_error', INVALID, `Insufficient Balance. ${detail}`),
        'unknown-model': error(400, INVALID, INVALID, `Model Not Exist. ${detail}`),
    }),
};

export const compatible: Dialect = {
    ...openai,

    userMessage: conversation
        .extend({
            stream: z.literal(false),
            max_tokens: z.number().int().optional(),
            response_format: schemaFormat.optional(),
            reasoning_effort: effort,
        })
        .transform(lastMessage),
};
