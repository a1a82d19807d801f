import { EventEmitter, once } from 'node:events';
import {
    createServer,
    type IncomingHttpHeaders,
    type IncomingMessage,
    type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { anthropic } from './anthropic';
import { BEHAVIOUR_NAMES, perform, send, testKey, type Behaviour } from './behaviours';
import { compatible, deepseek, openai } from './chatCompletions';
import type { Dialect } from './dialect';
import { gemini } from './gemini';
import { cannedReply, type Order } from './script';

const HOST = '127.0.0.1';

/** A provider with a fixed address is served under its host name. */
const ROUTES: [RegExp, Dialect][] = [
    [/^(\/v1)?\/chat\/completions(\?|$)/, compatible],
    [/^\/api\.openai\.com\/v1\/chat\/completions$/, openai],
    [/^\/api\.deepseek\.com\/chat\/completions$/, deepseek],
    [/^\/api\.anthropic\.com\/v1\/messages$/, anthropic],
    [/^\/generativelanguage\.googleapis\.com\/v1beta\/models\/[^/?]+:generateContent$/, gemini],
];

export interface ReceivedRequest {
    path: string;
    headers: IncomingHttpHeaders;
    body: unknown;
    /** Resolves once the reply is sent or the client has gone. */
    closed: Promise<unknown>;
}

export interface FakeProvider {
    /** The address for the "OpenAI-compatible" provider. */
    baseUrl: string;
    requests: ReceivedRequest[];
    /** Brings a request for any provider's address here, so that nothing leaves the machine. */
    fetch(url: string, init: RequestInit): Promise<Response>;
    /** Answers the next requests that have a test key in turn, then repeats the last behaviour. */
    answerWith(...behaviours: Behaviour[]): void;
    /** Resolves once this many requests have arrived. */
    received(count: number): Promise<void>;
    /** Sends the replies that are `held`. */
    release(): void;
    /** Forgets requests and behaviours. The key chooses the behaviour again. */
    reset(): void;
    close(): Promise<void>;
}

/** Listens on loopback only. Without a port it takes a free one. */
export async function startFakeProvider(port = 0): Promise<FakeProvider> {
    const events = new EventEmitter();
    const requests: ReceivedRequest[] = [];
    let planned: Behaviour[] = [];

    async function answer(
        request: IncomingMessage,
        response: ServerResponse,
        dialect: Dialect,
    ): Promise<void> {
        const { headers, url: path = '' } = request;
        const body: unknown = JSON.parse(await text(request));
        requests.push({ path, headers, body, closed: once(response, 'close') });
        events.emit('request');

        const refusal = dialect.checkHeaders?.(headers);
        if (refusal) return send(response, refusal);
        const key = dialect.key(headers) ?? '';
        const keyed = BEHAVIOUR_NAMES.find((name) => testKey(name) === key);
        if (!keyed) return send(response, dialect.failures(`Key: ${key}`)['bad-key']);

        const order = JSON.parse(dialect.userMessage.parse(body)) as Order;
        const json = JSON.stringify(cannedReply(order, requests.length));
        const behaviour = (planned.length > 1 ? planned.shift() : planned[0]) ?? keyed;
        perform(behaviour, {
            response,
            dialect,
            key,
            json,
            released: () => once(events, 'release'),
        });
    }

    const server = createServer((request, response) => {
        const asked = request.headers['access-control-request-headers'] ?? '';
        response.setHeader('Access-Control-Allow-Origin', '*');
        if (request.method === 'OPTIONS') {
            response.writeHead(204, { 'Access-Control-Allow-Headers': asked }).end();
            return;
        }
        const dialect = ROUTES.find(([path]) => path.test(request.url ?? ''))?.[1];
        if (!dialect || request.method !== 'POST') {
            return send(response, {
                status: 404,
                body: { error: 'Unexpected endpoint or method.' },
            });
        }
        answer(request, response, dialect).catch((error: unknown) =>
            send(response, dialect.failures(String(error))['bad-request']),
        );
    });
    await once(server.listen(port, HOST), 'listening');
    const origin = `http://${HOST}:${(server.address() as AddressInfo).port}`;

    return {
        baseUrl: `${origin}/v1`,
        requests,
        fetch: (url, init) =>
            fetch(url.startsWith(`${origin}/`) ? url : url.replace(/^\w+:\//, origin), init),
        answerWith(...behaviours) {
            planned = behaviours;
        },
        async received(count) {
            while (requests.length < count) await once(events, 'request');
        },
        release: () => void events.emit('release'),
        reset() {
            requests.length = 0;
            planned = [];
        },
        async close() {
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}
