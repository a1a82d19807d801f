import { execFile } from 'node:child_process';

import { toScriptJson } from '@/ai';
import { pack } from '@/content/en';
import { renderDocument } from '@/document';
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

const inTheApp = (fields) => generate(parseJob(fields).request, pack);

test('prints the script that the app would write, as text', async () => {
    const { stdout } = await run([idea, '--template', 'tutorial', '--length', '60']);
    const script = inTheApp({ idea, templateId: 'tutorial', lengthSec: 60 });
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

    let script = regenerate('shots', inTheApp({ idea }), 1, pack);
    script = regenerate('hook', script, 1, pack);
    script = regenerate('shots', script, 2, pack);
    expect(result).toEqual({ ...toScriptJson(script), locations: expect.any(Array) });
});

test('locations and the export are in the request’s language', async () => {
    const requests = ['md', 'txt', 'html'].map((format) => ({ idea, language: 'de', format }));
    const [md, txt, html] = await batch(toLines(...requests));

    const t = translatorFor('de');
    expect(md.export).toContain(`\n## ${t('sections.props')}\n`);
    expect(html.export).toContain('<html lang="de"');
    expect(txt.export).toContain(`${t('sections.locations')}\n• ${txt.locations[0]}\n`);
    expect(txt.locations.join()).toContain('Szene');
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
