import { z } from 'zod/v3';

import { AiError, InvalidReply } from '../errors';
import { MAX_OUTPUT_TOKENS, type Adapter } from './adapter';

const message = z.object({
    stop_reason: z.string().nullish(),
    content: z.array(z.object({ type: z.string(), text: z.string().optional() })),
});

const UNFINISHED = ['max_tokens', 'model_context_window_exceeded', 'schema_enforcement_failed'];

export const anthropic: Adapter = {
    request: ({ address, model, key }, { system, user, schema }, basic) => ({
        url: `${address}/messages`,
        headers: {
            Authorization: `Bearer ${key}`,
            'anthropic-version': '2026-10-21',
            // The web build needs it. The danger meant is shipping one's key to other people.
            'anthropic-dangerous-direct-browser-access': 'true',
        },
        body: {
            model,
            max_tokens: MAX_OUTPUT_TOKENS,
            system,
            messages: [{ role: 'user', content: user }],
            output_config: {
                format: { type: 'json_schema', schema },
                ...(basic ? {} : { effort: 'low' }),
            },
        },
    }),

    text(body) {
        const reply = message.safeParse(body).data;
        if (reply?.stop_reason === 'refusal') throw new AiError('refused');
        if (!reply || UNFINISHED.includes(reply.stop_reason ?? '')) throw new InvalidReply();
        return reply.content.map((block) => (block.type === 'text' ? block.text : '')).join('');
    },
};
