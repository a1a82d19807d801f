import { loadPack } from '@/content/packs';
import { ideaProblem } from '@/domain/idea';
import type { ScriptRequest } from '@/domain/options';
import { requestOf } from '@/domain/project';
import { generate } from '@/engine';

/** An idea this long exercises the whole reader, so the engine is run once more on it. */
const SENTENCE_LENGTH = 20;

const rehearsed = new Set<string>();

/** Loads the pack and writes a throwaway script, so that the user's first is as quick as the rest. */
export async function warmUp(request: ScriptRequest): Promise<void> {
    const { language, templateId, idea } = request;
    const pack = await loadPack(language);
    const rehearsal = [language, templateId, idea.length >= SENTENCE_LENGTH].join();
    if (rehearsed.has(rehearsal) || ideaProblem(idea)) return;
    rehearsed.add(rehearsal);
    generate(requestOf(request), pack);
}
