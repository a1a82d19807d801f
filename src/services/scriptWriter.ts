import { rewriteSection, writeScript } from '@/ai';
import { loadPack } from '@/content/packs';
import type { Language } from '@/domain/languages';
import type { Engine, ScriptRequest } from '@/domain/options';
import { requestOf, type SavedScript } from '@/domain/project';
import { newlyWritten, withRewrite, type Replaced } from '@/domain/savedScript';
import type { Script, SectionKind } from '@/domain/script';
import { toSingleLine } from '@/domain/text';
import { defaultTitle } from '@/domain/title';
import { generate, regenerate, type Pack } from '@/engine';
import type { Problem } from '@/locales/keys';

import { connectToAi } from './aiAccess';
import { ProblemError, problemOf } from './problems';
import { addProject, currentProject, updateProject, updateScript } from './projects';
import { runRequest, throwIfCancelled } from './runningRequests';

async function withPack<T>(language: Language, write: (pack: Pack) => T): Promise<T> {
    try {
        return write(await loadPack(language));
    } catch {
        throw new ProblemError('instant-failed');
    }
}

function settle(id: string, saved: SavedScript | null, failure: Problem | null): Promise<unknown> {
    const status = saved ? 'ready' : 'failed';
    return updateProject(id, (record) =>
        record.saved
            ? record
            : { ...record, project: { ...record.project, status }, saved, failure },
    );
}

function finishWithAi(id: string, request: ScriptRequest): Promise<void> {
    return runRequest(id, 'script', async (signal) => {
        try {
            const script = await writeScript(request, await connectToAi(), { fetch, signal });
            throwIfCancelled(signal);
            await settle(id, newlyWritten(script, 'ai'), null);
        } catch (error) {
            // The project may be gone or the disk full. With no request running, it shows as cut off.
            await settle(id, null, problemOf(error, 'save-failed')).catch(() => {});
        }
    });
}

interface StartedScript {
    id: string;
    /** Resolves once the project is ready or failed. For Instant it already is ready. */
    finished: Promise<void>;
}

/** Saves a new project, or reuses the failed one `failedId`, and has `engine` write its script. */
export async function startScript(
    typed: ScriptRequest,
    engine: Engine,
    failedId?: string,
): Promise<StartedScript> {
    const request = { ...requestOf(typed), idea: toSingleLine(typed.idea) };
    const saved =
        engine === 'instant'
            ? newlyWritten(
                  await withPack(request.language, (pack) => generate(request, pack)),
                  engine,
              )
            : null;
    const details = { ...request, engine, status: saved ? 'ready' : 'generating' } as const;
    const title = defaultTitle(request.idea);
    const { project } = failedId
        ? await updateProject(failedId, (record) => {
              if (record.saved) throw new ProblemError('section-changed');
              const sameIdea = record.project.idea === request.idea;
              const project = { ...record.project, ...details, ...(!sameIdea && { title }) };
              return { ...record, project, saved, failure: null };
          })
        : await addProject({ ...details, title }, saved);
    return {
        id: project.id,
        finished: saved ? Promise.resolve() : finishWithAi(project.id, request),
    };
}

/** Replaces one section. Fails, changing nothing, if the user changed it in the meantime. */
export async function regenerateSection(
    id: string,
    kind: SectionKind,
    engine: Engine,
): Promise<Replaced> {
    const { saved: before } = await currentProject(id);
    if (!before) throw new ProblemError('project-missing');
    const { script } = before;
    if (kind === 'shots' && script.scenes.length === 0) throw new ProblemError('no-scenes');

    const { counter, revision } = before.states[kind];
    const keep = async (written: Script): Promise<Replaced> => {
        const { saved } = await updateScript(id, (current) =>
            withRewrite(current, { kind, engine, revision, written }),
        );
        return { kind, before, revision: saved?.states[kind].revision ?? revision };
    };
    if (engine === 'instant') {
        const { language } = script.request;
        return keep(
            await withPack(language, (pack) => regenerate(kind, script, counter + 1, pack)),
        );
    }
    return runRequest(id, kind, async (signal) => {
        const written = await rewriteSection(kind, script, await connectToAi(), { fetch, signal });
        throwIfCancelled(signal);
        return keep(written);
    });
}
