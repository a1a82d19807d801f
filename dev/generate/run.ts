import { AiError, rewriteSection, toScriptJson, writeScript, type ScriptJson } from '@/ai';
import { loadPack } from '@/content/packs';
import { locationText, renderDocument, type DocumentFormat } from '@/document';
import type { Script, SectionKind } from '@/domain/script';
import { defaultTitle } from '@/domain/title';
import { generate, regenerate } from '@/engine';
import { translatorFor } from '@/lib/i18n';

import type { Job } from './request';

export async function runJob({ request, regenerate: kinds, ai }: Job): Promise<Script> {
    if (ai) {
        let script = await writeScript(request, ai, { fetch });
        for (const kind of kinds) script = await rewriteSection(kind, script, ai, { fetch });
        return script;
    }
    const pack = await loadPack(request.language);
    const counters: Partial<Record<SectionKind, number>> = {};
    let script = generate(request, pack);
    for (const kind of kinds) {
        counters[kind] = (counters[kind] ?? 0) + 1;
        script = regenerate(kind, script, counters[kind], pack);
    }
    return script;
}

/** The export as it is with the interface in the script's language. */
export function exportOf(script: Script, format: DocumentFormat): string {
    const { idea, language } = script.request;
    const source = { title: defaultTitle(idea), script };
    return renderDocument(format, source, translatorFor(language), language);
}

export function resultOf(
    script: Script,
    format: DocumentFormat | null,
): ScriptJson & { export?: string } {
    const t = translatorFor(script.request.language);
    return {
        ...toScriptJson(script),
        locations: script.locations.map((location) => locationText(location, script, t)),
        ...(format && { export: exportOf(script, format) }),
    };
}

export function messageOf(error: unknown): string {
    if (error instanceof AiError) return translatorFor('en')(`errors.${error.code}`);
    return error instanceof Error ? error.message : String(error);
}
