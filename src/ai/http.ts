import { AiError, InvalidReply } from './errors';

const MAX_REPLY_BYTES = 1_000_000;

export interface Transport {
    fetch: (url: string, init: RequestInit) => Promise<Response>;
    signal?: AbortSignal;
}

export interface HttpRequest {
    url: string;
    headers: Record<string, string>;
    body: object;
}

export interface HttpReply {
    status: number;
    headers: Headers;
    text: string;
}

/** Stops at the size limit, so an endless reply never fills the phone's memory. */
async function readText({ body }: Response): Promise<string> {
    if (!body) return '';
    const reader = body.getReader();
    const decoder = new TextDecoder();
    let text = '';
    let bytes = 0;
    for (;;) {
        const { done, value } = await reader.read().catch(() => {
            throw new AiError('provider-failed');
        });
        if (done) return text + decoder.decode();
        bytes += value.byteLength;
        if (bytes > MAX_REPLY_BYTES) {
            await reader.cancel();
            throw new InvalidReply();
        }
        text += decoder.decode(value, { stream: true });
    }
}

export async function postJson(
    { url, headers, body }: HttpRequest,
    { fetch, signal }: Transport,
): Promise<HttpReply> {
    const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(body),
        // Following a redirect would hand the key and the idea to an address nobody chose.
        redirect: 'manual',
        credentials: 'omit',
        signal,
    }).catch(() => {
        throw new AiError('offline');
    });
    return { status: response.status, headers: response.headers, text: await readText(response) };
}
