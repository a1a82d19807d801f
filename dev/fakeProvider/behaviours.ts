import type { ServerResponse } from 'node:http';

import { FAILURES, type Dialect, type Ending, type Failure, type RawReply } from './dialect';

/** One request that passed the provider's checks. */
interface Exchange {
    response: ServerResponse;
    dialect: Dialect;
    key: string;
    /** The JSON that a good model would answer with. */
    json: string;
    /** Resolves at the next `release()`. */
    released: () => Promise<unknown>;
}

const SLOW_MS = 3000;
const KEEP_ALIVE_MS = 200;

export function send(response: ServerResponse, { status, body, headers }: RawReply): void {
    response.writeHead(status, { 'Content-Type': 'application/json', ...headers });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
}

function say({ response, dialect }: Exchange, text: string, ending: Ending = 'finished'): void {
    send(response, { status: 200, body: dialect.reply(text, ending) });
}

function sendPage({ response, key }: Exchange, status: number): void {
    const body = `<!DOCTYPE html><title>Gateway</title><p>No upstream for ${key}`;
    send(response, { status, body, headers: { 'Content-Type': 'text/html' } });
}

const REPLIES = {
    script: (exchange) => say(exchange, exchange.json),
    fenced: (exchange) => say(exchange, `Here it is:\n\`\`\`json\n${exchange.json}\n\`\`\``),
    thinking: (exchange) => say(exchange, `<think>Say {"hook": 1}?</think>\n${exchange.json}`),
    'unknown-stop': (exchange) => say(exchange, exchange.json, 'unknown'),
    padded({ response, dialect, json }) {
        response.write('\n\n \n');
        response.end(JSON.stringify(dialect.reply(json, 'finished')));
    },
    slow(exchange) {
        const timer = setTimeout(() => say(exchange, exchange.json), SLOW_MS);
        exchange.response.on('close', () => clearTimeout(timer));
    },
    held: (exchange) => void exchange.released().then(() => say(exchange, exchange.json)),
    hang() {},
    'padded-forever'({ response }) {
        response.write('\n');
        const timer = setInterval(() => response.write('\n'), KEEP_ALIVE_MS);
        response.on('close', () => clearInterval(timer));
    },
    'padded-then-closed': ({ response }) => send(response, { status: 200, body: '\n\n\n' }),
    dropped: ({ response }) => void response.write('{"id": "', () => response.destroy()),
    malformed: (exchange) => say(exchange, exchange.json.replaceAll('":', '"')),
    'wrong-shape': (exchange) => say(exchange, '{"title": "A video", "steps": []}'),
    empty: (exchange) => say(exchange, ''),
    truncated: (exchange) => say(exchange, exchange.json.slice(0, -10), 'truncated'),
    oversized: (exchange) => say(exchange, exchange.json + ' '.repeat(1_100_000)),
    refusal: (exchange) => say(exchange, '', 'refused'),
    'echo-key': (exchange) => say(exchange, exchange.json.replaceAll('take', exchange.key)),
    html: (exchange) => sendPage(exchange, 200),
    'html-502': (exchange) => sendPage(exchange, 502),
    'no-cors'(exchange) {
        exchange.response.removeHeader('Access-Control-Allow-Origin');
        say(exchange, exchange.json);
    },
} satisfies Record<string, (exchange: Exchange) => void>;

type BehaviourName = keyof typeof REPLIES | Failure;

/** A named case, the text that the model answers with, or a whole HTTP reply. */
export type Behaviour = BehaviourName | { text: string } | RawReply;

export const BEHAVIOUR_NAMES = [...Object.keys(REPLIES), ...FAILURES] as BehaviourName[];

/** The key that brings a behaviour about, so that each can be tried from Settings. */
export function testKey(behaviour: BehaviourName = 'script'): string {
    return `fake-key-${behaviour}`;
}

function isFailure(name: BehaviourName): name is Failure {
    return !(name in REPLIES);
}

export function perform(behaviour: Behaviour, exchange: Exchange): void {
    const { response, dialect, key } = exchange;
    if (typeof behaviour !== 'string') {
        return 'text' in behaviour ? say(exchange, behaviour.text) : send(response, behaviour);
    }
    if (isFailure(behaviour)) return send(response, dialect.failures(`Key: ${key}`)[behaviour]);
    REPLIES[behaviour](exchange);
}
