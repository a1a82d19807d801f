import { inspect } from 'node:util';

import { AiError, testConnection } from '@/ai';
import { AI_PROVIDERS } from '@/domain/aiProviders';
import en from '@/locales/en.json';

import { startFakeProvider, testKey } from '../../dev/fakeProvider';
import { expectFailure, withFakeProvider } from './support';

const ai = withFakeProvider();
const bearer = { authorization: `Bearer ${testKey()}` };

test.each([
    [
        'openai',
        '/api.openai.com/v1/chat/completions',
        bearer,
        { model: 'gpt-6-luna', store: false, reasoning_effort: 'low' },
    ],
    [
        'anthropic',
        '/api.anthropic.com/v1/messages',
        { ...bearer, 'anthropic-dangerous-direct-browser-access': 'true' },
        { model: 'claude-haiku-5-5', output_config: { effort: 'low' } },
    ],
    [
        'gemini',
        '/generativelanguage.googleapis.com/v1beta/models/gemini-flash-lite-latest:generateContent',
        { 'x-goog-api-key': testKey() },
        { generationConfig: { thinkingConfig: { thinkingLevel: 'LOW' } } },
    ],
    [
        'deepseek',
        '/api.deepseek.com/chat/completions',
        bearer,
        { model: 'deepseek-flash', thinking: { type: 'disabled' } },
    ],
    ['compatible', '/v1/chat/completions', bearer, { response_format: { type: 'json_schema' } }],
])('%s gets one request in its own format', async (provider, path, headers, body) => {
    const script = await ai.write({ connection: { provider } });

    expect(script.hook.line).toBe('Fake hook, take 1.');
    expect(ai.fake.requests).toMatchObject([{ path, headers, body }]);
    expect(JSON.stringify(ai.fake.requests).split(testKey())).toHaveLength(2);
});

test.each([
    [' models/gemini-x\n', 'gemini-x'],
    ['../files?x=', '..%2Ffiles%3Fx%3D'],
])('the Gemini model %j stays one part of the path', async (model, part) => {
    await ai.write({ connection: { provider: 'gemini', model } });
    expect(ai.fake.requests[0].path).toContain(`/v1beta/models/${part}:generateContent`);
});

describe.each(AI_PROVIDERS)('%s', (provider) => {
    const write = (key = testKey()) => ai.write({ connection: { provider, key } });

    test.each(['fenced', 'thinking', 'padded', 'unknown-stop'])(
        'reads a %s reply',
        async (name) => {
            expect((await write(testKey(name))).caption).toBe('Fake caption, take 1.');
        },
    );

    test.each([
        ['bad-key', 'key-rejected', 1],
        ['rate-limit', 'busy', 1],
        ['overloaded', 'busy', 1],
        ['no-credit', 'no-credit', 1],
        ['unknown-model', 'unknown-model', 1],
        ['region', 'region', 1],
        ['refusal', 'refused', 1],
        ['bad-request', 'provider-failed', 2],
        ['html', 'provider-failed', 1],
        ['html-502', 'provider-failed', 1],
        ['padded-then-closed', 'provider-failed', 1],
        ['dropped', 'provider-failed', 1],
        ['malformed', 'invalid-reply', 2],
        ['wrong-shape', 'invalid-reply', 2],
        ['empty', 'invalid-reply', 2],
        ['truncated', 'invalid-reply', 2],
        ['oversized', 'invalid-reply', 2],
        ['echo-key', 'invalid-reply', 2],
    ])('reports %s as %s, without the key', async (name, code, requests) => {
        const error = await write(testKey(name)).catch((thrown) => thrown);

        expect(error).toBeInstanceOf(AiError);
        expect(error.code).toBe(code);
        expect(en.errors).toHaveProperty(code);
        expect(inspect(error, { showHidden: true, depth: null })).not.toContain('fake-key');
        expect(ai.fake.requests).toHaveLength(requests);
    });

    test('tries again without reasoning fields when a model refuses the request', async () => {
        ai.fake.answerWith('bad-request', 'script');
        await write();
        const asksForReasoning = ({ body }) => /(effort|thinking\w*)":/.test(JSON.stringify(body));
        expect(ai.fake.requests.map(asksForReasoning)).toEqual([true, false]);
    });

    test('follows no redirect', async () => {
        const elsewhere = await startFakeProvider();
        const headers = { Location: `${elsewhere.baseUrl}/chat/completions` };
        ai.fake.answerWith({ status: 307, body: '', headers });

        await expectFailure(write().finally(elsewhere.close), 'provider-failed');
        expect(elsewhere.requests).toEqual([]);
    });

    test('tests a connection with a real generation', async () => {
        const check = (key) =>
            testConnection(ai.connection({ provider, key }), { fetch: ai.fake.fetch });
        await expect(check(testKey())).resolves.toBeUndefined();
        await expectFailure(check('not-a-test-key'), 'key-rejected');
    });
});

const choice = (fields) => ({ choices: [fields] });

test.each([
    ['openai', 429, { error: { code: 'project_spend_limit_exceeded' } }, 'no-credit'],
    ['openai', 429, { error: { code: 'credit_balance_exhausted' } }, 'no-credit'],
    ['openai', 429, { error: { code: 'slow_down' } }, 'busy'],
    ['openai', 500, { error: { message: 'Server error' } }, 'provider-failed'],
    ['openai', 200, choice({ message: { content: null, refusal: 'No.' } }), 'refused'],
    ['anthropic', 401, { error: { message: 'CORS requests are barred' } }, 'provider-failed'],
    ['anthropic', 402, { error: { type: 'billing_error' } }, 'no-credit'],
    ['anthropic', 403, { error: { type: 'permission_error' } }, 'key-rejected'],
    [
        'anthropic',
        429,
        { error: { details: { error_code: 'enforced_spend_limit_reached' } } },
        'no-credit',
    ],
    ['anthropic', 200, { content: [], stop_reason: 'schema_enforcement_failed' }, 'invalid-reply'],
    ['gemini', 401, { error: { status: 'UNAUTHENTICATED' } }, 'key-rejected'],
    ['gemini', 403, { error: { status: 'PERMISSION_DENIED' } }, 'key-rejected'],
    ['gemini', 429, { error: { message: 'Your credits are depleted' } }, 'no-credit'],
    ['gemini', 200, { promptFeedback: { blockReason: 'OTHER' } }, 'refused'],
    ['deepseek', 200, choice({ finish_reason: 'insufficient_system_resource' }), 'busy'],
    ['compatible', 200, { error: { code: 429 } }, 'busy'],
    ['compatible', 200, { error: 'Unexpected endpoint' }, 'provider-failed'],
    ['compatible', 200, '{"choices": [', 'invalid-reply'],
    ['compatible', 403, { error: { message: 'Flagged by moderation' } }, 'refused'],
    ['compatible', 403, '<html>Blocked</html>', 'provider-failed'],
    ['compatible', 404, { error: { message: 'model "x" not found' } }, 'unknown-model'],
    ['compatible', 404, '404 page not found', 'provider-failed'],
    ['compatible', 502, { error: { code: 502 } }, 'busy'],
])('%s: a %i with %j is %s', async (provider, status, body, code) => {
    ai.fake.answerWith({ status, body });
    await expectFailure(ai.write({ connection: { provider } }), code);
});

test('a 402 that says when to come back is only a wait', async () => {
    ai.fake.answerWith({ status: 402, body: { error: {} }, headers: { 'Retry-After': '2' } });
    await expectFailure(ai.write(), 'busy');
});
