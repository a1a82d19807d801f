import { writeScript } from '@/ai';
import { keyLast4 } from '@/domain/aiKeys';
import { cleanAddress, isOutOfReach } from '@/domain/aiProviders';

import { startFakeProvider, testKey } from '../../dev/fakeProvider';
import { expectFailure, request, withFakeProvider } from './support';

const ai = withFakeProvider();

test.each([
    '  fake-key-script\r\n',
    'fake-key-\n  script',
    '\ufefffake-key-script\u200b',
    '“fake-key-script”',
    'Bearer fake-key-script',
    'ｆａｋｅ－ｋｅｙ－ｓｃｒｉｐｔ',
])('a key pasted as %j works', async (key) => {
    await ai.write({ connection: { key } });
    expect(ai.fake.requests[0].headers.authorization).toBe(`Bearer ${testKey()}`);
});

test.each([
    [{ key: ' \n' }, 'no-key'],
    [{ key: '我的密钥' }, 'key-rejected'],
    [{ baseUrl: '' }, 'bad-address'],
])('%j fails as %s before any request', async (connection, code) => {
    await expectFailure(ai.write({ connection }), code);
    expect(ai.fake.requests).toEqual([]);
});

test.each([
    [' HTTPS://Models.Example:443/v1/ ', 'https://models.example/v1'],
    ['https://models.example/v1/chat/completions#top', 'https://models.example/v1'],
    ['http://localhost:11434/v1', 'http://localhost:11434/v1'],
    ['http：//127.0.0.1：8787', 'http://127.0.0.1:8787'],
    ['http://[::1]:8787/v1', 'http://[::1]:8787/v1'],
    ['http://models.example/v1', null],
    ['http://localhost.example/v1', null],
    ['http://127.0.0.1.example/v1', null],
    ['https://name:word@models.example', null],
    ['ftp://localhost', null],
    ['models.example/v1', null],
])('the address %j reads as %j', (typed, address) => {
    expect(cleanAddress(typed)).toBe(address);
});

test('a pasted endpoint keeps its query', async () => {
    await ai.write({
        connection: { baseUrl: `${ai.fake.baseUrl}/chat/completions?api-version=2` },
    });
    expect(ai.fake.requests[0].path).toBe('/v1/chat/completions?api-version=2');
});

test('only a compatible provider on loopback works offline', () => {
    const offline = { isConnected: false };
    expect(isOutOfReach(ai.connection({ provider: 'openai' }), {})).toBe(false);
    expect(isOutOfReach(ai.connection(), offline)).toBe(false);
    expect(isOutOfReach(ai.connection({ provider: 'openai' }), offline)).toBe(true);
    expect(isOutOfReach(ai.connection({ baseUrl: 'https://models.example' }), offline)).toBe(true);
});

test('the last four characters never give a short key away', () => {
    expect(['abcdefgh1234', 'abcd', 'x'].map(keyLast4)).toEqual(['1234', '••cd', '••••']);
});

test('a server that has stopped reads as offline', async () => {
    const stopped = await startFakeProvider();
    await stopped.close();
    const connection = ai.connection({ baseUrl: stopped.baseUrl });
    await expectFailure(writeScript(request, connection, { fetch }), 'offline');
});

describe('cancel', () => {
    test('closes the connection and drops the reply', async () => {
        const controller = new AbortController();
        ai.fake.answerWith('held');
        const writing = ai.write({ signal: controller.signal });
        await ai.fake.received(1);
        controller.abort();

        await expectFailure(writing, 'cancelled');
        await ai.fake.requests[0].closed;
        ai.fake.release();
        expect(ai.fake.requests).toHaveLength(1);
    });

    test('beforehand sends nothing', async () => {
        await expectFailure(ai.write({ signal: AbortSignal.abort() }), 'cancelled');
        expect(ai.fake.requests).toEqual([]);
    });
});

describe('the 60 s limit', () => {
    beforeEach(() =>
        jest.useFakeTimers({ doNotFake: ['nextTick', 'setInterval', 'clearInterval'] }),
    );
    afterEach(() => jest.useRealTimers());

    test('lets a reply through just before it', async () => {
        ai.fake.answerWith('held');
        const writing = ai.write();
        await ai.fake.received(1);
        jest.advanceTimersByTime(59_999);
        ai.fake.release();
        expect((await writing).scenes).toHaveLength(3);
    });

    test('covers the retry', async () => {
        ai.fake.answerWith('malformed', 'hang');
        const writing = ai.write();
        jest.advanceTimersByTime(40_000);
        await ai.fake.received(2);
        jest.advanceTimersByTime(20_000);
        await expectFailure(writing, 'timeout');
    });

    test('covers a body that never ends', async () => {
        ai.fake.answerWith('padded-forever');
        const expireAfterHeaders = async (url, init) => {
            const response = await fetch(url, init);
            jest.advanceTimersByTime(60_000);
            return response;
        };
        await expectFailure(
            writeScript(request, ai.connection(), { fetch: expireAfterHeaders }),
            'timeout',
        );
        await ai.fake.requests[0].closed;
    });
});
