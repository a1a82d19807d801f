import type { RequestKind } from '@/domain/script';

import { ProblemError } from './problems';
import { watchProjects } from './projects';

interface RunningRequest {
    projectId: string;
    subject: RequestKind;
    controller: AbortController;
}

const running = new Set<RunningRequest>();
const watchers = new Set<() => void>();

function matching(projectId: string, subject?: RequestKind): RunningRequest[] {
    return [...running].filter(
        (request) => request.projectId === projectId && (!subject || request.subject === subject),
    );
}

export function isRunning(projectId: string, subject: RequestKind): boolean {
    return matching(projectId, subject).length > 0;
}

export function watchRequests(watcher: () => void): () => void {
    watchers.add(watcher);
    return () => void watchers.delete(watcher);
}

/** Without a subject, cancels all of the project's requests. */
export function cancelRequests(projectId: string, subject?: RequestKind): void {
    matching(projectId, subject).forEach(({ controller }) => controller.abort());
}

/** Drops a reply that was already on its way when the user cancelled. */
export function throwIfCancelled(signal: AbortSignal): void {
    if (signal.aborted) throw new ProblemError('cancelled');
}

/** The subject counts as running, and can be cancelled, until `work` has saved its outcome. */
export async function runRequest<T>(
    projectId: string,
    subject: RequestKind,
    work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
    const request = { projectId, subject, controller: new AbortController() };
    running.add(request);
    watchers.forEach((watcher) => watcher());
    try {
        return await work(request.controller.signal);
    } finally {
        running.delete(request);
        watchers.forEach((watcher) => watcher());
    }
}

watchProjects((id, record) => {
    if (!record) cancelRequests(id);
});
