import { z } from 'zod/v3';

import { AiError, InvalidReply } from '../errors';
import { MAX_OUTPUT_TOKENS, type Adapter } from './adapter';

const part = z.object({ text: z.string(), thought: z.boolean() }).partial();
const candidate = z.object({
    finishReason: z.string().default(''),
    content: z.object({ parts: z.array(part).default([]) }).default({}),
});
const response = z.object({
    promptFeedback: z.object({ blockReason: z.string().optional() }).optional(),
    candidates: z.array(candidate).default([]),
});

const BLOCKED = ['SAFETY', 'RECITATION', 'BLOCKLIST', 'PROHIBITED_CONTENT', 'SPII', 'ESCALATION'];
const UNFINISHED = ['MAX_TOKENS', 'CONTINUATION'];

export const gemini: Adapter = {
    request: ({ address, model, key }, { system, user, schema }, basic) => ({
        // Google's model list gives each id with this prefix.
        url: `${address}/models/${encodeURIComponent(model.replace(/^models\//, ''))}:generateContent`,
        headers: { 'x-goog-api-key': key },
        body: {
            systemInstruction: { parts: [{ text: system }] },
            contents: [{ role: 'user', parts: [{ text: user }] }],
            generationConfig: {
                maxOutputTokens: MAX_OUTPUT_TOKENS,
                responseMimeType: 'application/json',
                responseJsonSchema: schema,
                ...(basic ? {} : { thinkingConfig: { thinkingLevel: 'LOW' } }),
            },
        },
    }),

    text(body) {
        const reply = response.safeParse(body).data;
        const first = reply?.candidates[0];
        if (reply?.promptFeedback?.blockReason || BLOCKED.includes(first?.finishReason ?? '')) {
            throw new AiError('refused');
        }
        if (!first || UNFINISHED.includes(first.finishReason)) throw new InvalidReply();
        return first.content.parts.map(({ text, thought }) => (thought ? '' : text)).join('');
    },
};
