import { randomUUID } from 'expo-crypto';

import type { Project, ProjectRecord, SavedScript } from '@/domain/project';
import { withoutTicks } from '@/domain/savedScript';
import { copyTitle } from '@/domain/title';
import { removeExports } from '@/services/export';

import { withDatabase, type Database } from './database/connection';
import { deleteRecord, selectProjects, selectRecord, writeRecord } from './database/projectRows';
import { ProblemError } from './problems';

/** `record` is null once the project is deleted. */
type Watcher = (id: string, record: ProjectRecord | null) => void;

const watchers = new Set<Watcher>();
/** Nothing else writes to the database, so the project in use need not be read for every change. */
let lastUsed: ProjectRecord | null = null;

/** Reports each change once it is saved, in order. Returns the function that stops it. */
export function watchProjects(watcher: Watcher): () => void {
    watchers.add(watcher);
    return () => void watchers.delete(watcher);
}

async function save(
    database: Database,
    record: ProjectRecord,
    previous?: ProjectRecord,
): Promise<ProjectRecord> {
    await writeRecord(database, record, previous);
    lastUsed = record;
    watchers.forEach((watcher) => watcher(record.project.id, record));
    return record;
}

async function read(database: Database, id: string): Promise<ProjectRecord> {
    lastUsed = await selectRecord(database, id);
    if (!lastUsed) throw new ProblemError('project-missing');
    return lastUsed;
}

async function find(database: Database, id: string): Promise<ProjectRecord> {
    return lastUsed?.project.id === id ? lastUsed : read(database, id);
}

export function listProjects(limit?: number): Promise<Project[]> {
    return withDatabase((database) => selectProjects(database, limit));
}

/** Always from the database. */
export function openProject(id: string): Promise<ProjectRecord> {
    return withDatabase((database) => read(database, id));
}

export function currentProject(id: string): Promise<ProjectRecord> {
    return withDatabase((database) => find(database, id));
}

export function addProject(
    details: Omit<Project, 'id' | 'createdAt' | 'updatedAt'>,
    saved: SavedScript | null,
): Promise<ProjectRecord> {
    const now = new Date().toISOString();
    const project = { ...details, id: randomUUID(), createdAt: now, updatedAt: now };
    return withDatabase((database) =>
        save(database, { project, saved, failure: null, damaged: [] }),
    );
}

/** Reads, changes and writes with nothing in between. Returning the same record writes nothing. */
export function updateProject(
    id: string,
    change: (record: ProjectRecord) => ProjectRecord,
): Promise<ProjectRecord> {
    return withDatabase(async (database) => {
        const previous = await find(database, id);
        const next = change(previous);
        if (next === previous) return previous;
        const project = { ...next.project, updatedAt: new Date().toISOString() };
        return save(database, { ...next, project }, previous);
    });
}

/** `change` returns null when it no longer applies to the script as that now stands. */
export function updateScript(
    id: string,
    change: (saved: SavedScript) => SavedScript | null,
): Promise<ProjectRecord> {
    return updateProject(id, (record) => {
        const before = record.saved;
        const saved = before && change(before);
        if (!saved) throw new ProblemError('section-changed');
        if (saved === before) return record;
        const damaged = record.damaged.filter(
            (kind) => saved.states[kind].revision === before.states[kind].revision,
        );
        return { ...record, saved, damaged };
    });
}

export function renameProject(id: string, title: string): Promise<ProjectRecord> {
    return updateProject(id, (record) =>
        title === record.project.title
            ? record
            : { ...record, project: { ...record.project, title } },
    );
}

export async function duplicateProject(
    id: string,
    markAsCopy: (title: string) => string,
): Promise<ProjectRecord> {
    const { project, saved } = await openProject(id);
    const title = copyTitle(project.title, markAsCopy);
    // No request is running for the copy of a project that is still being written.
    return addProject(
        { ...project, title, status: saved ? 'ready' : 'failed' },
        saved && withoutTicks(saved),
    );
}

export async function deleteProject(id: string): Promise<void> {
    // The files go first: if that fails, the project is still there to be deleted again.
    await removeExports(id);
    await withDatabase((database) => {
        lastUsed = null;
        return deleteRecord(database, id);
    });
    watchers.forEach((watcher) => watcher(id, null));
}
