import { readFileSync } from 'node:fs';

import { SECTION_KINDS } from '@/domain/script';

import { restore } from './device/expo-sqlite';
import { relaunch, sql } from './launch';

// Saved by version 1.0.0 itself. Never replace it: every later version has to open it.
const RELEASED = readFileSync('test/services/released/1.0.0.db');

let app;
let records;

beforeEach(async () => {
    restore(RELEASED);
    app = relaunch();
    records = await Promise.all((await app.listProjects()).map(({ id }) => app.openProject(id)));
});

test('a database saved by 1.0.0 opens whole', async () => {
    expect(records).toMatchObject([
        { project: { engine: 'ai', status: 'failed' }, saved: null, failure: 'key-rejected' },
        {
            project: { title: '楼下新开的面馆', language: 'zh-Hans', platform: 'douyin' },
            damaged: [],
        },
        { project: { title: 'Starter habits 🍞', lengthSec: 60 }, damaged: [] },
    ]);
    expect(await app.readSettings()).toMatchObject({
        uiLanguage: 'de',
        aiProvider: 'compatible',
        aiModel: 'any-model',
    });

    const { script, states } = records[2].saved;
    expect(script.scenes).toHaveLength(6);
    expect(script.caption).toBe('My own caption\non two lines');
    expect(script.checklist.filter((item) => item.done)).toHaveLength(1);
    expect(script.blanks[0].answer).toBe('cold water');
    expect(states).toMatchObject({ caption: { edited: true }, hook: { counter: 1 } });

    for (const { project, saved } of records.slice(1)) {
        const [[plan]] = sql(`SELECT plan FROM Project WHERE id = '${project.id}'`);
        expect(saved.script.plan).toEqual(JSON.parse(plan));
        expect(saved.script.hook.line).not.toBe('');
        for (const kind of SECTION_KINDS.slice(1)) expect(saved.script[kind]).not.toHaveLength(0);
    }
});

test('every section saved by 1.0.0 can be regenerated', async () => {
    for (const { project, saved } of records.slice(1)) {
        for (const kind of SECTION_KINDS) {
            await app.regenerateSection(project.id, kind, 'instant');
            const { script } = (await app.openProject(project.id)).saved;
            expect(script[kind]).not.toEqual(saved.script[kind]);
        }
    }
});
