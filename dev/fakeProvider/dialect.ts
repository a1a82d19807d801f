import type { IncomingHttpHeaders } from 'node:http';

import { z } from 'zod/v3';

export const FAILURES = [
    'bad-key',
    'rate-limit',
    'no-credit',
    'overloaded',
    'unknown-model',
    'region',
    'bad-request',
] as const;

export type Failure = (typeof FAILURES)[number];
export type Ending = 'finished' | 'truncated' | 'refused' | 'unknown';

export interface RawReply {
    status: number;
    /** A string is sent as it is, anything else as JSON. */
    body: unknown;
    headers?: Record<string, string>;
}

/** One provider's side of the wire. */
export interface Dialect {
    key(headers: IncomingHttpHeaders): string | undefined;
    /** Refuses a request for its other headers. */
    checkHeaders?(headers: IncomingHttpHeaders): RawReply | undefined;
    /** Takes only a body that the provider would, and gives its user message. */
    userMessage: z.ZodType<string, z.ZodTypeDef, unknown>;
    reply(text: string, ending: Ending): object;
    /** `detail` goes into each message, the way that real providers echo a key. */
    failures(detail: string): Record<Failure, RawReply>;
}

export function bearerKey(headers: IncomingHttpHeaders): string | undefined {
    return /^Bearer (\S+)$/.exec(headers.authorization ?? '')?.[1];
}

/** A JSON schema that OpenAI, Anthropic and Gemini all take. */
export const portableSchema: z.ZodTypeAny = z.lazy(() =>
    z.union([
        z
            .strictObject({
                type: z.literal('object'),
                properties: z.record(portableSchema),
                required: z.array(z.string()),
                additionalProperties: z.literal(false),
            })
            .refine(({ properties, required }) =>
                Object.keys(properties).every((name) => required.includes(name)),
            ),
        z.strictObject({ type: z.literal('array'), items: portableSchema }),
        z.strictObject({ type: z.literal('string'), enum: z.array(z.string()).optional() }),
        z.strictObject({ type: z.enum(['integer', 'number']) }),
    ]),
);
