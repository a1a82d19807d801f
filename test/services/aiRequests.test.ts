import { withEdit } from '@/domain/savedScript';

import { startFakeProvider, testKey } from '../../dev/fakeProvider';
import { install, relaunch, REQUEST, sql } from './launch';

let app;
let provider;

beforeEach(async () => {
    provider = await startFakeProvider();
    app = install();
    await app.changeSettings({
        aiProvider: 'compatible',
        aiAddress: provider.baseUrl,
        aiModel: 'any',
    });
    await app.keepKey(testKey());
});
afterEach(() => provider.close());

async function write() {
    const { id, finished } = await app.startScript(REQUEST, 'ai');
    await finished;
    return app.openProject(id);
}

async function startHeld() {
    provider.answerWith('held');
    const started = await app.startScript(REQUEST, 'ai');
    await provider.received(1);
    return started;
}

/** Makes `change` while the model is still writing `kind`. */
async function regenerateDuring(kind, change) {
    const { project } = await write();
    provider.answerWith('held');
    const outcome = app.regenerateSection(project.id, kind, 'ai').catch((error) => error);
    await provider.received(2);
    const changed = await app.updateScript(project.id, change);
    provider.release();
    return { outcome: await outcome, changed, after: await app.openProject(project.id) };
}

test('a reply that comes after Cancel is dropped', async () => {
    const { id, finished } = await startHeld();
    provider.release();
    app.cancelRequests(id);
    await finished;
    expect(await app.openProject(id)).toMatchObject({
        project: { status: 'failed' },
        failure: 'cancelled',
        saved: null,
    });
});

test('deleting a project ends its request, and the project stays gone', async () => {
    const { id, finished } = await startHeld();
    await app.deleteProject(id);
    await provider.requests[0].closed;
    await finished;
    expect(sql('SELECT id FROM Project UNION SELECT id FROM Section')).toBeUndefined();
});

test('a project that was generating when the app closed is failed at launch', async () => {
    const { id, finished } = await startHeld();
    expect(await relaunch().openProject(id)).toMatchObject({
        project: { status: 'failed' },
        failure: 'interrupted',
    });
    app.cancelRequests(id);
    await finished;
});

test.each([
    ['caption', 'it was edited', (saved) => withEdit(saved, 'caption', { caption: 'Mine' })],
    [
        'shots',
        'a scene was deleted',
        (saved) => withEdit(saved, 'scenes', { scenes: saved.script.scenes.slice(1) }),
    ],
])('a reply for the %s is dropped if %s meanwhile', async (kind, _, change) => {
    const { outcome, changed, after } = await regenerateDuring(kind, change);
    expect(outcome.code).toBe('section-changed');
    expect(after).toEqual(changed);
});

test('a reply keeps an edit that was made to another section meanwhile', async () => {
    const { changed, after } = await regenerateDuring('hook', (saved) =>
        withEdit(saved, 'caption', { caption: 'Mine' }),
    );
    expect(after.saved.script.caption).toBe('Mine');
    expect(after.saved.script.hook).not.toEqual(changed.saved.script.hook);
});

test('an unreadable key store means no key, and nothing is sent', async () => {
    app.getItemAsync.mockRejectedValue(new Error('locked'));
    expect((await write()).failure).toBe('no-key');
    expect(provider.requests).toEqual([]);
});

test('offline, a loopback address works and another is refused unsent', async () => {
    app.getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    expect((await write()).project.status).toBe('ready');
    await app.changeSettings({ aiAddress: 'https://provider.invalid/v1' });
    await app.keepKey(testKey());
    await expect(app.connectToAi()).rejects.toMatchObject({ code: 'offline' });
});
