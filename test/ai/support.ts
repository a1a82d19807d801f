import { rewriteSection, writeScript } from '@/ai';

import { startFakeProvider, testKey } from '../../dev/fakeProvider';
import { cannedReply } from '../../dev/fakeProvider/script';
import { sample } from '../document/sample';

export const { request } = sample;

/** What a model answers for the 15 s request, with some sections changed. */
export function replyWith(changes) {
    const order = {
        sectionKind: 'script',
        idea: 'Bikes',
        options: { lengthSec: 15, sceneCount: 3 },
    };
    return { text: JSON.stringify({ ...cannedReply(order, 1), ...changes }) };
}

/** Runs a fake provider for the file's tests, with calls that go to it. */
export function withFakeProvider() {
    const ai = {
        fake: null,
        connection: (changes) => ({
            provider: 'compatible',
            baseUrl: ai.fake.baseUrl,
            key: testKey(),
            ...changes,
        }),
        write: ({ connection, options, signal } = {}) =>
            writeScript({ ...request, ...options }, ai.connection(connection), {
                fetch: ai.fake.fetch,
                signal,
            }),
        rewrite: (kind, script = sample) =>
            rewriteSection(kind, script, ai.connection(), { fetch: ai.fake.fetch }),
        /** The rules and the data of a request to the compatible provider. */
        sent(position = 0) {
            const [system, user] = ai.fake.requests[position].body.messages;
            return { rules: system.content, data: JSON.parse(user.content) };
        },
    };
    beforeAll(async () => {
        ai.fake = await startFakeProvider();
    });
    beforeEach(() => ai.fake.reset());
    afterAll(() => ai.fake.close());
    return ai;
}

export function expectFailure(promise, code) {
    return expect(promise).rejects.toMatchObject({ name: 'AiError', code });
}
