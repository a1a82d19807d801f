import { withEdit, withTick } from '@/domain/savedScript';

import { install, relaunch, REQUEST, sql } from './launch';

let app;
let id;

beforeEach(async () => {
    app = install();
    ({ id } = await app.startScript(REQUEST, 'instant'));
});

const editCaption = (caption) =>
    app.updateScript(id, (saved) => withEdit(saved, 'caption', { caption }));

test('a project and the settings are the same after a restart', async () => {
    await app.renameProject(id, `'); DROP TABLE Project; --`);
    const record = await editCaption('Two\nlines 🧦');
    const settings = await app.changeSettings({ uiLanguage: 'ar', defaultLengthSec: 90 });
    app = relaunch();
    expect(await app.openProject(id)).toEqual(record);
    expect(await app.listProjects()).toEqual([record.project]);
    expect(await app.readSettings()).toEqual(settings);
});

test('projects are listed by their last change, and a save without a change is none', async () => {
    const second = await app.startScript(REQUEST, 'instant');
    sql(`UPDATE Project SET updatedAt = '2020-01-0' || rowid || 'T00:00:00.000Z'`);
    const order = async () => (await app.listProjects()).map((project) => project.id);
    await editCaption((await app.openProject(id)).saved.script.caption);
    expect(await order()).toEqual([second.id, id]);
    await editCaption('Changed');
    expect(await order()).toEqual([id, second.id]);
});

test('changes made at the same moment all last', async () => {
    const { checklist } = (await app.openProject(id)).saved.script;
    await Promise.all(
        checklist.map((item) => app.updateScript(id, (saved) => withTick(saved, item.id, true))),
    );
    expect((await app.openProject(id)).saved.script.checklist).toEqual(
        checklist.map((item) => ({ ...item, done: true })),
    );
});

test('deleting removes the sections and the exported files, and spares a copy', async () => {
    const copy = await app.duplicateProject(id, (title) => `${title} (copy)`);
    await app.deleteProject(id);
    expect(sql('SELECT projectId, count(*) FROM Section GROUP BY 1')).toEqual([
        [copy.project.id, 8],
    ]);
    expect(app.removeExports).toHaveBeenCalledWith(id);
    await expect(app.openProject(id)).rejects.toMatchObject({ code: 'project-missing' });
});

test('a write that fails half way leaves nothing behind and is not announced', async () => {
    const watcher = jest.fn();
    app.watchProjects(watcher);
    sql(
        `CREATE TRIGGER Full BEFORE INSERT ON Section WHEN new.kind = 'caption' BEGIN SELECT RAISE(ABORT, 'full'); END`,
    );
    await expect(app.startScript(REQUEST, 'instant')).rejects.toThrow('full');
    expect(await app.listProjects()).toHaveLength(1);
    expect(watcher).not.toHaveBeenCalled();
});

test.each([
    ['hook', `UPDATE Section SET items = 'null'`],
    ['scenes', `UPDATE Section SET items = '[{"id": 1'`],
    ['shots', `UPDATE Section SET items = '[{"framing": "drone"}]'`],
    ['props', 'DELETE FROM Section'],
])('a damaged %s row is left alone until that section is regenerated', async (kind, damage) => {
    sql(`${damage} WHERE kind = '${kind}'`);
    app = relaunch();
    const otherRows = () => sql(`SELECT * FROM Section WHERE kind != 'caption'`);
    const before = otherRows();
    expect((await editCaption('Still works')).damaged).toEqual([kind]);
    expect(otherRows()).toEqual(before);
    await app.regenerateSection(id, kind, 'instant');
    expect((await app.openProject(id)).damaged).toEqual([]);
});

test('a newer database is refused and not changed', async () => {
    sql(`PRAGMA user_version = 99; UPDATE Project SET status = 'generating'`);
    await expect(relaunch().listProjects()).rejects.toMatchObject({ code: 'database-newer' });
    expect(sql('SELECT status, user_version FROM Project, pragma_user_version')).toEqual([
        ['generating', 99],
    ]);
});

test('an unreadable setting falls back alone', async () => {
    await app.changeSettings({ defaultPlatform: 'douyin' });
    sql(`UPDATE Settings SET uiLanguage = 'xx', defaultLengthSec = 7`);
    expect(await app.readSettings()).toMatchObject({
        uiLanguage: 'system',
        defaultLengthSec: 30,
        defaultPlatform: 'douyin',
    });
});
