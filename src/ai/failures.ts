import { z } from 'zod/v3';

import type { AiErrorCode } from './errors';
import type { HttpReply } from './http';

// The status alone misleads: no credit can be a 400 or a 429, and a bad key a 400. One table
// serves every adapter, because a compatible address can pass on any maker's error.
const MARKERS: [AiErrorCode, RegExp][] = [
    // Anthropic's 401 for an organisation that bars browsers. The key is not at fault.
    ['provider-failed', /CORS requests/],
    ['key-rejected', /API_KEY_INVALID/],
    ['no-credit', /insufficient_quota|credit.balance|credits are depleted|(spend|usage).limit/i],
    ['region', /unsupported_country|FAILED_PRECONDITION|Request not allowed/],
    ['unknown-model', /model_not_found|not_found_error|"NOT_FOUND"/],
    ['unknown-model', /model.{0,100}(not found|not exist|is required)|(not a |in)valid model/i],
    ['refused', /moderation|content_filter|content_policy/i],
];

const BY_STATUS: Partial<Record<number, AiErrorCode>> = {
    401: 'key-rejected',
    402: 'no-credit',
    408: 'busy',
    429: 'busy',
    503: 'busy',
    529: 'busy',
};

/** Proxies and firewalls send these too, so they count only with an API's own error body. */
const BY_API_STATUS: Partial<Record<number, AiErrorCode>> = { 403: 'key-rejected', 502: 'busy' };

const errorBody = z.object({ error: z.union([z.string().min(1), z.object({})]) });
const numberedError = z.object({ error: z.object({ code: z.number() }) });

/** Why a request failed, or null when it did not. `body` is the reply's parsed text. */
export function failureOf(reply: HttpReply, body: unknown): AiErrorCode | null {
    const succeeded = reply.status >= 200 && reply.status < 300;
    const hasError = errorBody.safeParse(body).success;
    if (succeeded && !hasError) return /^\s*(<|$)/.test(reply.text) ? 'provider-failed' : null;

    const marked = body !== undefined && MARKERS.find(([, marker]) => marker.test(reply.text));
    if (marked) return marked[0];
    // A gateway that has already sent its 200 puts the real status in the body.
    const status = succeeded ? (numberedError.safeParse(body).data?.error.code ?? 0) : reply.status;
    if (status === 402 && reply.headers.has('retry-after')) return 'busy';
    return BY_STATUS[status] ?? (hasError ? BY_API_STATUS[status] : null) ?? 'provider-failed';
}
