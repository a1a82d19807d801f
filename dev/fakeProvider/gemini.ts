import { z } from 'zod/v3';

import { portableSchema, type Dialect, type RawReply } from './dialect';

const FINISH_REASONS = {
    finished: 'STOP',
    truncated: 'MAX_TOKENS',
    refused: 'SAFETY',
    unknown: 'SOMETHING_NEW',
};

const parts = z.tuple([z.strictObject({ text: z.string() })]);

function error(code: number, status: string, message: string, reason?: string): RawReply {
    const details = reason && [{ '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason }];
    return { status: code, body: { error: { code, message, status, details } } };
}

export const gemini: Dialect = {
    key: (headers) => headers['x-goog-api-key']?.toString(),

    userMessage: z
        .strictObject({
            systemInstruction: z.strictObject({ parts }),
            contents: z.tuple([z.strictObject({ role: z.literal('user'), parts })]),
            generationConfig: z.strictObject({
                maxOutputTokens: z.number().int(),
                responseMimeType: z.literal('application/json'),
                responseJsonSchema: portableSchema,
                thinkingConfig: z
                    .strictObject({ thinkingLevel: z.enum(['LOW', 'MEDIUM', 'HIGH']) })
                    .optional(),
            }),
        })
        .transform((body) => body.contents[0].parts[0].text),

    reply(text, ending) {
        const thought = { text: 'A draft: {"hook": null}', thought: true };
        const content = { role: 'model', parts: [thought, { text }] };
        const finishReason = FINISH_REASONS[ending];
        return { candidates: [text === '' ? { finishReason } : { content, finishReason }] };
    },

    failures: (detail) => ({
        'bad-key': error(
            400,
            'INVALID_ARGUMENT',
            `API key not valid. ${detail}`,
            'API_KEY_INVALID',
        ),
        'rate-limit': error(429, 'RESOURCE_EXHAUSTED', `Quota exceeded. ${detail}`),
        'no-credit': error(402, 'RESOURCE_EXHAUSTED', `Payment required. ${detail}`),
        overloaded: error(503, 'UNAVAILABLE', `The model is overloaded. ${detail}`),
        'unknown-model': error(404, 'NOT_FOUND', `No such model. ${detail}`),
        region: error(400, 'FAILED_PRECONDITION', `User location is not supported. ${detail}`),
        'bad-request': error(400, 'INVALID_ARGUMENT', detail),
    }),
};
