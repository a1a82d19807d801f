import { basename, resolve, sep } from 'node:path';
import { parseArgs } from 'node:util';

import { loadPack } from '@/content/packs';
import { LANGUAGES, type Language } from '@/domain/languages';
import type { Script } from '@/domain/script';
import { generate, type Pack } from '@/engine';
import type { Storyline } from '@/engine/pack';

import { readIdeaFile } from '../evaluation/ideaFile';
import { mixedRequest } from '../evaluation/mixedOptions';
import { optionsLine, readingCopy } from '../evaluation/readingCopy';
import { brokenRules } from '../evaluation/scriptFaults';
import { countVersions, VARIED_KINDS } from '../evaluation/variety';
import { packProblems } from './contentProblems';

const USAGE = 'npm run rehearse -- STORYLINE.json IDEAS [--show 4] [--from 0] [--broken]';
const TURNS = 96;
const REGENERATED = 4;

/** The storyline under mixed options, for those of the ideas that it takes. */
function perform(storyline: Storyline, ideas: string[], language: Language, pack: Pack): Script[] {
    return Array.from({ length: TURNS }, (_, turn) =>
        mixedRequest(
            ideas[turn % ideas.length] ?? '',
            storyline.templates[0] ?? null,
            language,
            turn,
        ),
    )
        .map((request) => generate(request, pack))
        .filter(({ plan }) => plan?.storyline === storyline.id);
}

/** A writer's check of one storyline: its problems, some scripts to read, and its variety. */
async function main(): Promise<void> {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: {
            show: { type: 'string', default: '4' },
            from: { type: 'string', default: '0' },
            broken: { type: 'boolean' },
        },
    });
    const [file, ideaFile] = positionals;
    const language = LANGUAGES.find((code) =>
        resolve(file ?? '').includes(`${sep}content${sep}${code}${sep}`),
    );
    if (!file || !ideaFile || !language) throw new Error(USAGE);

    const whole = await loadPack(language);
    const storyline = whole.storylines.find(({ id }) => id === basename(file, '.json'));
    if (!storyline) throw new Error(`${file} is not listed in its folder's index.ts`);
    // It wins wherever it applies. The others take the ideas that it does not.
    const others = whole.storylines.filter(({ id }) => id !== storyline.id);
    const pack = { ...whole, storylines: [{ ...storyline, fit: 9 }, ...others] };
    const problems = packProblems(language, whole);
    if (problems.length > 0) throw new Error(problems.join('\n'));

    const ideas = readIdeaFile(ideaFile, language).map(({ idea }) => idea);
    const scripts = perform(storyline, ideas, language, pack);
    const shown = scripts.filter((script) => !values.broken || brokenRules(script).length > 0);
    for (const script of shown.slice(Number(values.from)).slice(0, Number(values.show))) {
        console.log(
            `# ${script.request.idea} — ${[optionsLine(script), ...brokenRules(script)].join(' — BREAKS: ')}`,
        );
        console.log(`${readingCopy(script)}\n`);
    }

    const refused = ideas.filter((idea) => !scripts.some(({ request }) => request.idea === idea));
    if (refused.length > 0) console.log(`Not taken: ${refused.join(' | ')}`);
    const broken = scripts.flatMap(brokenRules);
    for (const rule of new Set(broken)) {
        console.log(
            `Breaks "${rule}" in ${broken.filter((name) => name === rule).length} of ${scripts.length}`,
        );
    }
    const versions = VARIED_KINDS.map((kind) => {
        const counts = scripts
            .slice(0, REGENERATED)
            .map((script) => countVersions(kind, script, pack, 0.5));
        return `${kind} ${Math.min(...counts)}`;
    });
    console.log(`Fewest versions in ten regenerations: ${versions.join(', ')}`);
}

main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
