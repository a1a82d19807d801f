import { execFile } from 'node:child_process';

import { toScriptJson } from '@/ai';
import { loadPack } from '@/content/packs';
import { locationText, renderDocument } from '@/document';
import { SECTION_KINDS } from '@/domain/script';
import { generate, regenerate } from '@/engine';
import { translatorFor } from '@/lib/i18n';

import { startFakeProvider, testKey } from '../../dev/fakeProvider';
import { parseJob } from '../../dev/generate/request';

jest.setTimeout(60_000);

const idea = 'how to oil a squeaky gate';
const toLines = (...requests) => requests.map((request) => JSON.stringify(request)).join('\n');

function run(args, input = '') {
    return new Promise((resolve) => {
        const done = (error, stdout, stderr) =>
            resolve({ status: error?.code ?? 0, stdout, stderr });
        execFile('npm', ['run', '--silent', 'generate', '--', ...args], done).stdin.end(input);
    });
}

async function batch(input) {
    const { status, stdout } = await run(['--batch'], input);
    expect(status).toBe(0);
    return stdout
        .split('\n')
        .slice(0, -1)
        .map((line) => JSON.parse(line));
}

async function inTheApp(fields) {
    const { request } = parseJob(fields);
    return generate(request, await loadPack(request.language));
}

test('prints the script that the app would write, as text', async () => {
    const { stdout } = await run([idea, '--template', 'tutorial', '--length', '60']);
    const script = await inTheApp({ idea, templateId: 'tutorial', lengthSec: 60 });
    expect(stdout).toBe(renderDocument('txt', { title: idea, script }, translatorFor('en'), 'en'));
});

test('a bad option fails on standard error', async () => {
    expect(await run([idea, '--platform', 'radio'])).toEqual({
        status: 1,
        stdout: '',
        stderr: expect.stringContaining('"platform" must be one of'),
    });
});

test('a batch answers each line in order, through bad lines, a BOM, CRLF and blank lines', async () => {
    const good = (lengthSec) => JSON.stringify({ idea: `${idea}\u2028today`, lengthSec });
    const results = await batch(
        Buffer.concat([
            Buffer.from(`\ufeff${good(15)}\r\n\r\n  \n{"idea":\r\n{"idea":" "}\n`),
            Buffer.from('{"idea":"café"}\n', 'latin1'),
            Buffer.from(good(90)),
        ]),
    );

    expect(results.map((result) => result.error ?? result.scenes.length)).toEqual([
        3,
        'The line is not valid JSON.',
        'Type an idea first.',
        'The line is not UTF-8.',
        8,
    ]);
    expect(Object.keys(results[0])).toEqual([...SECTION_KINDS, 'blanks']);
    expect(results[0].shots[0]).toMatchObject({ number: 1, sceneIndex: 1 });
});

test('each kind is regenerated with its own rising counter', async () => {
    const [result] = await batch(toLines({ idea, regenerate: ['shots', 'hook', 'shots'] }));

    const pack = await loadPack('en');
    let script = regenerate('shots', await inTheApp({ idea }), 1, pack);
    script = regenerate('hook', script, 1, pack);
    script = regenerate('shots', script, 2, pack);
    expect(result).toEqual({ ...toScriptJson(script), locations: expect.any(Array) });
});

test('locations and the export are in the request’s language', async () => {
    const fields = { idea: '给吱吱响的院门上油', language: 'zh-Hans' };
    const formats = ['md', 'txt', 'html'];
    const results = await batch(toLines(...formats.map((format) => ({ ...fields, format }))));

    const script = await inTheApp(fields);
    const t = translatorFor('zh-Hans');
    expect(results).toMatchObject(
        formats.map((format) => ({
            locations: script.locations.map((location) => locationText(location, script, t)),
            export: renderDocument(format, { title: fields.idea, script }, t, 'zh-Hans'),
        })),
    );
});

test('"ai" uses the AI engine and prints the app’s messages', async () => {
    const fake = await startFakeProvider();
    const ai = (key) => ({ provider: 'compatible', baseUrl: fake.baseUrl, model: 'any', key });
    const [written, ...failed] = await batch(
        toLines(
            { idea, ai: ai(testKey()), regenerate: ['caption'] },
            ...['wrong', testKey('rate-limit'), ''].map((key) => ({ idea, ai: ai(key) })),
        ),
    ).finally(fake.close);

    expect(written).toMatchObject({
        hook: { line: 'Fake hook, take 1.' },
        caption: 'Fake caption, take 2.',
    });
    expect(failed).toEqual([
        { error: 'Key not accepted' },
        { error: 'Provider busy, try later' },
        { error: 'Add a key in Settings' },
    ]);
});
