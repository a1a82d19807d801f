import isEqual from 'fast-deep-equal';

import type { Engine } from '@/domain/options';
import { requestOf, type Project, type ProjectRecord, type SectionState } from '@/domain/project';
import { firstState, forEachSection } from '@/domain/savedScript';
import { SECTION_KINDS, type SectionKind } from '@/domain/script';
import {
    readBlanks,
    readPlan,
    readSections,
    toStoredSection,
    type StoredSection,
} from '@/domain/storedSections';

import { upsert, type Database } from './connection';

interface ProjectRow extends Project {
    failure: string | null;
    plan: string | null;
    blanks: string | null;
}

interface SectionRow extends StoredSection {
    kind: SectionKind;
    edited: number;
    sourceEngine: Engine;
    counter: number;
    revision: number;
    stale: number;
}

const LISTED: (keyof Project)[] = [
    'id',
    'title',
    'idea',
    'templateId',
    'videoType',
    'lengthSec',
    'platform',
    'style',
    'engine',
    'language',
    'status',
    'createdAt',
    'updatedAt',
];

const NO_LIMIT = -1;

/** Newest first. */
export async function selectProjects(database: Database, limit = NO_LIMIT): Promise<Project[]> {
    // One JSON value crosses from SQLite much faster than thousands of rows do.
    const row = await database.getFirstAsync<{ list: string }>(
        `SELECT json_group_array(json_object(${LISTED.map((name) => `'${name}', ${name}`)})) AS list
         FROM (SELECT ${LISTED} FROM Project ORDER BY updatedAt DESC, rowid DESC LIMIT ?)`,
        [limit],
    );
    return JSON.parse(row?.list ?? '[]') as Project[];
}

function stateOf({ edited, sourceEngine, counter, revision, stale }: SectionRow): SectionState {
    return { edited: Boolean(edited), sourceEngine, counter, revision, stale: Boolean(stale) };
}

export async function selectRecord(database: Database, id: string): Promise<ProjectRecord | null> {
    const row = await database.getFirstAsync<ProjectRow>('SELECT * FROM Project WHERE id = ?', [
        id,
    ]);
    if (!row) return null;
    const { failure, plan, blanks, ...project } = row;
    if (project.status !== 'ready') return { project, saved: null, failure, damaged: [] };

    const rows = await database.getAllAsync<SectionRow>(
        'SELECT * FROM Section WHERE projectId = ?',
        [id],
    );
    const stored = forEachSection((kind) => rows.find((section) => section.kind === kind));
    const { sections, damaged } = readSections(stored);
    const script = {
        ...sections,
        request: requestOf(project),
        plan: readPlan(plan),
        blanks: readBlanks(blanks),
    };
    const states = forEachSection((kind) =>
        stored[kind] ? stateOf(stored[kind]) : firstState(project.engine),
    );
    return { project, saved: { script, states }, failure, damaged };
}

/** Writes the project, and those of its sections that differ from `previous`, in one transaction. */
export async function writeRecord(
    database: Database,
    record: ProjectRecord,
    previous?: ProjectRecord,
): Promise<void> {
    const { project, saved, failure, damaged } = record;
    const plan = saved && JSON.stringify(saved.script.plan);
    const blanks = saved && JSON.stringify(saved.script.blanks);
    const changed = SECTION_KINDS.filter(
        (kind) =>
            !damaged.includes(kind) && !isEqual(saved?.states[kind], previous?.saved?.states[kind]),
    );
    await database.withTransactionAsync(async () => {
        await upsert(database, 'Project', [{ ...project, failure, plan, blanks }]);
        if (!saved) return;
        await upsert(
            database,
            'Section',
            changed.map((kind) => ({
                id: `${project.id}/${kind}`,
                projectId: project.id,
                kind,
                ...toStoredSection(kind, saved.script),
                ...saved.states[kind],
                updatedAt: project.updatedAt,
            })),
        );
    });
}

export async function deleteRecord(database: Database, id: string): Promise<void> {
    await database.runAsync('DELETE FROM Project WHERE id = ?', [id]);
}
