import { z } from 'zod/v3';

import { bearerKey, portableSchema, type Dialect, type RawReply } from './dialect';

const STOP_REASONS = {
    finished: 'end_turn',
    truncated: 'max_tokens',
    refused: 'refusal',
    unknown: 'something_new',
};

function error(status: number, type: string, message: string): RawReply {
    return { status, body: { type: 'error', error: { type, message }, request_id: 'req_fake' } };
}

export const anthropic: Dialect = {
    key: bearerKey,

    checkHeaders(headers) {
        if (headers.origin && headers['anthropic-dangerous-direct-browser-access'] !== 'true') {
            return error(401, 'authentication_error', 'CORS requests need the browser header.');
        }
        if (headers['anthropic-version'] === '2026-10-21') return undefined;
        return error(400, 'invalid_request_error', 'anthropic-version: header is required');
    },

    userMessage: z
        .strictObject({
            model: z.string().min(1),
            max_tokens: z.number().int(),
            system: z.string(),
            messages: z.tuple([z.strictObject({ role: z.literal('user'), content: z.string() })]),
            output_config: z.strictObject({
                format: z.strictObject({ type: z.literal('json_schema'), schema: portableSchema }),
                effort: z.enum(['low', 'medium', 'high']).optional(),
            }),
        })
        .transform((body) => body.messages[0].content),

    reply: (text, ending) => ({
        type: 'message',
        role: 'assistant',
        content: [
            { type: 'thinking', thinking: 'A draft: {"hook": null}', signature: 'fake' },
            { type: 'text', text },
        ],
        stop_reason: STOP_REASONS[ending],
    }),

    failures: (detail) => ({
        'bad-key': error(401, 'authentication_error', `Invalid key. ${detail}`),
        'rate-limit': error(429, 'rate_limit_error', `Rate limited. ${detail}`),
        'no-credit': error(
            400,
            'invalid_request_error',
            `Your credit balance is too low. ${detail}`,
        ),
        overloaded: error(529, 'overloaded_error', `Overloaded. ${detail}`),
        'unknown-model': error(404, 'not_found_error', `model: unknown. ${detail}`),
        region: error(403, 'forbidden', `Request not allowed. ${detail}`),
        'bad-request': error(400, 'invalid_request_error', detail),
    }),
};
